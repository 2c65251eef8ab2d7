import type { Device } from '#app/data/account/device.ts';
import { finishFarewells } from '#app/data/account/leave.ts';
import { ownerSlot } from '#app/data/account/owner.ts';
import { ApiError, isRefusal } from '#app/data/api/ApiError.ts';
import { readProfile } from '#app/data/profile.ts';
import { takeTurns } from '#app/data/takeTurns.ts';
import type { Watched } from '#app/ports/Watched.ts';
import { createListeners } from '#core/listeners.ts';
import { isOnboarded } from '#core/records/kinds/profile.ts';
import { forgetRefusals } from './outbox.ts';
import { fullBatches, syncAll } from './syncAll.ts';

/** `retrying`: the server is busy, or something else went wrong that another try may get past. */
export type SyncOutcome = 'idle' | 'offline' | 'retrying' | 'signInNeeded' | 'upgradeNeeded';
export type SyncStatus = SyncOutcome | 'syncing';

export interface Sync {
  status: Watched<SyncStatus>;
  /** Never throws. One runs at a time, and calls made meanwhile share the run that follows it. */
  run(options?: { retriesRefused?: boolean }): Promise<SyncOutcome>;
}

/** Someone in the middle of onboarding has nothing to keep yet, and is not to be pulled out of it. */
async function isReady({ database, records }: Device): Promise<boolean> {
  const owner = await ownerSlot.read(database);
  if (owner?.signedInAs || owner?.isTrialReported) return true;
  return isOnboarded(await readProfile(records));
}

function outcomeOf(error: ApiError): SyncOutcome {
  if (isRefusal(error, 'account_deleted', 'no_consent')) return 'idle';
  if (isRefusal(error, 'unauthenticated')) return 'signInNeeded';
  if (isRefusal(error, 'upgrade_required')) return 'upgradeNeeded';
  return error.reason === 'offline' ? 'offline' : 'retrying';
}

export function createSync(device: Device): Sync {
  const listeners = createListeners();
  const inTurn = takeTurns();
  let status: SyncStatus = 'idle';
  let batching = fullBatches();
  let nextRun: Promise<SyncOutcome> | null = null;
  let nextRetriesRefused = false;

  function setStatus(changed: SyncStatus): void {
    status = changed;
    listeners.notify();
  }

  async function attempt(retriesRefused: boolean): Promise<SyncOutcome> {
    try {
      const hasLeft = await finishFarewells(device);
      if (retriesRefused) await forgetRefusals(device.database);
      if (await isReady(device)) await syncAll(device, batching);
      batching = fullBatches();
      return hasLeft ? 'idle' : 'retrying';
    } catch (error) {
      if (error instanceof ApiError) return outcomeOf(error);
      device.crashes.report(error);
      return 'retrying';
    }
  }

  async function runNext(): Promise<SyncOutcome> {
    const retriesRefused = nextRetriesRefused;
    nextRun = null;
    nextRetriesRefused = false;

    setStatus('syncing');
    const outcome = await attempt(retriesRefused);
    setStatus(outcome);
    return outcome;
  }

  return {
    status: {
      get: () => status,
      subscribe: listeners.subscribe,
    },
    run({ retriesRefused = false } = {}) {
      nextRetriesRefused ||= retriesRefused;
      nextRun ??= inTurn(runNext);
      return nextRun;
    },
  };
}
