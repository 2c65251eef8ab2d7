import type { Exercise, Focus } from '#core/catalog/exercise.ts';
import { groupOf, isStrength, STRENGTH_GROUPS } from '#core/catalog/groups.ts';
import { easierRungs } from '#core/catalog/rungs.ts';
import { amountOf, rangeOf } from '#core/plan/amounts.ts';
import { mainMoves } from '#core/plan/plannedMoves.ts';
import type { Workout } from '#core/plan/workout.ts';
import type { Brief } from './brief.ts';
import type { Cause } from './outlook.ts';

export const REASONS = {
  adjusted: 'I kept as much of your plan as I could.',
  lighter: 'Lighter is a good choice, and it counts just the same.',
  lightest: 'This is already as gentle as a plan gets, and resting is fine too.',
  harder: 'This is a step up, so stop any set when your form starts to slip.',
  raised: 'Your last three workouts felt too easy, so this one goes up a level.',
  outgrown: 'You have been steady at your level for weeks, so this one takes the next step.',
  roundAdded: 'Your last three workouts felt too easy, so this one adds a round.',
  noRoomForRound: 'Your last three workouts felt too easy, so the sets ask a little more.',
  lowered: 'Your last three workouts felt too hard, so this one comes down a level.',
  muchWalking: 'You have done a lot of walking, so your legs get a smaller share today.',
  littleWalking: 'It has been a quieter week for steps, so this one includes some easy cardio.',
  first: 'This is a starting point, and your rating afterwards shapes the next one.',
  toppedOut:
    'You have reached the top of these moves, and a band or heavier dumbbells would take you further.',
  floorDay:
    'You have outgrown some standing moves, so this one takes you to the mat for harder ones.',
  balanced: 'It works your legs, arms, back and core, with a rest between moves.',
  suitable: 'These are the moves that suit you best today.',
} as const;

const CAUSE_REASONS: Record<Exclude<Cause, 'ordinary'>, string> = {
  drained: 'Your energy is very low, so this is only gentle movement.',
  lowDay: 'Today is one of your low days, so this is only gentle movement.',
  afterInjection: 'Your energy is low soon after your injection, so this is only gentle movement.',
  extra: 'An extra workout stays easy, so that it leaves you fresh for the next one.',
  lowEnergy: 'Your energy is low, so this is lighter than usual.',
  lowLately: 'Your energy has been low lately, so this is a little lighter than usual.',
  afterBreak: 'It has been a while, so this one eases you back in.',
  atGentlest: 'Your last three workouts felt too hard, so this one has less work and more rest.',
  stillRecovering: 'Those muscles worked within the last two days, so this goes lightly on them.',
  secondOfWeek:
    'This makes two strength days this week, and it is light because you trained yesterday.',
  recovery:
    'Your muscles get two days between strength workouts, so this one just keeps you moving.',
  partRecovery: 'It works the muscles that are rested and leaves the others to recover.',
  weekDone: 'You have had three strength days this week, so this one just keeps you moving.',
};

const FOCUS_REASONS: Record<Focus, string> = {
  upper: 'Upper body strength makes lifting and carrying easier.',
  lower: 'Leg strength makes chairs and stairs easier.',
  core: 'A steady middle supports every other move.',
  cardio: 'Keep to a pace at which you could still talk.',
  mobility: 'Move slowly, and only as far as is comfortable.',
  balance: 'Keep something steady within reach, and hold it as much as you need.',
};

function isToppedOut({ items }: Workout): boolean {
  const moves = mainMoves(items).filter(({ exercise }) => isStrength(exercise));
  return (
    moves.length > 0 &&
    moves.every(({ item, exercise }) => amountOf(item, exercise) >= rangeOf(exercise).most)
  );
}

function stageReason({ stage }: Brief, workout: Workout): string | null {
  if (stage.change === null || stage.change === 'atGentlest') return null;
  const lacksRound = stage.change === 'roundAdded' && workout.rounds < stage.minRounds;
  if (!lacksRound) return REASONS[stage.change];
  return isToppedOut(workout) ? REASONS.toppedOut : REASONS.noRoomForRound;
}

/** Names the biggest step forward: a heavier dumbbell, then a new rung, then a longer set. */
function progressReason({ request }: Brief, workout: Workout): string | null {
  const lastOf = ({ id }: Exercise) =>
    request.history.moves.find(({ exerciseId }) => exerciseId === id);
  let newRung: string | null = null;
  let longerSet: string | null = null;

  for (const { item, exercise } of mainMoves(workout.items)) {
    const { name, measure } = exercise;
    const last = lastOf(exercise);
    if (!last) {
      const before = easierRungs(exercise).find(lastOf);
      if (before) newRung ??= `${name} is new today, a step up from ${before.name.toLowerCase()}.`;
      continue;
    }
    if (last.loadKg && item.loadKg && item.loadKg > last.loadKg) {
      return `${name} has reached the top of its range, so there is a heavier dumbbell to try.`;
    }
    const amount = amountOf(item, exercise);
    if (amount > last.amount) {
      longerSet ??= `${name} goes from ${last.amount} to ${amount} ${measure}.`;
    }
  }
  return newRung ?? longerSet;
}

function ordinaryReason(brief: Brief, workout: Workout): string {
  const moves = mainMoves(workout.items).map(({ exercise }) => exercise);
  if (isToppedOut(workout)) return REASONS.toppedOut;
  if (brief.focus) return FOCUS_REASONS[brief.focus];
  if (brief.onFloor && !brief.request.wishes.position) return REASONS.floorDay;
  if (brief.request.history.lastWorkoutOn === null) return REASONS.first;
  if (brief.walking === 'much' && moves.length > STRENGTH_GROUPS.length) return REASONS.muchWalking;
  if (brief.walking === 'little' && moves.some(({ pattern }) => pattern === 'cardio')) {
    return REASONS.littleWalking;
  }

  const trainsAll = STRENGTH_GROUPS.every((group) => moves.some((move) => groupOf(move) === group));
  return progressReason(brief, workout) ?? (trainsAll ? REASONS.balanced : REASONS.suitable);
}

/** The one thing that most shaped a plan made from scratch. */
export function reasonFor(brief: Brief, workout: Workout): string {
  const { cause, effort } = brief;
  const byStage = effort === 'usual' ? stageReason(brief, workout) : null;
  return byStage ?? (cause === 'ordinary' ? ordinaryReason(brief, workout) : CAUSE_REASONS[cause]);
}
