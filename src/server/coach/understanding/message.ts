import { isOneOf, keepLongest, keepMarks, tagsOf } from '#core/language/marks.ts';
import { wordsIn, type Mark } from '#core/language/phrases.ts';
import { createReader, type Reading } from '#core/language/reader.ts';
import { VERDICTS } from '#core/limits/soundness.ts';
import { SAFETY_VOCABULARY } from '#core/safety/vocabulary/index.ts';
import { COMMON_WORDS, REAL_WORDS } from './english.ts';
import { withRequestSetApart } from './runOn.ts';
import { PLAIN_WORDS } from './vocabulary/neutral.ts';
import { COACH_VOCABULARY, SPELT_VOCABULARY, type CoachTag } from './vocabulary/index.ts';
import { WORRY_WORDS } from './vocabulary/worries.ts';

export type CoachReading = Reading<CoachTag>;
export type CoachMark = Mark<CoachTag>;

export interface Message {
  /** Before any missing comma was put in. */
  asTyped: CoachReading;
  /** Every phrase that was found, overlaps included, so that nothing worrying is hidden. */
  found: CoachReading;
  /** What the member asks and tells. Where phrases overlap, the longer one says what is meant. */
  meant: CoachReading;
}

const ALARM_TAGS: ReadonlySet<CoachTag> = new Set(
  [...tagsOf(SAFETY_VOCABULARY), ...tagsOf(WORRY_WORDS)].filter(
    (tag) => !['idiom', 'medicine', 'goodNews'].includes(tag),
  ),
);

/** The words inside one of these mean nothing by themselves: "lower back" asks for no leg work. */
const WHOLE_PHRASES: readonly CoachTag[] = [
  'aside',
  'noJoint',
  'noPosition',
  'otherCount',
  'namedLength',
  'timesAWeek',
  'place',
  'effort',
  'verdict',
  'energy',
  'energyScore',
  'offColour',
  'care',
  'clearance',
  'focus',
  'gear',
  'noGear',
  'move',
  'absentMove',
  'joint',
  'jointTrouble',
  'mustSit',
  'noFloor',
  'upright',
  'floor',
  'caution',
];

const HIDES_ONLY: Partial<Record<CoachTag, readonly CoachTag[]>> = {
  idiom: ['floor', 'focus', 'joint', 'ailing', 'clearance', 'caution', 'surgery'],
  minutes: ['number'],
  hours: ['number'],
  brief: ['ailing', 'refusal'],
  effort: ['ailing'],
  longer: ['brief'],
  pastPregnancy: ['clearance'],
  lowImpact: ['effort', 'focus', 'floor', 'joint'],
  seat: ['upright', 'refusal'],
  correction: ['refusal'],
  different: ['swap', 'another'],
  swap: ['different', 'another'],
};

const reader = createReader(COACH_VOCABULARY, () => ({
  isRealWord: (word) => REAL_WORDS.has(word) || PLAIN_WORDS.has(word),
  targets: [...wordsIn(SPELT_VOCABULARY), ...PLAIN_WORDS, ...COMMON_WORDS],
}));

export const isKnownWord = reader.knows;

function mayHide(outer: CoachMark, inner: CoachMark): boolean {
  // "A wee stretch" is a saying, and a stretch all the same.
  if (outer.tag === 'idiom' && isOneOf(inner.value, ['mobility', 'balance'])) return false;
  if (outer.tag === inner.tag || HIDES_ONLY[outer.tag]?.includes(inner.tag)) return true;
  if (inner.tag === 'alreadyTrained') return false;
  if (inner.tag === 'medicine') return outer.tag === 'aside' || outer.tag === 'idiom';
  if (inner.tag === 'wanting') return outer.tag === 'aside' || outer.tag === 'energy';
  if (isOneOf(inner.tag, VERDICTS)) return isOneOf(outer.tag, VERDICTS);
  return WHOLE_PHRASES.includes(outer.tag);
}

export function readMessage(text: string): Message {
  const asTyped = reader.read(text);
  const punctuated = withRequestSetApart(asTyped);
  const found = punctuated === null ? asTyped : reader.read(punctuated);
  const calm = keepMarks(found, ({ tag }) => !ALARM_TAGS.has(tag));
  return { asTyped, found, meant: keepLongest(calm, mayHide) };
}
