import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { Plan } from '#app/data/workout/plans.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import type { Entry } from '#core/records/kinds.ts';

const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 30;

export type Message = Entry<'chatMessage'> & { plan: Plan | null };

const sizeAtom = atom(FIRST_PAGE_SIZE);

// Plans are read with their messages, so that the thread has its full height when it first scrolls.
const threadAtom = liveAtom(['chatMessage', 'plan'], async (records, get) => {
  const { entries, next } = await records.page('chatMessage', get(sizeAtom));
  const withPlan = async (entry: Entry<'chatMessage'>): Promise<Message> => ({
    ...entry,
    plan: entry.planId === null ? null : await records.get('plan', entry.planId),
  });
  return {
    messages: await Promise.all(entries.reverse().map(withPlan)),
    hasEarlier: next !== null,
  };
});

export interface Thread {
  /** Oldest first. */
  messages: Message[];
  hasEarlier: boolean;
  showEarlier: () => void;
}

/** Undefined while first loading. */
export function useThread(): Thread | undefined {
  const thread = useAtomValue(threadAtom);
  const setSize = useSetAtom(sizeAtom);
  return thread && { ...thread, showEarlier: () => setSize((size) => size + PAGE_SIZE) };
}
