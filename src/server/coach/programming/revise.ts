import type { Exercise } from '#core/catalog/exercise.ts';
import { groupOf, isOnFloor, isStrength } from '#core/catalog/groups.ts';
import { nextRung } from '#core/catalog/rungs.ts';
import { amountOf } from '#core/plan/amounts.ts';
import { keepsAskedGear } from '#core/plan/constraints.ts';
import { lighten, lighterSet } from '#core/plan/lighten.ts';
import { mainMoves, type PlannedMove } from '#core/plan/plannedMoves.ts';
import { timed } from '#core/plan/timeline.ts';
import { levelAbove, MAX_MINUTES, MAX_ROUNDS, type Workout } from '#core/plan/workout.ts';
import { assemble, type Design, RESTS } from './assemble.ts';
import type { Brief } from './brief.ts';
import { advance, BIG_STEP, climb } from './progression.ts';

/** The gear asked for, then one move from each group, so that a shorter plan stays balanced. */
function byImportance(moves: readonly PlannedMove[], { constraints }: Brief): PlannedMove[] {
  const withGear = constraints.gearAsked.flatMap(
    (gear) => moves.find(({ exercise }) => exercise.equipment.includes(gear)) ?? [],
  );
  const leaders = moves.filter(
    (move) =>
      isStrength(move.exercise) &&
      move === moves.find(({ exercise }) => groupOf(exercise) === groupOf(move.exercise)),
  );
  return [...new Set([...withGear, ...leaders, ...moves])];
}

/** Assembles a plan round the given moves, keeping the old plan's warm-up and cool-down. */
function rebuild(
  old: Workout,
  moves: readonly PlannedMove[],
  brief: Brief,
  design: Design = {},
): Workout {
  const workout = assemble(
    {
      ...brief,
      request: { ...brief.request, current: { workout: old, change: 'adjust' } },
      groups: moves.some(({ exercise }) => isStrength(exercise)) ? brief.groups : [],
      onFloor: moves.some(({ exercise }) => isOnFloor(exercise)),
    },
    { ...design, given: byImportance(moves, brief) },
  );
  return old.eased ? { ...workout, eased: true } : workout;
}

export function resized(workout: Workout, brief: Brief): Workout {
  if (workout.totalMinutes === brief.minutes) return workout;
  return rebuild(workout, mainMoves(workout.items), { ...brief, difficulty: workout.difficulty });
}

/** The app's own Lighter. With `keepsTime`, gentle movement and longer rests fill the gap. */
export function lighter(workout: Workout, brief: Brief, keepsTime: boolean): Workout | null {
  const light = lighten(workout, brief.constraints);
  if (!light || !keepsTime || light.totalMinutes === brief.minutes) return light;

  const moves =
    light.difficulty < workout.difficulty
      ? mainMoves(light.items)
      : mainMoves(workout.items).map((move) => ({
          ...move,
          item: lighterSet(move, brief.constraints),
        }));
  const gentle: Brief = { ...brief, effort: 'gentle', groups: [], difficulty: light.difficulty };
  const filled = rebuild(light, moves, gentle, { maxRounds: light.rounds, rest: RESTS.unhurried });

  // With too few gentle moves to fill the time, the round that was cut comes back.
  return filled.totalMinutes >= brief.minutes - 1
    ? filled
    : rebuild(light, moves, gentle, { rest: RESTS.unhurried });
}

/** Every move goes up a rung where it can, and otherwise gains reps or weight. */
export function harder(workout: Workout, brief: Brief): Workout {
  const difficulty = levelAbove(workout.difficulty);
  const raised: Brief = { ...brief, effort: 'usual', difficulty };
  const taken = workout.items.map(({ exerciseId }) => exerciseId);
  const isInFocus = ({ focus }: Exercise) => !brief.focus || focus.includes(brief.focus);

  const moves = mainMoves(workout.items).map(({ item, exercise }) => {
    const isStepUp = (rung: Exercise) =>
      rung.level > exercise.level &&
      rung.level <= difficulty &&
      isOnFloor(rung) === isOnFloor(exercise) &&
      keepsAskedGear(exercise, rung, brief.constraints) &&
      (!isInFocus(exercise) || isInFocus(rung)) &&
      brief.pool.includes(rung) &&
      !taken.includes(rung.id);

    // One cardio move does the job of another, so a brisker one need not be on the same ladder.
    const isBrisker = (move: Exercise) =>
      [exercise, move].every(({ pattern }) => pattern === 'cardio') &&
      move.position === exercise.position &&
      isStepUp(move);

    const rung = nextRung(exercise, isStepUp) ?? brief.pool.find(isBrisker);
    if (!rung) {
      const done = { amount: amountOf(item, exercise), loadKg: item.loadKg };
      return advance(exercise, done, BIG_STEP, undefined, raised);
    }
    taken.push(rung.id);
    return climb(exercise, item.loadKg, rung, raised);
  });

  if (difficulty > workout.difficulty) {
    return rebuild(workout, moves, raised, { minRounds: workout.rounds });
  }

  // Past Strong there is only more work, which takes longer if the member has the time.
  const bookends = workout.items.filter(({ phase }) => phase !== 'main');
  const rounds = Math.min(MAX_ROUNDS, workout.rounds + 1);
  const { totalMinutes } = timed({
    ...workout,
    rounds,
    items: [...bookends, ...moves.map(({ item }) => item)],
  });
  const minutes = brief.isTimeFixed ? brief.minutes : Math.min(MAX_MINUTES, totalMinutes);
  return rebuild(workout, moves, { ...raised, minutes }, { minRounds: rounds });
}
