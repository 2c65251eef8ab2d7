import { groupOf, STRENGTH_GROUPS } from '#core/catalog/groups.ts';
import { mainMoves } from '#core/plan/plannedMoves.ts';
import { MAX_ITEMS } from '#core/plan/workout.ts';
import type { Value } from '#core/records/kinds.ts';
import { minutesDone } from '#core/session/workDone.ts';
import { type Day, lastDays } from '#core/time/day.ts';
import {
  type DoneWorkout,
  MAX_MOVE_RECORDS,
  MAX_RECENT_WORKOUTS,
  type MoveRecord,
  RECENT_DAYS,
  RECENT_WORKOUT_DAYS,
  type TrainingHistory,
} from './history.ts';
import { learnLowDays } from './lowDays.ts';
import { type Session, strengthSetsOf } from './sessions.ts';
import { currentStage } from './stage.ts';

/** How many of the latest completed workouts are read, however old they are. */
export const SESSIONS_READ = 40;

/** Each list runs oldest first. */
export interface TrainingLog {
  sessions: readonly Session[];
  /** Back to the start of the low-day window. */
  checkIns: readonly Value<'checkIn'>[];
  /** One total a day. */
  steps: TrainingHistory['steps'];
  injectionDays: readonly Day[];
}

function doneWorkout({ completion, feedback }: Session): DoneWorkout {
  const exercises = [...new Set(mainMoves(completion.moves).map(({ exercise }) => exercise))];
  return {
    date: completion.date,
    minutes: minutesDone(completion),
    rating: feedback?.rating ?? null,
    groups: STRENGTH_GROUPS.filter((group) => exercises.some((move) => groupOf(move) === group)),
    exerciseIds: exercises.slice(0, MAX_ITEMS).map(({ id }) => id),
  };
}

function moveRecords(sessions: readonly Session[]): MoveRecord[] {
  const records = new Map<string, MoveRecord>();

  for (const session of sessions.filter(({ workout }) => !workout.eased)) {
    const { workout, completion, feedback } = session;
    for (const { exercise, sets, amount, loadKg } of strengthSetsOf(session)) {
      const before = records.get(exercise.id);
      // Skipped sets make a workout easy without making the move easy.
      const counts = sets >= workout.rounds || feedback?.rating === 'hard';
      records.set(exercise.id, {
        exerciseId: exercise.id,
        date: completion.date,
        difficulty: workout.difficulty,
        amount,
        loadKg,
        rating: feedback && counts ? feedback.rating : null,
        repeated: before?.amount === amount && before.loadKg === loadKg,
      });
    }
  }
  return [...records.values()].slice(-MAX_MOVE_RECORDS);
}

export function summariseTraining(log: TrainingLog, today: Day): TrainingHistory {
  const { from } = lastDays(RECENT_DAYS, today);
  const isRecent = (day: Day) => day >= from && day <= today;
  const workoutsFrom = lastDays(RECENT_WORKOUT_DAYS, today).from;

  return {
    checkIns: log.checkIns
      .filter(({ date }) => isRecent(date))
      .slice(-RECENT_DAYS)
      .map(({ date, energy, minutesAvailable }) => ({ date, energy, minutesAvailable })),
    steps: log.steps
      .filter(({ date }) => isRecent(date))
      .map(({ date, steps, goal }) => ({ date, steps, goal })),
    injectionDays: [...new Set(log.injectionDays.filter(isRecent))],
    workouts: log.sessions
      .filter(({ completion }) => completion.date >= workoutsFrom)
      .slice(-MAX_RECENT_WORKOUTS)
      .map(doneWorkout),
    lastWorkoutOn: log.sessions.at(-1)?.completion.date ?? null,
    stage: currentStage(log.sessions),
    moves: moveRecords(log.sessions),
    learnedLowDays: learnLowDays(log.checkIns),
  };
}
