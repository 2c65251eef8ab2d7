import { useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useEntryRemoval } from '#app/state/entries/useRemoval.ts';
import { todayAtom } from '#app/state/time.ts';
import { IconButton } from '#app/ui/Button.tsx';
import { InfoRow, RowGroup } from '#app/ui/rows.tsx';
import { formatDay } from '#core/time/format.ts';
import { chairStandsAtom } from './atoms.ts';
import { copy } from './copy.ts';

export function EarlierCounts(): ReactNode {
  const today = useAtomValue(todayAtom);
  const counts = useAtomValue(chairStandsAtom);
  const remove = useEntryRemoval('chairStand', copy.stands.removed);

  if (!counts?.length) return null;
  return (
    <RowGroup title={copy.stands.earlier}>
      {counts.map((entry) => {
        const label = copy.stands.count(entry.count);
        const day = formatDay(entry.date, today);
        return (
          <InfoRow key={entry.id} label={label} detail={day}>
            <IconButton
              label={copy.stands.remove(label, day)}
              icon={Trash}
              tone="danger"
              onPress={() => remove(entry)}
            />
          </InfoRow>
        );
      })}
    </RowGroup>
  );
}
