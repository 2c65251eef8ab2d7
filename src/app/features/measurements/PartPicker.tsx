import type { ReactNode } from 'react';
import { Segments } from '#app/ui/choices.tsx';
import { MEASUREMENT_KINDS, type MeasurementKind } from '#core/records/kinds/measurement.ts';
import { capitalised } from '#core/words.ts';
import { copy } from './copy.ts';

const PARTS = MEASUREMENT_KINDS.map((part) => ({ value: part, label: capitalised(part) }));

interface Props {
  value: MeasurementKind;
  onChange: (part: MeasurementKind) => void;
}

export function PartPicker(choice: Props): ReactNode {
  return <Segments {...choice} label={copy.part} isLabelHidden options={PARTS} />;
}
