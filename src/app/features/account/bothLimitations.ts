import type { Limitations } from '#app/data/session/signIn.ts';
import { MAX_LIMITATIONS_LENGTH } from '#core/limits/limits.ts';

const union = <T>(one: readonly T[], other: readonly T[]): T[] => [...new Set([...one, ...other])];

/** Plans obey the chips, so every chip is kept even where the two texts are too long to join whole. */
export function bothLimitations(one: Limitations, other: Limitations): Limitations {
  const [a, b] = [one.limits, other.limits];
  const texts = union([one.limitations.trim()], [other.limitations.trim()]).filter(Boolean);
  return {
    limitations: texts.join('\n').slice(0, MAX_LIMITATIONS_LENGTH),
    limits: {
      protect: union(a.protect, b.protect),
      position: b.position === 'seated' ? 'seated' : (a.position ?? b.position),
      lowImpact: a.lowImpact || b.lowImpact,
      cautions: union(a.cautions, b.cautions),
      without: union(a.without, b.without),
      needsClearance: union(a.needsClearance, b.needsClearance),
    },
  };
}
