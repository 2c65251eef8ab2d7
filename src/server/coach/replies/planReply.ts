import type { CoachReply, CoachRequest } from '#core/api/coach.ts';
import { replyOf } from '#core/coach/replyOf.ts';
import type { Preferences } from '#core/plan/preferences.ts';
import type { Wishes } from '#core/plan/wishes.ts';
import { MAX_MINUTES, MIN_MINUTES } from '#core/plan/workout.ts';
import { planWorkout } from '../programming/planWorkout.ts';
import { LOW_ENERGY } from '../understanding/effort.ts';
import { listOrNothing, statedOnly, type WorkoutRequest } from '../understanding/request.ts';
import { mergeWishes, minutesFor, wishesForTheDay, withinPlanLengths } from './followUp.ts';
import { sentences, vary, type Wordings } from './reply.ts';
import { keepsEveryWish, sayBack } from './sayBack.ts';
import { swapReply } from './swapReply.ts';

const NEW_PLAN: Wordings = ['Here are', 'I have planned', 'This one is', 'I suggest'];
const CHANGED_PLAN: Wordings = ['Now it is', 'That makes it', 'I have changed it to'];
const LOW_DAY: Wordings = ['Some days are like that.', 'Thanks for turning up anyway.'];
const WELCOME = 'Welcome. Here are';

const OUT_OF_RANGE = `Plans run from ${MIN_MINUTES} to ${MAX_MINUTES} minutes.`;
const LIMITS_COME_FIRST = 'I could not fit in everything you asked for and keep to your limits.';
const TOO_FEW_MOVES =
  'Too few moves fit all of that together with your saved limits. Try it with one wish fewer.';

/** The wishes of the plan on the table that still hold. */
function carriedOver(wishes: Wishes, stated: Wishes): Wishes {
  // A plain "lighter" may cut a round, which the old minutes would put back.
  return stated.effort === 'lighter' ? statedOnly({ ...wishes, minutes: undefined }) : wishes;
}

function isLow({ energy, effort }: Wishes): boolean {
  return energy !== undefined && energy <= LOW_ENERGY && effort === 'lighter';
}

function isFirstPlan({ text, thread, history }: CoachRequest): boolean {
  return text === null && thread.length === 0 && history.lastWorkoutOn === null;
}

/** Someone who has just typed their limits wants to hear that the plan keeps to them. */
function savedWishes({ limits: { protect, position, lowImpact } }: Preferences): Wishes {
  return { protect: listOrNothing(protect), position: position ?? undefined, lowImpact };
}

export function planReply(asked: WorkoutRequest, request: CoachRequest): CoachReply {
  const { today, preferences, history } = request;
  if (asked.swap !== null && request.current) {
    return swapReply(asked.swap, request.current, request);
  }

  const minutes = asked.length === null ? undefined : minutesFor(asked.length, request);
  const possibleMinutes = minutes === undefined ? undefined : withinPlanLengths(minutes);
  const stated = statedOnly({ ...asked.wishes, minutes: possibleMinutes });

  const current = request.text === null || stated.extra ? null : request.current;
  const earlier = current ? carriedOver(current.wishes, stated) : wishesForTheDay(request);
  const understood = mergeWishes(earlier, stated);

  // An adjusted plan already has the effort that was asked of it before.
  const isAdjusted = current !== null && !asked.wantsDifferent;
  const { effort, energy } = isAdjusted ? stated : understood;

  const proposal = planWorkout({
    today,
    preferences,
    history,
    wishes: statedOnly({ ...understood, effort, energy }),
    current: current && { workout: current.workout, change: isAdjusted ? 'adjust' : 'replace' },
  });
  if (!proposal) return replyOf('talk', TOO_FEW_MOVES, { understood });

  const { workout, reason } = proposal;
  const isChanged = isAdjusted && Object.keys(stated).length > 0;
  const reply = sentences(
    minutes !== possibleMinutes && OUT_OF_RANGE,
    isLow(stated) && vary(LOW_DAY, request),
    isFirstPlan(request)
      ? `${WELCOME} ${sayBack(workout, savedWishes(preferences))}.`
      : `${vary(isChanged ? CHANGED_PLAN : NEW_PLAN, request)} ${sayBack(workout, understood)}.`,
    keepsEveryWish(workout, understood) ? reason : LIMITS_COME_FIRST,
  );
  return replyOf('plan', reply, { understood, plan: workout });
}
