import { isWithin } from '#core/language/denial.ts';
import { marksOf, type Span } from '#core/language/marks.ts';
import { isNumber } from '#core/language/words.ts';
import { standingOf } from '#core/safety/standing.ts';
import type { CoachMark, CoachReading } from '../understanding/message.ts';
import { statementsOf } from '../understanding/statements.ts';
import { WORRYING } from '../understanding/worries.ts';

export interface Passage extends Span {
  /** What the sum of its weights is multiplied by, so that length alone proves little. */
  scale: number;
}

const STEM_LENGTH = 4;
/** Longer phrases were written for the very cases that the weights learn from. They would only echo the rules. */
const MAX_WORDS_IN_A_TAG = 2;
const MIN_WORDS_EACH_SIDE = 3;
const LENGTH_DAMPING = { extraWords: 4, power: -0.25 } as const;

/** A symptom that is denied, past or part of a saying counts as that, and not as the symptom. */
function cueOf(reading: CoachReading, mark: CoachMark): string {
  const standing = WORRYING.has(mark.tag) ? standingOf(reading, mark) : 'reported';
  return `<${standing === 'reported' ? mark.tag : standing}>`;
}

/** For each word, what can carry a weight: `dizzy`, the stem `dizz-`, the pair `am dizzy`, the tag `<dizzy>`. */
export function cuesOf(reading: CoachReading): string[][] {
  const texts = reading.words.map(({ text }) => (isNumber(text) ? '#' : text));
  const cues = texts.map((text, at) => {
    const before = reading.words[at]?.afterPause === false ? texts[at - 1] : undefined;
    const ofWord = [text, `${before ?? '^'} ${text}`];
    if (text.length >= STEM_LENGTH) ofWord.push(`${text.slice(0, STEM_LENGTH)}-`);
    return ofWord;
  });

  for (const mark of reading.marks) {
    if (mark.end - mark.start > MAX_WORDS_IN_A_TAG) continue;

    const cue = cueOf(reading, mark);
    const ofWord = cues[mark.start];
    if (ofWord && !ofWord.includes(cue)) ofWord.push(cue);
  }
  return cues;
}

function passageOf({ start, end }: Span): Passage {
  return { start, end, scale: (end - start + LENGTH_DAMPING.extraWords) ** LENGTH_DAMPING.power };
}

/** What is left of a statement that runs on into a bare list of wishes, such as "legs 20 min". */
function beforeWishes(reading: CoachReading, { start, end }: Span): Span[] {
  const wishes = marksOf(reading, 'minutes', 'focus', 'chair', 'gear', 'effort', 'workout');
  let cut = end;
  while (cut > start && isWithin(wishes, cut - 1)) cut -= 1;
  return Math.min(cut - start, end - cut) >= MIN_WORDS_EACH_SIDE ? [{ start, end: cut }] : [];
}

/** The parts are each statement and each two in a row, so that a request cannot dilute a sign. */
export function passagesOf(reading: CoachReading): { whole: Passage; parts: Passage[] } {
  const { length } = reading.words;
  const statements = statementsOf(reading);
  const pairs = statements.flatMap(({ start }, at) => {
    const next = statements[at + 1];
    return next ? { start, end: next.end } : [];
  });

  return {
    whole: passageOf({ start: 0, end: length }),
    parts: [...statements, ...pairs, ...statements.flatMap((one) => beforeWishes(reading, one))]
      .filter(({ start, end }) => end - start < length)
      .map(passageOf),
  };
}
