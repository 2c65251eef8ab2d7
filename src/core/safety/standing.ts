import { denierOf, isWithin } from '#core/language/denial.ts';
import {
  covers,
  has,
  includes,
  inSameBreath,
  inSameSentence,
  isBeside,
  marksOf,
  tagsOf,
  wordsBetween,
  type Span,
} from '#core/language/marks.ts';
import { oncePer } from '#core/language/oncePer.ts';
import type { Mark } from '#core/language/phrases.ts';
import type { Reading } from '#core/language/reader.ts';
import { isNumber } from '#core/language/words.ts';
import { wordSet } from '#core/language/wordSet.ts';
import { BODY_PARTS } from './vocabulary/bodyParts.ts';
import { SELF_HARM } from './vocabulary/despair.ts';
import { CONDITIONS, EMERGENCIES } from './vocabulary/emergencies.ts';
import { IDIOMS } from './vocabulary/idioms.ts';
import { SENSATIONS, SYMPTOMS } from './vocabulary/sensations.ts';

/** Whether something that is named is really being reported, and if not, why not. */
export type Standing = 'reported' | 'figurative' | 'denied' | 'over' | 'history' | 'supposed';

const PARTS = tagsOf(BODY_PARTS);
export const GRAVE_TAGS = [...tagsOf(EMERGENCIES), ...tagsOf(SELF_HARM), ...tagsOf(CONDITIONS)];
const TROUBLES = [...tagsOf(SENSATIONS), ...tagsOf(SYMPTOMS), ...GRAVE_TAGS, 'illness'];

const SETTING_ASIDE = [
  ...tagsOf(IDIOMS),
  'longAgo',
  'formerly',
  'supposed',
  'bygone',
  'usedTo',
  'over',
];

/** Only these can be over. Chest pain or a faint matters even once it has passed. */
const PASSING = ['nausea', 'vomiting', 'diarrhea', 'constipated', 'bloated', 'heartburn', 'dizzy'];
const HEADACHES = wordSet('headache migraine');
/** "What if I didn't wake up" is no idle question. */
const NEVER_IDLE = ['selfHarm', 'absence', 'means', 'farewell', 'overdoseSign'];
const LEFT_BY_A_STROKE = ['weak', 'numb'];
const MAX_WORDS_TO_OVER = 4;

const DENIERS = wordSet('no not never nothing without zero nor neither');
const JOINERS = wordSet('or nor');
const PASSED_OVER = wordSet(`a an any the my more longer had have having has been got get getting
  feel feeling felt even really at all sign signs of in further real actual remotely experienced
  experiencing noticed once`);
const YEAR = /^(19|20)\d\d$/;

/** "In 2015" and "stroke 2015" are dates. "Since 2015" and "2000 steps" are not. */
function yearsIn({ words }: Reading): Span[] {
  return words.flatMap(({ text, clause }, at) => {
    if (!isNumber(text) || !YEAR.test(text)) return [];

    const before = words[at - 1]?.text;
    const endsThought = words[at + 1]?.clause !== clause || words[at + 1]?.text === 'and';
    return before === 'in' || (endsThought && before !== 'since') ? { start: at, end: at + 1 } : [];
  });
}

/** What can change the standing of a mark. It is the same for every mark of a reading. */
const cuesOf = oncePer((reading: Reading) => {
  const idioms = marksOf(reading, 'idiom', 'gymTalk');
  const firstDenier = reading.words.findIndex(({ text }) => DENIERS.has(text));
  const years = yearsIn(reading);
  return {
    hasAny: firstDenier >= 0 || years.length > 0 || has(reading, ...SETTING_ASIDE),
    firstDenier,
    idioms,
    dates: [...marksOf(reading, 'longAgo'), ...years],
    bygones: marksOf(reading, 'bygone').filter(
      (when) => !isBeside(reading, when, 'ongoing', 'lasting') && !has(reading, 'recurring'),
    ),
    questions: marksOf(reading, 'supposed'),
    habitsEnded: has(reading, 'recurring') ? [] : marksOf(reading, 'usedTo'),
    isAboutNow: marksOf(reading, 'present', 'recurring').some(
      (cue) => !idioms.some((idiom) => includes(idiom, cue)),
    ),
  };
});

const namesOf = oncePer((reading: Reading) => ({
  parts: marksOf(reading, ...PARTS),
  troubles: marksOf(reading, ...TROUBLES),
}));

