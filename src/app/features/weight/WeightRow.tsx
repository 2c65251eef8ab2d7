import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { useEntryRemoval } from '#app/state/entries/useRemoval.ts';
import { profileAtom } from '#app/state/profile.ts';
import { todayAtom } from '#app/state/time.ts';
import { AmountRow } from '#app/ui/tracking/AmountRow.tsx';
import type { Entry } from '#core/records/kinds.ts';
import { copy } from './copy.ts';

export function WeightRow({ entry }: { entry: Entry<'weight'> }): ReactNode {
  const navigation = useAppNavigation();
  const today = useAtomValue(todayAtom);
  const { weightUnit } = useAtomValue(profileAtom);
  const remove = useEntryRemoval('weight', copy.deleted);
  return (
    <AmountRow
      entry={{ ...entry, amount: entry.kg }}
      unit={weightUnit}
      today={today}
      onEdit={() => navigation.navigate('AddWeight', { id: entry.id })}
      onDelete={() => remove(entry)}
    />
  );
}
