import type { CoachRequest } from '#core/api/coach.ts';
import { weekdayOf } from '#core/time/day.ts';

export type Wordings = readonly [string, ...string[]];

export function sentences(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Starts somewhere else each day, and avoids whatever the coach has just said. */
export function vary(wordings: Wordings, { today, thread }: CoachRequest): string {
  const lastUsedAt = (wording: string) =>
    thread.findLastIndex(({ role, text }) => role === 'coach' && text.includes(wording));

  const start = weekdayOf(today) % wordings.length;
  const inTurn = [...wordings.slice(start), ...wordings.slice(0, start)];
  return inTurn.reduce((best, next) => (lastUsedAt(next) < lastUsedAt(best) ? next : best));
}
