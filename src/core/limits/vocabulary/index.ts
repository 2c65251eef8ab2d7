import { ABILITY_WORDS } from './abilities.ts';
import { CONDITION_WORDS } from './conditions.ts';
import { JOINT_WORDS } from './joints.ts';
import { ABSENT_MOVE_NAMES, MOVE_NAMES } from './moves.ts';

export const LIMITS_VOCABULARY = {
  ...JOINT_WORDS,
  ...ABILITY_WORDS,
  ...CONDITION_WORDS,
  move: MOVE_NAMES,
  absentMove: ABSENT_MOVE_NAMES,

  able: `can +do|get|manage|still|stand|go|lie|jump|kneel|squat, love, like, enjoy, happy +to|with|on,
    fine|ok|good +with|on|to|getting, no problem|problems|trouble|issue|issues with|getting, not +mind`,

  correction: `no|oh|ah +wait, hang +on, wait +no, ^ wait $, actually +no, no +actually, ^ actually, scratch|scrap|forget +that, i +mean|meant, second thoughts|thought, changed my mind, make +that, no +sorry, or +rather, i +tell +a +lie
    sorry +no, but +actually`,

  noLimit: `none, nothing, nope, nil, nah, na, ^ no $, ^ and +a $, not really, all good, healthy, fit,
    unfit, out of shape, beginner, overweight, lazy, sedentary, new to, rusty, deconditioned,
    no .. limitations|limits|restrictions|injuries|issues|problems, not that i know|can|am`,
} as const;

export type LimitsTag = keyof typeof LIMITS_VOCABULARY;
