import type { ThreadMessage } from '#core/api/coach.ts';
import { has } from '#core/language/marks.ts';
import { mergeWishes } from './replies/followUp.ts';
import { worriesIn } from './understanding/worries.ts';
import { readMessage, type Message } from './understanding/message.ts';
import { ANY_WORKOUT, readRequest, type WorkoutRequest } from './understanding/request.ts';

export function answerIn(message: Message): 'clear' | 'warning' | null {
  const { found } = message;
  if (has(found, 'allClear')) return worriesIn(message).length === 0 ? 'clear' : null;
  return has(found, 'admits') ? 'warning' : null;
}

export function combineRequests(requests: (WorkoutRequest | null)[]): WorkoutRequest | null {
  return requests.reduce((earlier, later) => {
    if (!earlier || !later) return later ?? earlier;
    return {
      ...later,
      wishes: mergeWishes(earlier.wishes, later.wishes),
      length: later.length ?? earlier.length,
    };
  }, null);
}

/**
 * A check question stays open until it is answered, whatever is said in between. Null when none is
 * open; otherwise the requests that wait for the answer, with null for a message that made none.
 */
export function heldRequests(thread: readonly ThreadMessage[]): (WorkoutRequest | null)[] | null {
  const lastSettled = thread.findLastIndex(({ kind }) => kind === 'plan' || kind === 'safety');
  let held: (WorkoutRequest | null)[] = [];

  thread.forEach(({ role, kind }, at) => {
    if (at <= lastSettled || role === 'user' || (kind !== 'check' && held.length === 0)) return;

    const before = thread[at - 1];
    const message = before?.role === 'user' ? readMessage(before.text) : null;

    // A check that follows no message answered the app's own request for a plan.
    if (kind === 'check') held.push(message ? readRequest(message) : ANY_WORKOUT);
    else if (message && answerIn(message) === 'clear') held = [];
  });
  return held.length > 0 ? held : null;
}
