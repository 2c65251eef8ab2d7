import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { momentOf } from '#app/data/moment.ts';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { useEntryEditor } from '#app/state/entries/useEntryEditor.ts';
import { profileAtom } from '#app/state/profile.ts';
import { usePorts } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';
import { useAction } from '#app/state/useAction.ts';
import { AmountForm, type DatedAmount } from '#app/ui/tracking/AmountForm.tsx';
import { LoadingForm } from '#app/ui/tracking/LoadingForm.tsx';
import { clockTimeAt } from '#core/time/day.ts';
import { formatDay } from '#core/time/format.ts';
import { formatAmount } from '#core/units/formatAmount.ts';
import { WEIGHT_UNITS, type WeightUnit } from '#core/units/units.ts';
import { recentWeightsAtom } from './atoms.ts';
import { copy } from './copy.ts';

export function AddWeightScreen({ route }: ScreenProps<'AddWeight'>): ReactNode {
  const { clock } = usePorts();
  const today = useAtomValue(todayAtom);
  const { weightUnit } = useAtomValue(profileAtom);
  const last = useAtomValue(recentWeightsAtom)?.[0];
  const { entry, isDone, save, remove } = useEntryEditor('weight', route.params?.id, copy);

  const saving = useAction(({ date, amount, typedIn }: DatedAmount<WeightUnit>) => {
    const original = entry ?? { ...momentOf(clock), time: clockTimeAt(clock.now(), clock.zone()) };
    const time = date === original.date ? original.time : null;
    return save({ date, time, kg: amount, typedIn, createdAt: original.createdAt });
  });

  if (entry === undefined) return <LoadingForm />;
  return (
    <AmountForm
      key={entry?.id}
      title={entry ? copy.edit : copy.add}
      label={copy.title}
      hint={
        last && !entry
          ? copy.last(formatAmount(last.kg, weightUnit), formatDay(last.date, today))
          : undefined
      }
      quantity="weight"
      units={WEIGHT_UNITS}
      usualUnit={weightUnit}
      today={today}
      stored={entry && { ...entry, amount: entry.kg }}
      isDone={isDone}
      onSave={saving.run}
      onDelete={remove}
    />
  );
}
