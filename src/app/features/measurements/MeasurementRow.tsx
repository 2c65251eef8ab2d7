import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { useEntryRemoval } from '#app/state/entries/useRemoval.ts';
import { profileAtom } from '#app/state/profile.ts';
import { todayAtom } from '#app/state/time.ts';
import { AmountRow } from '#app/ui/tracking/AmountRow.tsx';
import type { Entry } from '#core/records/kinds.ts';
import { LENGTH_UNIT_OF } from '#core/units/units.ts';
import { copy } from './copy.ts';

export function MeasurementRow({ entry }: { entry: Entry<'measurement'> }): ReactNode {
  const navigation = useAppNavigation();
  const today = useAtomValue(todayAtom);
  const { units } = useAtomValue(profileAtom);
  const remove = useEntryRemoval('measurement', copy.deleted);
  return (
    <AmountRow
      entry={{ ...entry, amount: entry.cm }}
      unit={LENGTH_UNIT_OF[units]}
      today={today}
      onEdit={() => navigation.navigate('AddMeasurement', { id: entry.id })}
      onDelete={() => remove(entry)}
    />
  );
}
