import type { Equipment, Exercise } from '#core/catalog/exercise.ts';
import { EQUIPMENT_NAMES, LEVEL_NAMES, POSITION_NAMES } from '#core/catalog/names.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';
import type { Segment } from '#core/plan/timeline.ts';
import type { Workout } from '#core/plan/workout.ts';
import { formatLoad } from '#core/session/dumbbells.ts';
import type { WeightUnit } from '#core/units/units.ts';
import { capitalised, counted, dotted, listed } from '#core/words.ts';
import { PHASE_NAMES } from './copy.ts';

/** "8 reps", "30 seconds each side" */
export function describeAmount({ item, exercise }: PlannedMove): string {
  const { reps, seconds = 0 } = item;
  const amount = reps === undefined ? counted(seconds, 'second') : counted(reps, 'rep');
  const isPerSide =
    exercise.sides === 'each' || (exercise.sides === 'alternating' && reps !== undefined);
  return isPerSide ? `${amount} each side` : amount;
}

/** "8 reps · 4 kg" */
export function describeSet(move: PlannedMove, weightUnit: WeightUnit): string {
  const { loadKg } = move.item;
  return dotted(describeAmount(move), loadKg !== undefined && formatLoad(loadKg, weightUnit));
}

/** "Steady · Seated · Dumbbells" */
export function describeMove({ level, position, equipment }: Exercise): string {
  const gear = equipment.filter((item) => item === 'band' || item === 'dumbbells');
  return dotted(
    LEVEL_NAMES[level],
    POSITION_NAMES[position],
    ...gear.map((item) => EQUIPMENT_NAMES[item]),
  );
}

/** "Chair, wall and dumbbells" */
export function describeEquipment(equipment: readonly Equipment[]): string {
  const names = equipment.map((item) => EQUIPMENT_NAMES[item].toLowerCase());
  return capitalised(listed(names)) || 'No equipment';
}

/** "Warm-up", "Round 1 of 2" */
export function describePart({ phase, round }: Segment, { rounds }: Workout): string {
  return round === null ? PHASE_NAMES[phase] : `Round ${round} of ${rounds}`;
}

export function describeMinutes(minutes: number): string {
  return minutes === 0 ? 'under a minute' : counted(minutes, 'minute');
}
