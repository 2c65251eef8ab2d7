import { isOnFloor, isStrength } from '#core/catalog/groups.ts';
import { mainMoves } from '#core/plan/plannedMoves.ts';
import { refit } from '#core/plan/refit.ts';
import { MIN_ITEMS, MIN_MINUTES, type Workout } from '#core/plan/workout.ts';
import { ENERGY } from '#core/training/readiness.ts';
import { assemble } from './assemble.ts';
import { type Brief, briefFor } from './brief.ts';
import { reasonFor, REASONS } from './reasons.ts';
import type { PlanRequest, Proposal } from './request.ts';
import { harder, lighter, resized } from './revise.ts';

/** False when the wishes ask for a different kind of workout from the one on the table. */
function canBeAdjusted(workout: Workout, brief: Brief): boolean {
  const { request, focus, constraints, groups, onFloor } = brief;
  const { energy = ENERGY.okay, extra = false, effort, position } = request.wishes;
  const moves = mainMoves(workout.items).map(({ exercise }) => exercise);
  const inFocus = moves.filter((move) => !focus || move.focus.includes(focus));

  const wantsLess = extra || energy <= ENERGY.low;
  const wantsMore = !extra && energy >= ENERGY.good;
  const isWrongEffort = !effort && (workout.eased ? wantsMore : wantsLess);
  const isWrongKind = moves.some(isStrength)
    ? wantsLess && brief.effort === 'gentle'
    : effort === 'harder' && !focus && groups.length > 0;

  return (
    !isWrongEffort &&
    !isWrongKind &&
    inFocus.length > moves.length / 2 &&
    constraints.gearAsked.every((gear) =>
      moves.some(({ equipment }) => equipment.includes(gear)),
    ) &&
    !(position === 'floor' && onFloor && !moves.some(isOnFloor))
  );
}

function withEffort(usual: Proposal, brief: Brief, keepsTime: boolean): Proposal {
  const { effort } = brief.request.wishes;
  if (effort === 'harder') return { workout: harder(usual.workout, brief), reason: REASONS.harder };
  if (effort !== 'lighter') return usual;

  const workout = lighter(usual.workout, brief, keepsTime);
  return workout ? { workout, reason: REASONS.lighter } : { ...usual, reason: REASONS.lightest };
}

function fromScratch(brief: Brief): Proposal {
  const { effort, groups, stage, request } = brief;
  const isFullEffort = effort === 'usual' && groups.length > 0;
  const isFullLength = brief.minutes >= request.preferences.sessionMinutes;
  let workout = assemble(brief, isFullEffort && isFullLength ? { minRounds: stage.minRounds } : {});

  // A stated effort is the member's own answer to how they feel, so the coach does not add its own.
  if (effort === 'eased' && !request.wishes.effort) {
    workout = lighter(workout, brief, true) ?? workout;
  }
  if (effort === 'gentle') workout = { ...workout, eased: true };

  return withEffort({ workout, reason: reasonFor(brief, workout) }, brief, brief.isTimeFixed);
}

function fromCurrent(current: Workout, dayBrief: Brief): Proposal {
  const { minutes } = dayBrief.request.wishes;
  const brief = { ...dayBrief, minutes: minutes ?? Math.max(MIN_MINUTES, current.totalMinutes) };
  const fitted = refit(current, brief.constraints);
  if (!fitted || !canBeAdjusted(fitted, brief)) return fromScratch(brief);

  const usual = { workout: resized(fitted, brief), reason: REASONS.adjusted };
  return withEffort(usual, brief, minutes !== undefined);
}

/**
 * Today's workout for one member. The same request always gives the same plan. Null when the
 * limits and wishes together leave fewer than three moves.
 */
export function planWorkout(request: PlanRequest): Proposal | null {
  const { current } = request;
  const brief = briefFor(request);
  const { workout, reason } =
    current?.change === 'adjust' ? fromCurrent(current.workout, brief) : fromScratch(brief);

  const isEnough =
    workout.items.length >= MIN_ITEMS && workout.items.some(({ phase }) => phase === 'main');
  return isEnough ? { workout: { ...workout, stage: brief.stage }, reason } : null;
}
