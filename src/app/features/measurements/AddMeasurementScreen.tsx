import { useAtom, useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { momentOf } from '#app/data/moment.ts';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { useEntryEditor } from '#app/state/entries/useEntryEditor.ts';
import { profileAtom } from '#app/state/profile.ts';
import { usePorts } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';
import { useAction } from '#app/state/useAction.ts';
import { AmountForm, type DatedAmount } from '#app/ui/tracking/AmountForm.tsx';
import { LoadingForm } from '#app/ui/tracking/LoadingForm.tsx';
import { MEASUREMENT_KINDS } from '#core/records/kinds/measurement.ts';
import { LENGTH_UNIT_OF, LENGTH_UNITS, type LengthUnit } from '#core/units/units.ts';
import { partAtom } from './atoms.ts';
import { copy } from './copy.ts';
import { PartPicker } from './PartPicker.tsx';

export function AddMeasurementScreen({
  route: { params },
}: ScreenProps<'AddMeasurement'>): ReactNode {
  const { clock } = usePorts();
  const today = useAtomValue(todayAtom);
  const { units } = useAtomValue(profileAtom);
  const [chartedPart, chartPart] = useAtom(partAtom);
  const [chosenPart, choosePart] = useState(
    MEASUREMENT_KINDS.find((kind) => kind === params?.kind),
  );
  const { entry, isDone, save, remove } = useEntryEditor('measurement', params?.id, copy);
  const part = chosenPart ?? entry?.kind ?? chartedPart;

  const saving = useAction(async ({ date, amount, typedIn }: DatedAmount<LengthUnit>) => {
    const { createdAt } = entry ?? momentOf(clock);
    await save({ date, kind: part, cm: amount, typedIn, createdAt });
    chartPart(part);
  });

  if (entry === undefined) return <LoadingForm />;
  return (
    <AmountForm
      key={entry?.id}
      title={entry ? copy.edit : copy.add}
      label={copy.value}
      hint={copy.whereToMeasure[part]}
      quantity="measurement"
      units={LENGTH_UNITS}
      usualUnit={LENGTH_UNIT_OF[units]}
      today={today}
      stored={entry && { ...entry, amount: entry.cm }}
      isDone={isDone}
      onSave={saving.run}
      onDelete={remove}
    >
      <PartPicker value={part} onChange={choosePart} />
    </AmountForm>
  );
}
