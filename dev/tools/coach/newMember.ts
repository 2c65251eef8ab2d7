import type { CoachRequest } from '#core/api/coach.ts';
import { NO_FACTS } from '#core/coach/facts.ts';
import { DEFAULT_PREFERENCES, type Preferences } from '#core/plan/preferences.ts';
import { NO_HISTORY } from '#core/training/history.ts';

/** Fixed, so that the same message always gets the same reply. */
const A_WEDNESDAY = '2026-06-03';

export function newMemberAsks(
  text: string | null,
  preferences: Partial<Preferences> = {},
): CoachRequest {
  return {
    text,
    today: A_WEDNESDAY,
    preferences: { ...DEFAULT_PREFERENCES, ...preferences },
    history: NO_HISTORY,
    facts: NO_FACTS,
    thread: [],
    current: null,
    safetyHold: false,
  };
}
