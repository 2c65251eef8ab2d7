import { union } from '../lists.ts';
import type { Limits } from './limits.ts';

/** Every limit of either. Of two positions, seated wins, and otherwise the first. */
export function bothLimits(one: Limits, other: Limits): Limits {
  return {
    protect: union(one.protect, other.protect),
    position: other.position === 'seated' ? 'seated' : (one.position ?? other.position),
    lowImpact: one.lowImpact || other.lowImpact,
    cautions: union(one.cautions, other.cautions),
    without: union(one.without, other.without),
    needsClearance: union(one.needsClearance, other.needsClearance),
  };
}
