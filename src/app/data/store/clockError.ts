import { z } from 'zod';
import { defineSlot } from './deviceState.ts';

/** How far the phone's clock was ahead of the server's at the last sync, in milliseconds. */
export const clockErrorSlot = defineSlot('clockError', z.number(), 0);
