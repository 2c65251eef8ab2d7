import type { Limitations } from '#app/data/account/adoptAccount.ts';
import { bothLimits } from '#core/limits/bothLimits.ts';
import { MAX_LIMITATIONS_LENGTH } from '#core/limits/limits.ts';
import { union } from '#core/lists.ts';

/** Plans obey the chips, so every chip is kept even where the two texts are too long to join whole. */
export function bothLimitations(one: Limitations, other: Limitations): Limitations {
  const texts = union([one.limitations.trim()], [other.limitations.trim()]).filter(Boolean);
  return {
    limitations: texts.join('\n').slice(0, MAX_LIMITATIONS_LENGTH),
    limits: bothLimits(one.limits, other.limits),
  };
}
