import { type ReactNode, useState } from 'react';
import { Button } from '#app/ui/Button.tsx';
import { InfoRow, RowGroup } from '#app/ui/rows.tsx';
import { Text } from '#app/ui/Text.tsx';
import type { Skipped } from '#core/import/problems.ts';
import { copy } from './copy.ts';

const FIRST_SHOWN = 3;
/** Past this many, the reasons only repeat. */
const MOST_SHOWN = 100;

export function SkippedList({ skipped }: { skipped: readonly Skipped[] }): ReactNode {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const hiddenCount = skipped.length - limit;

  return (
    <>
      <RowGroup title={copy.import.skipped(skipped.length)}>
        {skipped.slice(0, limit).map(({ place, reason }, index) => (
          <InfoRow key={index} label={place} detail={reason} />
        ))}
      </RowGroup>
      {hiddenCount > 0 && limit < MOST_SHOWN && (
        <Button label={copy.import.showMore} variant="plain" onPress={() => setLimit(MOST_SHOWN)} />
      )}
      {hiddenCount > 0 && limit === MOST_SHOWN && (
        <Text color="inkSoft">{copy.import.moreSkipped(hiddenCount)}</Text>
      )}
    </>
  );
}
