import { clausesOf, marksOf, overlaps, wordsOf, type Span } from '#core/language/marks.ts';
import { oncePer } from '#core/language/oncePer.ts';
import { wordSet } from '#core/language/wordSet.ts';
import { WISHES } from './harmless.ts';
import type { CoachReading, Message } from './message.ts';
import type { CoachTag } from './vocabulary/index.ts';
import { PLAIN_WORDS } from './vocabulary/neutral.ts';

const ONESELF = wordSet('i me myself');
/** People leave out the "I": "been having these turns". */
const OPENS_A_STORY = wordSet('been keep not never started');
const NEW_SUBJECTS = wordSet('i it he she they my now then there everything');
/** After one of these, "I" goes on with the same statement: "can I", "something I can do". */
const LEADS_TO_I =
  wordSet(`different good much many long and but so because can could may should shall will would do did am have
  that what which when where how why if while before after until as than like think feel know sure said thought guess hope all something
  anything one ones thing things stuff time least best moves exercises workout`);

const IRREGULAR_PASTS = wordSet(`was were had did done went gone came took taken gave given drew
  found woke kept drank ate fell burnt lost caught threw saw felt wrote`);

const NOT_PASTS = wordSet('seated supported weighted bored tired advanced bed speed red');

const NO_OWN_STORY: readonly CoachTag[] = [
  'energy',
  'verdict',
  'effort',
  'ask',
  'offColour',
  'ailing',
  'gear',
  'mood',
  'record',
  'appTopic',
  'trainingTerm',
  'aboutMove',
  'trainedToday',
  'goodNews',
  'injectionDay',
];

const POSTURES = wordSet('sat stood lay');

const OTHERS = ['people', 'animals'];

/** Clauses, cut again at each new subject, since people often leave out the full stop. */
export const statementsOf = oncePer((reading: CoachReading): Span[] => {
  const textAt = (at: number) => reading.words[at]?.text ?? '';
  return clausesOf(
    reading,
    (at) =>
      (textAt(at) === 'and' && NEW_SUBJECTS.has(textAt(at + 1))) ||
      (textAt(at) === 'i' &&
        !LEADS_TO_I.has(textAt(at - 1)) &&
        !reading.marks.some(({ start, end }) => start < at && at < end)),
  );
});

export function holds(
  reading: CoachReading,
  statement: Span,
  ...tags: readonly CoachTag[]
): boolean {
  return reading.marks.some((mark) => overlaps(mark, statement) && tags.includes(mark.tag));
}

export function isAboutAJoint({ found, meant }: Message, statement: Span): boolean {
  return holds(meant, statement, 'joint', 'jointTrouble') && !holds(found, statement, 'limb');
}

function isRegularPast(text: string): boolean {
  return text.endsWith('ed') && !PLAIN_WORDS.has(text) && !NOT_PASTS.has(text);
}

export function isAboutOneself(reading: CoachReading, statement: Span): boolean {
  const words = wordsOf(reading, statement);
  const first = words[0]?.text ?? '';
  return (
    words.some(({ text }) => ONESELF.has(text)) ||
    OPENS_A_STORY.has(first) ||
    tellsAStory(reading, { ...statement, end: statement.start + 1 })
  );
}

export function tellsAStory(reading: CoachReading, statement: Span): boolean {
  return wordsOf(reading, statement).some(
    ({ text }) => IRREGULAR_PASTS.has(text) || isRegularPast(text),
  );
}

/** What happened to the member, or what they do not or cannot do, with no wish or feeling in it. */
export function isOwnStory({ found, meant }: Message, statement: Span): boolean {
  if (holds(meant, statement, ...NO_OWN_STORY)) return false;
  // "Sat in the garage last night" leaves out the "I", and only its date shows the tense.
  if (POSTURES.has(found.words[statement.start]?.text ?? '')) {
    return holds(meant, statement, 'otherTime');
  }
  if (!isAboutOneself(found, statement)) return false;

  return (
    tellsAStory(found, statement) ||
    (holds(meant, statement, 'refusal') && !holds(meant, statement, ...WISHES))
  );
}

/** The last person named before these words is not the member, who does not come into it later. */
export function isAboutSomeoneElse(reading: CoachReading, span: Span): boolean {
  const statement = statementsOf(reading).find((one) => overlaps(one, span));
  if (!statement) return false;

  const other = marksOf(reading, 'everyday').findLast(
    ({ value, start }) => OTHERS.includes(value) && statement.start <= start && start < span.start,
  );
  return other !== undefined && !isAboutOneself(reading, { ...statement, start: other.start });
}
