import { findExercise } from '#core/catalog/catalog.ts';
import type { Focus, Gear, Joint } from '#core/catalog/exercise.ts';
import { isStrength } from '#core/catalog/groups.ts';
import { JOINT_NAMES } from '#core/catalog/names.ts';
import { mainMoves } from '#core/plan/plannedMoves.ts';
import type { Wishes } from '#core/plan/wishes.ts';
import type { Workout } from '#core/plan/workout.ts';
import { listed } from '#core/words.ts';

const EFFORTS = { lighter: 'gentler ', harder: 'harder ' } as const;

const FOCUSES: Record<Focus, string> = {
  upper: 'upper body work',
  lower: 'lower body work',
  core: 'core work',
  cardio: 'cardio',
  mobility: 'stretching and mobility',
  balance: 'balance practice',
};

const POSITIONS: Record<NonNullable<Wishes['position']>, string> = {
  seated: 'all seated',
  standing: 'all standing',
  no_floor: 'nothing on the floor',
  floor: 'with floor work',
};

export const GEAR_WORDS: Record<Gear, string> = { band: 'band', dumbbells: 'dumbbells' };

const UNCOUNTED_MOVES: Partial<Record<string, string>> = {
  arms: 'arm work',
  legs: 'leg work',
  core: 'core work',
  cardio: 'cardio',
  balance: 'balance work',
  overhead: 'overhead moves',
  kneeling: 'kneeling',
  'all-fours': 'moves on all fours',
  'single-leg': 'one-leg moves',
  'high-knees': 'high knees',
};

/** A catalog tag or an exercise id, as words: "push-ups", "overhead moves". */
export function moveWords(name: string): string {
  const plural = /(ch|ss)$/.test(name) ? `${name}es` : `${name}s`;
  return UNCOUNTED_MOVES[name] ?? findExercise(name)?.name.toLowerCase() ?? plural;
}

export function jointWords(joints: readonly Joint[]): string {
  return listed(joints.map((joint) => JOINT_NAMES[joint].toLowerCase()));
}

/** Saved limits outrank a wish, and the coach never claims what the plan does not do. */
function keptBy(workout: Workout, { focus, position, equipment }: Wishes) {
  const moves = mainMoves(workout.items).map(({ exercise }) => exercise);
  const isInPosition = position === 'no_floor' || moves.some((move) => move.position === position);

  return {
    focus: focus && moves.some((move) => move.focus.includes(focus)) ? focus : undefined,
    position: isInPosition ? position : undefined,
    gear: equipment?.filter((gear) => moves.some((move) => move.equipment.includes(gear))),
  };
}

export function keepsEveryWish(workout: Workout, wishes: Wishes): boolean {
  const { focus, position, gear } = keptBy(workout, wishes);
  return (
    focus === wishes.focus &&
    position === wishes.position &&
    gear?.length === wishes.equipment?.length
  );
}

function kindOf({ items }: Workout): string {
  const moves = mainMoves(items);
  const strength = moves.filter(({ exercise }) => isStrength(exercise));
  return strength.length > moves.length / 2 ? 'strength work' : 'movement';
}

/** "10 minutes of gentler core work, all seated, no planks" */
export function sayBack(workout: Workout, wishes: Wishes): string {
  const { effort, extra, equipment, protect, without, lowImpact } = wishes;
  const { focus, position, gear = [] } = keptBy(workout, wishes);

  const minutes = `${workout.totalMinutes} ${extra ? 'extra ' : ''}minutes`;
  const kind = `${effort ? EFFORTS[effort] : ''}${focus ? FOCUSES[focus] : kindOf(workout)}`;

  return [
    `${minutes} of ${kind}`,
    position && POSITIONS[position],
    gear.length > 0 && `with your ${listed(gear.map((item) => GEAR_WORDS[item]))}`,
    equipment?.length === 0 && 'no equipment',
    protect && `easy on your ${jointWords(protect)}`,
    lowImpact && !without?.includes('jump') && 'low impact',
    without && `no ${listed(without.map(moveWords), 'or')}`,
  ]
    .filter(Boolean)
    .join(', ');
}
