import { atom, useAtomValue, useSetAtom } from 'jotai';
import { takeTurns } from '#app/data/takeTurns.ts';
import {
  connectHealthSteps,
  type HealthLink,
  healthLinkSlot,
  refreshHealthSteps,
} from '#app/data/tracking/healthSteps.ts';
import { applyStepGoal } from '#app/data/tracking/steps.ts';
import { slotAtom } from '#app/state/liveAtom.ts';
import { servicesAtom } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';

const queueAtom = atom(takeTurns);
const healthLinkAtom = slotAtom(healthLinkSlot);

export const refreshStepsAtom = atom(null, (get) =>
  get(queueAtom)(async () => {
    await applyStepGoal(get(servicesAtom), get(todayAtom));
    await refreshHealthSteps(get(servicesAtom));
  }),
);

const connectAtom = atom(null, (get) =>
  get(queueAtom)(() => connectHealthSteps(get(servicesAtom))),
);

export interface HealthAccess {
  /** Undefined while first loading. */
  link: HealthLink | undefined;
  /** Asks the system, reads the steps and remembers how that went. */
  request: () => Promise<HealthLink>;
}

export function useHealthAccess(): HealthAccess {
  return { link: useAtomValue(healthLinkAtom), request: useSetAtom(connectAtom) };
}
