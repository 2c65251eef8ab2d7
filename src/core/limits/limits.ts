import { z } from 'zod';
import { CAUTIONS, JOINTS } from '#core/catalog/exercise.ts';

export const MAX_LIMITATIONS_LENGTH = 300;

export const CLEARANCE_REASONS = ['pregnancy', 'surgery', 'heart'] as const;
export type ClearanceReason = (typeof CLEARANCE_REASONS)[number];

/** As each reads inside a sentence. */
export const CLEARANCE_PHRASES: Record<ClearanceReason, string> = {
  pregnancy: 'a pregnancy',
  surgery: 'recent surgery',
  heart: 'a heart condition',
};

/** Catalog tags ("plank") or exercise ids. */
export const moveNamesSchema = z.array(z.string().max(60)).max(200);

/** The chips that a member sees and corrects. Every plan obeys them. */
export const limitsSchema = z.object({
  protect: z.array(z.enum(JOINTS)).max(JOINTS.length),
  position: z.enum(['seated', 'standing', 'no_floor']).nullable(),
  lowImpact: z.boolean(),
  cautions: z.array(z.enum(CAUTIONS)).max(CAUTIONS.length),
  without: moveNamesSchema,
  /** Each holds every plan until the member confirms that a clinician has cleared exercise. */
  needsClearance: z.array(z.enum(CLEARANCE_REASONS)).max(CLEARANCE_REASONS.length),
});
export type Limits = z.infer<typeof limitsSchema>;

export const NO_LIMITS: Limits = {
  protect: [],
  position: null,
  lowImpact: false,
  cautions: [],
  without: [],
  needsClearance: [],
};
