import type { Exercise } from '#core/catalog/exercise.ts';

/** Weights typed in pounds come back a little off the same weights in kilograms. */
const SAME_WEIGHT_KG = 0.1;

// Each list of owned dumbbells below runs from the lightest to the heaviest.

export function heavierLoad(loadKg: number, ownedKg: readonly number[]): number | undefined {
  return ownedKg.find((kg) => kg > loadKg + SAME_WEIGHT_KG);
}

export function lighterLoad(loadKg: number, ownedKg: readonly number[]): number | undefined {
  return ownedKg.findLast((kg) => kg < loadKg - SAME_WEIGHT_KG);
}

/** How many times a beginner's weight this load is. A move without one counts as 1. */
export function loadFactor({ startKg }: Exercise, loadKg: number | undefined): number {
  return startKg === null || loadKg === undefined ? 1 : loadKg / startKg;
}

/** The heaviest dumbbell within `factor` times a beginner's weight, or else the lightest. */
export function loadFor(
  { startKg }: Exercise,
  factor: number,
  ownedKg: readonly number[],
): number | undefined {
  if (startKg === null) return undefined;
  return ownedKg.findLast((kg) => kg <= startKg * factor + SAME_WEIGHT_KG) ?? ownedKg[0];
}
