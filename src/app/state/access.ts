import { atom } from 'jotai';
import { entitlementSlot } from '#app/data/entitlementCache.ts';
import { type Access, accessAt, assumedTrial, isEntitled } from '#core/access/access.ts';
import { refreshAtom, slotAtom } from './liveAtom.ts';
import { profileAtom } from './profile.ts';
import { nowAtom } from './time.ts';

const cacheAtom = slotAtom(entitlementSlot);

/** Undefined while the cache is first read. */
export const entitlementAtom = atom((get): Access | undefined => {
  const cached = get(cacheAtom);
  if (cached === undefined) return undefined;
  const now = get(nowAtom);
  return accessAt(cached ?? assumedTrial(get(profileAtom).createdAt, now), now);
});

/** True while loading, so that a subscriber never sees the paywall flash by. */
export const isEntitledAtom = atom((get) => {
  const access = get(entitlementAtom);
  return access === undefined || isEntitled(access);
});

export const refreshEntitlementAtom = atom(null, (_get, set): Promise<void> => {
  set(refreshAtom, [entitlementSlot.topic]);
  return Promise.resolve();
});
