import { MAX_LOAD_KG, type PlanItem, type Workout } from '#core/plan/workout.ts';
import { formatAmount } from '#core/units/formatAmount.ts';
import { type Reading, readNumber } from '#core/units/readNumber.ts';
import { UNITS, type WeightUnit } from '#core/units/units.ts';

const LIGHTEST = 0.25;

export type DumbbellUnit = Exclude<WeightUnit, 'st'>;

/** No dumbbell is marked in stones. */
export function dumbbellUnitOf(weightUnit: WeightUnit): DumbbellUnit {
  return weightUnit === 'kg' ? 'kg' : 'lb';
}

/** "4 kg", "15 lb" */
export function formatLoad(loadKg: number, weightUnit: WeightUnit): string {
  return formatAmount(loadKg, dumbbellUnitOf(weightUnit));
}

/** The kilograms of one dumbbell, from what was typed in the member's own unit. */
export function readLoad(text: string, weightUnit: WeightUnit): Reading {
  const { size, symbol } = UNITS[dumbbellUnitOf(weightUnit)];
  const range = { min: LIGHTEST, max: Math.floor(MAX_LOAD_KG / size) };
  const number = text.replace(new RegExp(`${symbol}s?\\s*$`, 'i'), '');
  const reading = readNumber(
    number,
    range,
    `Enter a weight from ${range.min} to ${range.max} ${symbol}.`,
  );
  return reading.value === undefined ? reading : { value: reading.value * size };
}

/** The weight of one dumbbell, by exercise id. */
export type LoadsKg = Record<string, number>;

/** Last time's dumbbell, unless this workout stepped it up or was made lighter. */
export function likelyLoad(
  { exerciseId, loadKg }: PlanItem,
  lastLoadsKg: LoadsKg,
  { eased }: Workout,
): number | undefined {
  const lastKg = lastLoadsKg[exerciseId];
  if (lastKg === undefined || loadKg === undefined) return lastKg ?? loadKg;
  return eased ? loadKg : Math.max(lastKg, loadKg);
}

/** Puts the dumbbells that were really used in place of the planned ones. */
export function withLoads<Item extends PlanItem>(items: readonly Item[], loadsKg: LoadsKg): Item[] {
  return items.map((item) =>
    item.exerciseId in loadsKg ? { ...item, loadKg: loadsKg[item.exerciseId] } : item,
  );
}
