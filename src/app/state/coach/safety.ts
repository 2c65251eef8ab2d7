import { atom, useSetAtom } from 'jotai';
import { readNeedsCheck } from '#app/data/coach/chat.ts';
import { placeSafetyHold } from '#app/data/coach/safetyHold.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { memberAtom } from '#app/state/memberAtom.ts';
import { servicesAtom } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';
import { safetyReplyTo, safetyReplyToLimitations } from '#core/safety/warningSigns.ts';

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

type Screening = (text: string | null) => Promise<void>;

function useScreening(replyTo: (text: string) => string | null): Screening {
  const showNotice = useSetAtom(showSafetyNoticeAtom);
  return async (text) => {
    const reply = text && replyTo(text);
    if (reply) await showNotice(reply);
  };
}

/** Reads a note that was just saved, and shows the safety notice if it holds a warning sign. */
export function useNoteScreening(): Screening {
  return useScreening(safetyReplyTo);
}

export function useLimitationsScreening(): Screening {
  return useScreening(safetyReplyToLimitations);
}
