import { z } from 'zod';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** `st` is stones and pounds. */
export const WEIGHT_UNITS = ['kg', 'lb', 'st'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const KG_PER_LB = 0.45359237;
export const LB_PER_STONE = 14;
export const CM_PER_INCH = 2.54;

const WEIGHT_KG = { min: 30, max: 350 } as const;
export const MEASUREMENT_CM = { min: 20, max: 250 } as const;
export const HEIGHT_CM = { min: 90, max: 250 } as const;

export const weightKgSchema = z.number().min(WEIGHT_KG.min).max(WEIGHT_KG.max);

export const LENGTH_UNITS = ['cm', 'in'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

/** `ft` is feet and inches, for a height. */
export type Unit = WeightUnit | LengthUnit | 'ft';

export const LENGTH_UNIT_OF: Record<UnitSystem, LengthUnit> = { metric: 'cm', imperial: 'in' };
export const HEIGHT_UNIT_OF: Record<UnitSystem, Unit> = { metric: 'cm', imperial: 'ft' };

interface Named {
  symbol: string;
  name: string;
}

export interface UnitDefinition extends Named {
  /** In kilograms or centimetres, which is how amounts are stored. */
  size: number;
  /** The first part of a two-part unit: the stones of stones and pounds. */
  larger?: Named & { holds: number };
}

const POUND = { symbol: 'lb', name: 'pounds', size: KG_PER_LB };
const INCH = { symbol: 'in', name: 'inches', size: CM_PER_INCH };

export const UNITS: Record<Unit, UnitDefinition> = {
  kg: { symbol: 'kg', name: 'kilograms', size: 1 },
  lb: POUND,
  st: { ...POUND, larger: { symbol: 'st', name: 'stones', holds: LB_PER_STONE } },
  cm: { symbol: 'cm', name: 'centimetres', size: 1 },
  in: INCH,
  ft: { ...INCH, larger: { symbol: 'ft', name: 'feet', holds: 12 } },
};

export const QUANTITY_RANGES = {
  weight: WEIGHT_KG,
  measurement: MEASUREMENT_CM,
  height: HEIGHT_CM,
};
export type Quantity = keyof typeof QUANTITY_RANGES;
