import { z } from 'zod';
import { defineSlot } from '#app/data/store/deviceState.ts';

/** The sign-in mail that this phone is waiting on. Reading mail can outlast the app's stay in memory. */
export const pendingMailSlot = defineSlot(
  'pendingMail',
  z.object({ email: z.string(), sentAtMs: z.number() }).nullable(),
  null,
);
