import { atom } from 'jotai';
import { ApiError } from '#app/data/api/ApiError.ts';
import { createPro, entitlementSlot } from '#app/data/pro.ts';
import { type Access, accessAt, assumedTrial, isEntitled } from '#core/access/access.ts';
import type { ProPlan } from '#core/access/products.ts';
import { apiAtom, deviceAtom } from './backend.ts';
import { slotAtom } from './liveAtom.ts';
import { profileAtom } from './profile.ts';
import { servicesAtom } from './services.ts';
import { nowAtom } from './time.ts';

const cacheAtom = slotAtom(entitlementSlot);

const proAtom = atom((get) =>
  createPro(get(deviceAtom), get(apiAtom), get(servicesAtom).ports.entitlements),
);

/** Undefined while the cache is first read. */
export const entitlementAtom = atom((get): Access | undefined => {
  const cached = get(cacheAtom);
  if (cached === undefined) return undefined;
  const now = get(nowAtom);
  return accessAt(cached ?? assumedTrial(get(profileAtom).createdAt, now), now);
});

/** A trial while loading. Unlike the whole entitlement, it does not change with every minute. */
export const accessStatusAtom = atom((get) => get(entitlementAtom)?.status ?? 'trial');

/** True while loading, so that a subscriber never sees the paywall flash by. */
export const isEntitledAtom = atom((get) => {
  const access = get(entitlementAtom);
  return access === undefined || isEntitled(access);
});

/** Checks in a row that did not get through. Above zero, the app keeps trying. */
export const missedChecksAtom = atom(0);

/** Never rejects: without an answer the cache stands. */
export const refreshEntitlementAtom = atom(null, async (get, set): Promise<void> => {
  try {
    await get(proAtom).check();
    set(missedChecksAtom, 0);
  } catch (error) {
    if (!(error instanceof ApiError)) get(servicesAtom).ports.crashes.report(error);
    set(missedChecksAtom, (count) => count + 1);
  }
});

export const purchaseAtom = atom(null, async (get, set, plan: ProPlan) => {
  const outcome = await get(proAtom).purchase(plan);
  if (outcome === 'unconfirmed') set(missedChecksAtom, 1);
  return outcome;
});

export const restoreAtom = atom(null, (get) => get(proAtom).restore());
