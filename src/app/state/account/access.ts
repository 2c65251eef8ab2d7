import { atom } from 'jotai';
import { createPro, entitlementSlot } from '#app/data/account/pro.ts';
import { ApiError } from '#app/data/api/ApiError.ts';
import { slotAtom } from '#app/state/liveAtom.ts';
import { profileAtom } from '#app/state/profile.ts';
import { servicesAtom } from '#app/state/services.ts';
import { nowAtom } from '#app/state/time.ts';
import { type Access, accessAt, assumedTrial } from '#core/access/access.ts';
import type { ProPlan } from '#core/access/products.ts';
import { apiAtom, deviceAtom } from './backend.ts';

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

/** Checks in a row that did not get through. Above zero, the app keeps trying. */
export const missedChecksAtom = atom(0);

/**
 * Why the coach is closed, if it is. It stays open while the cache is read or a first check is on
 * its way, so a subscriber who is back after a long weekend meets no paywall. The server still
 * checks each request.
 */
export const coachLockAtom = atom((get): 'ended' | 'unconfirmed' | null => {
  const status = get(entitlementAtom)?.status;
  if (status === 'unconfirmed') return get(missedChecksAtom) > 0 ? status : null;
  return status === 'ended' ? status : null;
});

export const isEntitledAtom = atom((get) => get(coachLockAtom) === null);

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
