import { atom, type PrimitiveAtom, type SetStateAction } from 'jotai';

/** How often the phone was wiped in this run of the app, by a sign-out or a deletion. */
export const wipeCountAtom = atom(0);

/** A value in memory that belongs to one member: a wipe puts it back to `initial`. */
export function memberAtom<T>(initial: T): PrimitiveAtom<T> {
  const holderAtom = atom((get) => {
    get(wipeCountAtom);
    return atom(initial);
  });
  return atom(
    (get) => get(get(holderAtom)),
    (get, set, update: SetStateAction<T>) => set(get(holderAtom), update),
  );
}