function isDenied(reading: Reading, mark: Mark): boolean {
  const { firstDenier } = cuesOf(reading);
  if (firstDenier < 0 || firstDenier >= mark.start) return false;

  const textAt = (at: number) => reading.words[at]?.text ?? '';
  // "No, can't breathe" often comes without its comma.
  if (textAt(mark.start) === 'cannot' || DENIERS.has(textAt(mark.start))) return false;

  const { parts, troubles } = namesOf(reading);
  const denier = denierOf(reading, mark, {
    // The "no" of "no feeling in my face" is part of the sign.
    denies: (at) => DENIERS.has(textAt(at)) && textAt(at - 1) !== 'oh' && !isWithin(troubles, at),
    passesOver: (at) =>
      PASSED_OVER.has(textAt(at)) ||
      isWithin(parts, at) ||
      (textAt(at + 1) === 'in' && isWithin(troubles, at)),
    isListed: (at) => isWithin(parts, at) || isWithin(troubles, at),
    joiners: JOINERS,
  });
  return denier !== null && !isTakenBack(reading, mark, denier);
}

/** "Never had pain like this" and "can't walk without pain" both report pain. */
function isTakenBack(reading: Reading, mark: Mark, denier: number): boolean {
  const { words } = reading;
  const says = (text: string, from: number, to?: number) =>
    words
      .slice(from, to)
      .some((word) => word.text === text && word.clause === words[denier]?.clause);

  if (words[denier]?.text === 'without' && says('cannot', 0, denier)) return true;
  if (words[denier]?.text === 'never' && says('before', mark.end)) return true;
  return marksOf(reading, 'undenied').some(
    (later) => later.start >= mark.end && inSameSentence(reading, mark, later),
  );
}

export function isOver(reading: Reading, mark: Span): boolean {
  return marksOf(reading, 'over').some(
    (over) =>
      over.start >= mark.end &&
      wordsBetween(mark, over) <= MAX_WORDS_TO_OVER &&
      (inSameBreath(reading, mark, over) || reading.words[over.start]?.afterPause === true) &&
      !reading.words.slice(mark.end, over.start).some(({ text }) => DENIERS.has(text)),
  );
}

/** "Had the flu last month", but not "been sick since last week". */
function isBygoneIllness(reading: Reading, mark: Mark): boolean {
  return (
    cuesOf(reading).bygones.some((when) => inSameBreath(reading, when, mark)) &&
    marksOf(reading, 'commonIllness').some((illness) => includes(illness, mark))
  );
}

function isDated(reading: Reading, mark: Mark): boolean {
  const { dates } = cuesOf(reading);
  if (mark.tag !== 'acuteCondition') return dates.some((date) => inSameBreath(reading, mark, date));

  // "Stroke (2019)" has a pause before its date.
  return [...dates, ...marksOf(reading, 'formerly')].some(
    (date) => inSameBreath(reading, mark, date) || date.start === mark.end,
  );
}

function isLeftByOldStroke(reading: Reading, mark: Mark): boolean {
  if (!LEFT_BY_A_STROKE.includes(mark.tag) || has(reading, 'sudden')) return false;
  return marksOf(reading, 'acuteCondition').some(
    (condition) => inSameSentence(reading, condition, mark) && isDated(reading, condition),
  );
}

export function standingOf(reading: Reading, mark: Mark): Standing {
  const { idioms, habitsEnded, isAboutNow, questions } = cuesOf(reading);
  if (idioms.some((idiom) => includes(idiom, mark))) return 'figurative';
  if (isDenied(reading, mark)) return 'denied';
  if (NEVER_IDLE.includes(mark.tag)) return 'reported';

  const canPass =
    PASSING.includes(mark.tag) || HEADACHES.has(reading.words[mark.start]?.text ?? '');
  if (canPass && isOver(reading, mark)) return 'over';
  if (isBygoneIllness(reading, mark)) return 'over';
  if (habitsEnded.some((past) => inSameBreath(reading, past, mark))) return 'over';

  // Any word of the here and now outweighs a date or a "what if".
  if (isAboutNow) return 'reported';
  if (isDated(reading, mark) || isLeftByOldStroke(reading, mark)) return 'history';

  const isWith = mark.tag === 'acuteCondition' ? inSameSentence : inSameBreath;
  return questions.some((question) => isWith(reading, mark, question)) ? 'supposed' : 'reported';
}

const setAsideIn = oncePer((reading: Reading) =>
  namesOf(reading).troubles.filter((mark) => standingOf(reading, mark) !== 'reported'),
);

/** The "breath" of "not out of breath" is set aside with the phrase that it is in. */
export function isReported(reading: Reading, mark: Mark): boolean {
  if (!cuesOf(reading).hasAny) return true;

  const isInside = (outer: Mark) => includes(outer, mark) && !covers(mark, outer);
  return standingOf(reading, mark) === 'reported' && !setAsideIn(reading).some(isInside);
}
