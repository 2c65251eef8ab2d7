import { denierOf, isWithin } from '#core/language/denial.ts';
import {
  covers,
  has,
  inSameBreath,
  inSameSentence,
  marksOf,
  tagsOf,
  wordsBetween,
  type Span,
} from '#core/language/marks.ts';
import type { Mark } from '#core/language/phrases.ts';
import type { Reading } from '#core/language/reader.ts';
import { wordSet } from '#core/language/wordSet.ts';
import { BODY_PARTS } from './vocabulary/bodyParts.ts';
import { CONDITIONS, EMERGENCIES } from './vocabulary/emergencies.ts';
import { SENSATIONS, SYMPTOMS } from './vocabulary/sensations.ts';

/** Whether something that is named is really being reported, and if not, why not. */
export type Standing = 'reported' | 'figurative' | 'denied' | 'over' | 'history' | 'supposed';

const PARTS = tagsOf(BODY_PARTS);
export const GRAVE_TAGS = [...tagsOf(EMERGENCIES), ...tagsOf(CONDITIONS)];
const TROUBLES = [...tagsOf(SENSATIONS), ...tagsOf(SYMPTOMS), ...GRAVE_TAGS];

/** Only these can be over. Chest pain or a faint matters even once it has passed. */
const PASSING = ['nausea', 'vomiting', 'diarrhea', 'constipated', 'bloated', 'heartburn', 'dizzy'];
const LEFT_BY_A_STROKE = ['weak', 'numb'];
const MAX_WORDS_TO_OVER = 4;

const DENIERS = wordSet('no not never nothing without zero nor neither');
const JOINERS = wordSet('or nor');
const PASSED_OVER = wordSet(`a an any the my more longer had have having has been got get getting
  feel feeling felt even really at all sign signs of in further real actual remotely experienced
  experiencing noticed once`);
const YEAR = /^(19|20)\d\d$/;

function isDenied(reading: Reading, mark: Mark): boolean {
  const textAt = (at: number) => reading.words[at]?.text ?? '';
  // "No, can't breathe" often comes without its comma.
  if (textAt(mark.start) === 'cannot' || DENIERS.has(textAt(mark.start))) return false;

  const isPart = (at: number) => isWithin(marksOf(reading, ...PARTS), at);
  const isTrouble = (at: number) => isWithin(marksOf(reading, ...TROUBLES), at);
  const denier = denierOf(reading, mark, {
    denies: (at) => DENIERS.has(textAt(at)) && textAt(at - 1) !== 'oh',
    passesOver: (at) =>
      PASSED_OVER.has(textAt(at)) || isPart(at) || (textAt(at + 1) === 'in' && isTrouble(at)),
    isListed: (at) => isPart(at) || isTrouble(at),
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
      inSameBreath(reading, mark, over) &&
      !reading.words.slice(mark.end, over.start).some(({ text }) => DENIERS.has(text)),
  );
}

function isHistory(reading: Reading, mark: Mark): boolean {
  const isLeftBy = (condition: Mark) =>
    inSameSentence(reading, condition, mark) && isHistory(reading, condition);
  if (LEFT_BY_A_STROKE.includes(mark.tag) && !has(reading, 'sudden')) {
    if (marksOf(reading, 'acuteCondition').some(isLeftBy)) return true;
  }

  const years = reading.words.flatMap(({ text }, at) =>
    YEAR.test(text) ? { start: at, end: at + 1 } : [],
  );
  return [...marksOf(reading, 'longAgo'), ...years].some(
    (past) =>
      inSameBreath(reading, mark, past) ||
      // "Stroke (2019)" has a pause before its date.
      (mark.tag === 'acuteCondition' && past.start === mark.end),
  );
}

function isSupposed(reading: Reading, mark: Mark): boolean {
  return marksOf(reading, 'supposed').some((question) =>
    mark.tag === 'acuteCondition'
      ? inSameSentence(reading, mark, question)
      : inSameBreath(reading, mark, question),
  );
}

function isFigurative(reading: Reading, mark: Mark): boolean {
  return marksOf(reading, 'idiom', 'gymTalk').some((idiom) => covers(idiom, mark));
}

export function standingOf(reading: Reading, mark: Mark): Standing {
  if (isFigurative(reading, mark)) return 'figurative';
  if (isDenied(reading, mark)) return 'denied';
  const canPass = PASSING.includes(mark.tag) || reading.words[mark.start]?.text === 'headache';
  if (canPass && isOver(reading, mark)) return 'over';

  const hasStopped = marksOf(reading, 'usedTo').some((past) => inSameBreath(reading, past, mark));
  if (hasStopped && mark.tag !== 'selfHarm' && !has(reading, 'recurring')) return 'over';

  // Any word of the here and now outweighs a date or a "what if".
  if (mark.tag === 'selfHarm' || has(reading, 'present', 'recurring')) return 'reported';
  if (isHistory(reading, mark)) return 'history';
  return isSupposed(reading, mark) ? 'supposed' : 'reported';
}
