import {
  type Exercise,
  type Focus,
  GEAR,
  type Gear,
  type Level,
  type Position,
} from '#core/catalog/exercise.ts';
import { type Constraints, isAllowed } from '#core/plan/constraints.ts';

/** An empty list lets every move through. */
export interface Filters {
  isSuitedOnly: boolean;
  positions: Position[];
  focuses: Focus[];
  levels: Level[];
  gear: (Gear | 'none')[];
}

export const NO_FILTERS: Filters = {
  isSuitedOnly: false,
  positions: [],
  focuses: [],
  levels: [],
  gear: [],
};

export function countFilters({ isSuitedOnly, ...lists }: Filters): number {
  return Number(isSuitedOnly) + Object.values(lists).flat().length;
}

function hasAny<T>(values: readonly T[], wanted: readonly T[]): boolean {
  return wanted.length === 0 || wanted.some((value) => values.includes(value));
}

export function passesFilters(
  exercise: Exercise,
  filters: Filters,
  constraints: Constraints,
): boolean {
  const gear = GEAR.filter((item) => exercise.equipment.includes(item));
  return (
    (!filters.isSuitedOnly || isAllowed(exercise, constraints)) &&
    hasAny([exercise.position], filters.positions) &&
    hasAny(exercise.focus, filters.focuses) &&
    hasAny([exercise.level], filters.levels) &&
    hasAny(gear.length > 0 ? gear : ['none'], filters.gear)
  );
}
