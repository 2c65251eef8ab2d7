import { atom, useSetAtom } from 'jotai';
import { readNeedsCheck } from '#app/data/coach/chat.ts';
import { placeSafetyHold } from '#app/data/coach/safetyHold.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { memberAtom } from '#app/state/memberAtom.ts';
import { servicesAtom } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';
import { safetyReplyTo } from '#core/safety/warningSigns.ts';

/** While this is true, every way to a workout first asks about warning signs. */
export const safetyHoldAtom = liveAtom(['safetyHold', 'chatMessage'], (records, get) =>
  readNeedsCheck(records, get(todayAtom)),
);

/** The safety reply that is showing over the current screen. */
export const safetyNoticeAtom = memberAtom<string | null>(null);

const showSafetyNoticeAtom = atom(null, async (get, set, reply: string) => {
  set(safetyNoticeAtom, reply);
  await placeSafetyHold(get(servicesAtom).records, get(todayAtom));
});

/** Reads a note that was just saved, and shows the safety notice if it holds a warning sign. */
export function useNoteScreening(): (note: string | null) => Promise<void> {
  const showNotice = useSetAtom(showSafetyNoticeAtom);
  return async (note) => {
    const reply = note && safetyReplyTo(note);
    if (reply) await showNotice(reply);
  };
}
