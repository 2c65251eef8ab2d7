import { type ReactNode, useState } from 'react';
import { distinct } from '#core/lists.ts';
import { MAX_DUMBBELLS } from '#core/plan/preferences.ts';
import { dumbbellUnitOf, formatLoad, readLoad } from '#core/session/dumbbells.ts';
import { UNITS, type WeightUnit } from '#core/units/units.ts';
import { Button } from '../Button.tsx';
import { AnyOf } from '../choices.tsx';
import { Stack } from '../layout.tsx';
import { TextField } from '../TextField.tsx';
import { copy } from './copy.ts';

const COMMON_WEIGHTS = { kg: [1, 2, 3, 4, 5, 6, 8, 10, 12], lb: [2, 3, 5, 8, 10, 12, 15, 20, 25] };

function distinctRising(weights: readonly number[]): number[] {
  return distinct(weights).sort((a, b) => a - b);
}

interface Props {
  weightsKg: readonly number[];
  weightUnit: WeightUnit;
  onChange: (weightsKg: number[]) => void;
}

export function DumbbellsField({ weightsKg, weightUnit, onChange }: Props): ReactNode {
  const [other, setOther] = useState<{ text: string; problem?: string }>({ text: '' });
  const unit = dumbbellUnitOf(weightUnit);
  const commonKg = COMMON_WEIGHTS[unit].map((weight) => weight * UNITS[unit].size);
  const options = distinctRising([...commonKg, ...weightsKg]).map((value) => ({
    value,
    label: formatLoad(value, unit),
  }));
  const choose = (chosen: number[]) => onChange(distinctRising(chosen).slice(0, MAX_DUMBBELLS));

  function addOther() {
    if (other.text === '') return;
    const { value, problem } = readLoad(other.text, unit);
    setOther({ text: problem ? other.text : '', problem });
    if (value !== undefined) choose([...weightsKg, value]);
  }

  return (
    <Stack>
      <AnyOf label={copy.dumbbells} options={options} values={weightsKg} onChange={choose} />
      <TextField
        label={copy.otherDumbbell}
        unit={unit}
        inputMode="decimal"
        value={other.text}
        error={other.problem}
        onChange={(text) => setOther({ text })}
        onBlur={addOther}
      />
      {other.text !== '' && <Button label={copy.addDumbbell} variant="tinted" onPress={addOther} />}
    </Stack>
  );
}
