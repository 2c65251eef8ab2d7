import { CATALOG } from '#core/catalog/catalog.ts';
import {
  type Caution,
  type Exercise,
  type Gear,
  isGear,
  type Joint,
  type Position,
  POSITIONS,
} from '#core/catalog/exercise.ts';
import type { Preferences } from './preferences.ts';
import type { Wishes } from './wishes.ts';

/** Everything that rules a move in or out of one plan. */
export interface Constraints {
  positions: readonly Position[];
  gear: readonly Gear[];
  /** The part of `gear` that the member asked for, which the plan has to use. */
  gearAsked: readonly Gear[];
  /** Lightest first. Empty when the member has not said which they own. */
  dumbbellsKg: readonly number[];
  protect: readonly Joint[];
  cautions: readonly Caution[];
  /** Tags and exercise ids. */
  without: readonly string[];
  lowImpact: boolean;
}

const POSITIONS_FOR: Record<NonNullable<Wishes['position']>, readonly Position[]> = {
  seated: ['seated'],
  standing: ['standing'],
  no_floor: ['seated', 'standing'],
  // A floor workout still warms up upright.
  floor: POSITIONS,
};

/** A move is left out when even the lightest dumbbell is this many times a beginner's weight. */
const TOO_HEAVY_FACTOR = 3;

/** A wish can only narrow the saved limits. Gear is the exception: asking for it means having it. */
export function constraintsFor(preferences: Preferences, wishes: Wishes): Constraints {
  const { limits } = preferences;
  const possible = limits.position ? POSITIONS_FOR[limits.position] : POSITIONS;
  const wished = wishes.position ? POSITIONS_FOR[wishes.position] : POSITIONS;
  const agreed = possible.filter((position) => wished.includes(position));

  return {
    positions: agreed.length > 0 ? agreed : possible,
    gear: wishes.equipment ?? preferences.gear,
    gearAsked: wishes.equipment ?? [],
    dumbbellsKg: [...preferences.dumbbellsKg].sort((a, b) => a - b),
    protect: [...limits.protect, ...(wishes.protect ?? [])],
    cautions: limits.cautions,
    without: [...limits.without, ...preferences.hiddenMoves, ...(wishes.without ?? [])],
    lowImpact: limits.lowImpact || wishes.lowImpact === true,
  };
}

function hasGearFor({ equipment, startKg }: Exercise, { gear, dumbbellsKg }: Constraints): boolean {
  const lightestKg = dumbbellsKg[0] ?? 0;
  if (startKg !== null && lightestKg > startKg * TOO_HEAVY_FACTOR) return false;
  return equipment.every((item) => !isGear(item) || gear.includes(item));
}

function overlaps(names: readonly string[], others: readonly string[]): boolean {
  for (const name of names) if (others.includes(name)) return true;
  return false;
}

export function isAllowed(exercise: Exercise, constraints: Constraints): boolean {
  const { positions, protect, cautions, without, lowImpact } = constraints;
  return (
    positions.includes(exercise.position) &&
    (exercise.lowImpact || !lowImpact) &&
    hasGearFor(exercise, constraints) &&
    !overlaps(protect, exercise.stresses) &&
    !overlaps(cautions, exercise.cautions) &&
    !overlaps(without, exercise.tags) &&
    !without.includes(exercise.id)
  );
}

/** True unless changing to `next` would put down gear that the member asked for. */
export function keepsAskedGear(
  exercise: Exercise,
  next: Exercise,
  { gearAsked }: Constraints,
): boolean {
  return gearAsked.every(
    (gear) => !exercise.equipment.includes(gear) || next.equipment.includes(gear),
  );
}

export function allowedMoves(constraints: Constraints): Exercise[] {
  return CATALOG.filter((exercise) => isAllowed(exercise, constraints));
}
