import { z } from 'zod';
import { FOCUSES, GEAR, JOINTS } from '#core/catalog/exercise.ts';
import { moveNamesSchema } from '#core/limits/limits.ts';
import { minutesSchema } from './workout.ts';

export const ENERGIES = [1, 2, 3, 4, 5] as const;
export const energySchema = z.literal(ENERGIES);
export type Energy = (typeof ENERGIES)[number];

/** What the member asked of one plan. A wish that was not stated is absent. */
export const wishesSchema = z
  .object({
    minutes: minutesSchema,
    energy: energySchema,
    effort: z.enum(['lighter', 'harder']),
    extra: z.boolean(),
    focus: z.enum(FOCUSES),
    position: z.enum(['seated', 'standing', 'no_floor', 'floor']),
    /** Use this gear and no other. Empty means none at all. */
    equipment: z.array(z.enum(GEAR)).max(GEAR.length),
    protect: z.array(z.enum(JOINTS)).max(JOINTS.length),
    without: moveNamesSchema,
    lowImpact: z.boolean(),
  })
  .partial();
export type Wishes = z.infer<typeof wishesSchema>;
