import type { Level } from '#core/catalog/exercise.ts';
import { isStrength } from '#core/catalog/groups.ts';
import { mainMoves } from '#core/plan/plannedMoves.ts';
import type { Preferences } from '#core/plan/preferences.ts';
import { levelAbove, levelBelow, MAX_ROUNDS, MIN_ROUNDS, type Stage } from '#core/plan/workout.ts';
import type { Rating } from '#core/records/kinds/feedback.ts';
import type { Session } from './sessions.ts';

const RUN_LENGTH = 3;
/** Full workouts, none too hard, after which a level is outgrown. */
const WORKOUTS_TO_OUTGROW: Record<Level, number> = { 1: 12, 2: 24, 3: Infinity };
/** Six too easy ones are enough, even when gentle days between them keep breaking the run. */
const WORTH_WHEN_EASY: Record<Level, number> = { 1: 2, 2: 4, 3: 1 };

function stageAt(difficulty: Level, change: Stage['change'] = null): Stage {
  return { difficulty, minRounds: MIN_ROUNDS, run: 0, steadyWorkouts: 0, change, ratedAt: null };
}

export function startingStage({ activityLevel }: Preferences): Stage {
  return stageAt(activityLevel === 'regular' ? 2 : 1);
}

function runAfter(run: number, rating: Rating): number {
  if (rating === 'easy') return Math.max(run, 0) + 1;
  return rating === 'hard' ? Math.min(run, 0) - 1 : 0;
}

function isFullStrengthWorkout({ workout, completion }: Session): boolean {
  const planned = mainMoves(workout.items).filter(({ exercise }) => isStrength(exercise));
  const finished = mainMoves(completion.moves).filter(
    ({ exercise, item }) => isStrength(exercise) && item.sets >= workout.rounds,
  );
  return !workout.eased && finished.length > planned.length / 2;
}

function stageAfter(stage: Stage, session: Session, rating: Rating): Stage {
  const { difficulty } = stage;
  const run = runAfter(stage.run, rating);

  if (run <= -RUN_LENGTH) {
    return stageAt(levelBelow(difficulty), difficulty === 1 ? 'atGentlest' : 'lowered');
  }
  if (run >= RUN_LENGTH && difficulty < 3) return stageAt(levelAbove(difficulty), 'raised');
  if (run >= RUN_LENGTH) {
    const minRounds = Math.min(MAX_ROUNDS, Math.max(stage.minRounds, session.workout.rounds + 1));
    return { ...stageAt(difficulty, 'roundAdded'), minRounds };
  }

  const worth = rating === 'easy' ? WORTH_WHEN_EASY[difficulty] : 1;
  const credit = isFullStrengthWorkout(session) ? worth : 0;
  const steadyWorkouts = rating === 'hard' ? 0 : stage.steadyWorkouts + credit;
  return steadyWorkouts >= WORKOUTS_TO_OUTGROW[difficulty]
    ? stageAt(levelAbove(difficulty), 'outgrown')
    : { ...stage, run, steadyWorkouts, change: null };
}

/**
 * Takes the newest stage that any of these plans carries and counts the ratings given since, so a
 * few recent sessions stand for all feedback, however old. Null before the first rating.
 */
export function currentStage(sessions: readonly Session[]): Stage | null {
  const firstRated = sessions.find(({ feedback }) => feedback);
  if (!firstRated) return null;

  let stage = stageAt(firstRated.workout.difficulty);
  for (const { workout } of sessions) {
    if (workout.stage && (workout.stage.ratedAt ?? '') >= (stage.ratedAt ?? '')) {
      stage = workout.stage;
    }
  }

  const countedUntil = stage.ratedAt ?? '';
  for (const session of sessions) {
    const { feedback } = session;
    if (!feedback || feedback.createdAt <= countedUntil) continue;
    stage = { ...stageAfter(stage, session, feedback.rating), ratedAt: feedback.createdAt };
  }
  return stage;
}
