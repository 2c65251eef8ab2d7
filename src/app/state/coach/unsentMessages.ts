import { atom } from 'jotai';
import { type OutgoingMessage, unsentMessagesSlot } from '#app/data/coach/chat.ts';
import { slotAtom } from '#app/state/liveAtom.ts';
import { servicesAtom } from '#app/state/services.ts';

export const unsentMessagesAtom = slotAtom(unsentMessagesSlot);

export const markMessageAtom = atom(
  null,
  (get, _set, message: OutgoingMessage, as: 'unsent' | 'settled') =>
    get(servicesAtom).database.transaction(async (transaction) => {
      const others = (await unsentMessagesSlot.read(transaction)).filter(
        ({ id }) => id !== message.id,
      );
      await unsentMessagesSlot.write(transaction, as === 'unsent' ? [...others, message] : others);
    }),
);
