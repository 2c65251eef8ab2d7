import { CAUTION_NAMES, JOINT_NAMES } from '#core/catalog/names.ts';
import type { Limits } from '#core/limits/limits.ts';
import { copy } from './copy.ts';

/** The chips that are ticked, in words that stand alone: "Knees", "No jump". */
export function limitNames({
  protect,
  position,
  lowImpact,
  cautions,
  needsClearance,
  without,
}: Limits): string[] {
  return [
    ...protect.map((joint) => JOINT_NAMES[joint]),
    ...(position ? [copy.positionNames[position]] : []),
    ...(lowImpact ? [copy.positionNames.lowImpact] : []),
    ...cautions.map((caution) => CAUTION_NAMES[caution]),
    ...needsClearance.map((reason) => copy.clearanceNames[reason]),
    ...without.map(copy.withoutMove),
  ];
}
