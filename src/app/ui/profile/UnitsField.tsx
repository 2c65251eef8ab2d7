import type { ReactNode } from 'react';
import type { Profile } from '#core/records/kinds/profile.ts';
import { type UnitSystem, WEIGHT_UNITS, type WeightUnit } from '#core/units/units.ts';
import { optionsOf, Segments } from '../choices.tsx';
import { copy } from './copy.ts';

const SYSTEM_OF: Record<WeightUnit, UnitSystem> = { kg: 'metric', lb: 'imperial', st: 'imperial' };
const OPTIONS = optionsOf(WEIGHT_UNITS, copy.unitNames);

interface Props {
  value: WeightUnit;
  onChange: (units: Pick<Profile, 'units' | 'weightUnit'>) => void;
}

export function UnitsField({ value, onChange }: Props): ReactNode {
  return (
    <Segments
      label={copy.units}
      hint={copy.unitSystems[SYSTEM_OF[value]]}
      options={OPTIONS}
      value={value}
      onChange={(weightUnit) => onChange({ weightUnit, units: SYSTEM_OF[weightUnit] })}
    />
  );
}
