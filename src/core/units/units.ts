import { z } from 'zod';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** `st` is stones and pounds. */
export const WEIGHT_UNITS = ['kg', 'lb', 'st'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const KG_PER_LB = 0.45359237;
export const LB_PER_STONE = 14;
export const CM_PER_INCH = 2.54;

export const WEIGHT_KG = { min: 30, max: 350 } as const;
export const MEASUREMENT_CM = { min: 20, max: 250 } as const;
export const HEIGHT_CM = { min: 90, max: 250 } as const;

export const weightKgSchema = z.number().min(WEIGHT_KG.min).max(WEIGHT_KG.max);
