import { union } from '#core/lists.ts';
import type { Limits } from './limits.ts';

const POSITIONS_STRICTEST_FIRST = ['seated', 'standing', 'no_floor'] as const;

/** What a text was read as, and the chips that the member made of it. */
interface Corrections {
  read: Limits;
  chosen: Limits;
}

function corrected<T>(fresh: T[], read: T[], chosen: T[]): T[] {
  const kept = fresh.filter((chip) => chosen.includes(chip) || !read.includes(chip));
  const added = chosen.filter((chip) => !read.includes(chip));
  return union(kept, added);
}

/** The chips for an edited text: its fresh reading, with what the member added or took away. */
export function keepCorrections(fresh: Limits, { read, chosen }: Corrections): Limits {
  const positions = corrected([fresh.position], [read.position], [chosen.position]);
  return {
    position: POSITIONS_STRICTEST_FIRST.find((position) => positions.includes(position)) ?? null,
    lowImpact: chosen.lowImpact === read.lowImpact ? fresh.lowImpact : chosen.lowImpact,
    protect: corrected(fresh.protect, read.protect, chosen.protect),
    cautions: corrected(fresh.cautions, read.cautions, chosen.cautions),
    without: corrected(fresh.without, read.without, chosen.without),
    needsClearance: corrected(fresh.needsClearance, read.needsClearance, chosen.needsClearance),
  };
}
