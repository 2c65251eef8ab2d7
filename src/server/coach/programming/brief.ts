import type { Exercise, Focus, Level } from '#core/catalog/exercise.ts';
import { allowedMoves, type Constraints, constraintsFor } from '#core/plan/constraints.ts';
import type { Stage } from '#core/plan/workout.ts';
import { addDays } from '#core/time/day.ts';
import { checkInOn } from '#core/training/readiness.ts';
import { startingStage } from '#core/training/stage.ts';
import { suitsFloor } from './floor.ts';
import { type Outlook, outlookFor } from './outlook.ts';
import type { PlanRequest } from './request.ts';

const SHORT_PLAN_MINUTES = 10;
const LEG_JOINTS = ['hip', 'knee', 'ankle'] as const;
const LONG_WALK = { steps: 10_000, timesUsual: 1.5 };
const FEW_STEPS = { days: 3, shareOfGoal: 0.5 };

/** Everything that the choice of moves depends on. */
export interface Brief extends Outlook {
  request: PlanRequest;
  constraints: Constraints;
  /** The allowed moves that suit the day. */
  pool: readonly Exercise[];
  stage: Stage;
  difficulty: Level;
  minutes: number;
  /** The member said today how long they have, so the plan may not run over. */
  isTimeFixed: boolean;
  focus: Focus | undefined;
  /** The main moves are all on the floor or all off it, so that rounds add no trips down. */
  onFloor: boolean;
  prefers: 'seated' | 'standing' | 'either';
  walking: 'much' | 'little' | 'usual';
}

function walkingOf({ today, history }: PlanRequest): Brief['walking'] {
  const yesterday = addDays(today, -1);
  const earlier = history.steps.filter(({ date }) => date < yesterday);
  const usualSteps = earlier.reduce((sum, { steps }) => sum + steps / earlier.length, 0);
  const walkedFar = history.steps.some(
    ({ date, steps }) =>
      date >= yesterday && steps >= Math.max(LONG_WALK.steps, usualSteps * LONG_WALK.timesUsual),
  );
  if (walkedFar) return 'much';

  const wholeDays = history.steps.filter(({ date }) => date < today);
  const quietDays = wholeDays.filter(({ steps, goal }) => steps < goal * FEW_STEPS.shareOfGoal);
  return quietDays.length >= Math.max(FEW_STEPS.days, wholeDays.length / 2) ? 'little' : 'usual';
}

function preferredPosition(
  { effort, cause }: Outlook,
  { protect, cautions }: Constraints,
): Brief['prefers'] {
  const standsEasily =
    !cautions.includes('balance') && !LEG_JOINTS.some((joint) => protect.includes(joint));
  if (effort !== 'gentle') return standsEasily ? 'standing' : 'either';
  return standsEasily && cause !== 'drained' ? 'either' : 'seated';
}

export function briefFor(request: PlanRequest): Brief {
  const { today, preferences, history, wishes } = request;
  const outlook = outlookFor(request);
  const constraints = constraintsFor(preferences, wishes);
  const stage = history.stage ?? startingStage(preferences);
  const isGentle = outlook.effort === 'gentle';
  const difficulty = isGentle ? 1 : stage.difficulty;

  // Jumps wait to be asked for, and a queasy day leaves out whatever reflux would.
  const pool = allowedMoves(constraints).filter(
    ({ lowImpact, cautions }) =>
      (lowImpact || wishes.focus === 'cardio') && !(isGentle && cautions.includes('reflux')),
  );

  const checkedIn = wishes.extra ? undefined : checkInOn(today, history)?.minutesAvailable;
  const statedMinutes = wishes.minutes ?? checkedIn;
  const isShort = wishes.extra === true || outlook.cause === 'drained';
  const usualMinutes = Math.min(
    preferences.sessionMinutes,
    isShort ? SHORT_PLAN_MINUTES : Infinity,
  );
  const { focus } = wishes;
  const { effort, groups, cause } = outlook;
  const minutes = statedMinutes ?? usualMinutes;
  const prefers = preferredPosition(outlook, constraints);
  const getsDownEasily = prefers === 'standing' && effort === 'usual';

  return {
    effort,
    groups,
    cause,
    request,
    constraints,
    pool,
    stage,
    difficulty,
    minutes,
    isTimeFixed: statedMinutes !== undefined,
    focus: focus && pool.some((move) => move.focus.includes(focus)) ? focus : undefined,
    prefers,
    walking: walkingOf(request),
    onFloor: suitsFloor(request, { pool, groups, difficulty, minutes, getsDownEasily }),
  };
}
