import { atom, useAtomValue, useSetAtom } from 'jotai';
import { createQueue } from '#app/data/createQueue.ts';
import {
  connectHealthSteps,
  type HealthLink,
  healthLinkSlot,
  refreshHealthSteps,
} from '#app/data/healthSteps.ts';
import { applyStepGoal } from '#app/data/steps.ts';
import { slotAtom } from './liveAtom.ts';
import { servicesAtom } from './services.ts';
import { todayAtom } from './time.ts';

const queueAtom = atom(createQueue);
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
