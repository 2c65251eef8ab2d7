import type { CoachTag } from './vocabulary/index.ts';

const EFFORT: CoachTag[] = ['effort', 'verdict', 'energy', 'energyScore', 'offColour'];
const BODY: CoachTag[] = ['focus', 'wholeBody', 'joint', 'jointTrouble', 'looseTrouble', 'care'];
const GEAR: CoachTag[] = ['gear', 'anyGear', 'noGear'];
const MOVES: CoachTag[] = ['move', 'absentMove', 'exercise', 'lowImpact', 'quiet'];
const POSITION: CoachTag[] = ['mustSit', 'noFloor', 'chair', 'seat', 'upright', 'floor'];
const SAYINGS: CoachTag[] = [
  'aside',
  'idiom',
  'noJoint',
  'noPosition',
  'brief',
  'smallTalk',
  'pastPregnancy',
];
export const LENGTHS: CoachTag[] = [
  'minutes',
  'hours',
  'namedLength',
  'clockSpan',
  'shorter',
  'longer',
  'halved',
];
const COUNTS: CoachTag[] = ['number', 'otherCount', 'weekday', 'timesAWeek', 'place'];
export const CHANGES: CoachTag[] = [
  'extra',
  'another',
  'different',
  'swap',
  'dropThem',
  'correction',
];
const HEALTH: CoachTag[] = ['medicine', 'healthTopic', 'otherCondition', 'clearance', 'recovered'];
const ASKING: CoachTag[] = ['workout', 'ask', 'record', 'aboutMove', 'aboutPlan', 'offTopic'];
const STANCE: CoachTag[] = ['wanting', 'refusal', 'refusedAfter', 'forGood', 'busy', 'trainIt'];
const TENSE: CoachTag[] = ['pastVerb', 'otherTime', 'acquired', 'unearthed', 'alreadyTrained'];
const CONDITION: CoachTag[] = ['ailing', 'sound', 'hedge', 'replaced'];

export const WISHES = [...EFFORT, ...BODY, ...GEAR, ...MOVES, ...POSITION];

/** Phrases that are harmless in every word. */
export const HARMLESS: CoachTag[] = [...WISHES, ...SAYINGS, 'appTopic', 'trainingTerm'];

/** With those, everything that gives a clause a meaning that the coach knows. */
export const MEANINGFUL: ReadonlySet<CoachTag> = new Set([
  ...HARMLESS,
  ...LENGTHS,
  ...COUNTS,
  ...CHANGES,
  ...HEALTH,
  ...ASKING,
  'everyday',
  'mood',
  'trainedToday',
  'fromTraining',
  'goodNews',
  'injectionDay',
  'allClear',
]);

/** Words that only steer others. They are no leftovers, and give no meaning either. */
export const STEERING: CoachTag[] = [...STANCE, ...TENSE, ...CONDITION, 'neutral'];
