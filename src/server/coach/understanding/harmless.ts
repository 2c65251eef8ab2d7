import type { CoachTag } from './vocabulary/index.ts';

/** Phrases that are harmless in every word. */
export const HARMLESS: readonly CoachTag[] = [
  ...(['effort', 'verdict', 'energy', 'energyScore', 'offColour', 'focus', 'wholeBody'] as const),
  ...(['gear', 'anyGear', 'noGear', 'move', 'absentMove', 'exercise', 'care'] as const),
  ...(['joint', 'jointTrouble', 'looseTrouble', 'noJoint', 'lowImpact', 'quiet'] as const),
  ...(['mustSit', 'noFloor', 'noChair', 'chair', 'seat', 'upright', 'floor'] as const),
  ...(['aside', 'idiom', 'brief', 'smallTalk', 'appTopic', 'trainingTerm'] as const),
];

/** With those, everything that gives a clause a meaning that the coach knows. */
export const MEANINGFUL: readonly CoachTag[] = [
  ...HARMLESS,
  ...(['minutes', 'hours', 'number', 'namedLength', 'otherCount', 'shorter', 'longer'] as const),
  ...(['halved', 'weekday', 'timesAWeek', 'extra', 'another', 'different', 'swap'] as const),
  ...(['place', 'dropThem', 'workout', 'ask', 'everyday', 'medicine', 'healthTopic'] as const),
  ...(['record', 'aboutMove', 'aboutPlan', 'recovered', 'allClear', 'otherCondition'] as const),
  ...(['correction', 'offTopic', 'clearance'] as const),
];

/** Words that only steer others. They are no leftovers, and give no meaning either. */
export const STEERING: readonly CoachTag[] = [
  ...(['wanting', 'pastVerb', 'otherTime', 'refusal', 'refusedAfter', 'forGood', 'busy'] as const),
  ...(['ailing', 'sound', 'hedge', 'replaced', 'acquired', 'alreadyTrained', 'trainIt'] as const),
];
