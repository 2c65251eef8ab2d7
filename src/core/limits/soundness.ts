import { denierOf, isWithin } from '#core/language/denial.ts';
import {
  inSameBreath,
  inSameClause,
  inSameSentence,
  marksOf,
  wordsBetween,
  type Span,
} from '#core/language/marks.ts';
import type { Mark } from '#core/language/phrases.ts';
import type { Reading } from '#core/language/reader.ts';
import { isNumber } from '#core/language/words.ts';
import { wordSet } from '#core/language/wordSet.ts';

/** Verdicts describe the words around them, so they neither hide those nor are hidden by them. */
export const VERDICTS = ['ailing', 'sound', 'recovered', 'hedge', 'able'] as const;

const SUBJECTS = ['joint', 'jointTrouble', 'looseTrouble', 'caution', 'clearance'] as const;

type JointMark = Mark<'joint' | 'jointTrouble' | 'looseTrouble'>;

const BEFORE_THE_BACK = wordSet(`and or but the a no in of with on for also plus just only mainly
  from to except because chronic broken broke fused middle whole protect mind watch avoid min mins minutes
  sometimes occasionally mostly especially then actually its is maybe poor old dreadful worse glass`);
const MAX_WORDS_TO_CORRECTION = 3;
const SIDES = wordSet('left right other l r');
const DENIERS = wordSet('no not never nothing without zero neither');
const JOINERS = wordSet('or nor');
const LIMBS = wordSet('arm arms leg legs joint joints');
const BEFORE_A_SUBJECT = wordSet(`a any my the with in of had have has got real major known history
  longer more either current particular`);
const BEFORE_A_VERDICT =
  wordSet(`is are am was were all both feel feels feeling seem seems totally perfectly
  completely absolutely actually somehow really now and my the work works exercises stuff has have
  been themselves itself very quite just arms legs doing surprisingly remarkably thankfully luckily
  oddly amazingly touch wood still pretty entirely otherwise generally always they`);

/** "No knee problems" denies one. "No knee bends" and "no cartilage in my knee" do not. */
function isDenied(reading: Reading, mark: Mark): boolean {
  const textAt = (at: number) => reading.words[at]?.text ?? '';
  const problems = marksOf(reading, 'problem');
  const listed = [...problems, ...marksOf(reading, ...SUBJECTS)];

  const denier = denierOf(reading, mark, {
    denies: (at) => DENIERS.has(textAt(at)),
    passesOver: (at) => BEFORE_A_SUBJECT.has(textAt(at)) || isWithin(problems, at),
    isListed: (at) => isWithin(listed, at) || LIMBS.has(textAt(at)),
    joiners: JOINERS,
  });
  if (denier === null) return false;

  return (
    mark.tag !== 'joint' ||
    textAt(denier) === 'neither' ||
    (textAt(denier) === 'not' && ['my', 'the'].includes(textAt(denier + 1))) ||
    problems.some((problem) => problem.start > denier && inSameSentence(reading, problem, mark))
  );
}

/** "Knees are fine", and "knees, hips and back all fine". */
export function isCalledFine(reading: Reading, span: Span): boolean {
  const subjects = marksOf(reading, ...SUBJECTS);
  const verdict = marksOf(reading, 'sound').find(({ start }) => start >= span.end);
  if (!verdict || !inSameSentence(reading, span, verdict)) return false;

  const between = reading.words.slice(span.end, verdict.start);
  const isLabelled = reading.typed.charAt(reading.words[span.end - 1]?.to ?? 0) === ':';
  const isOneList =
    inSameClause(reading, span, verdict) ||
    isLabelled ||
    between.some(({ text }) => text === 'and');
  return (
    isOneList &&
    between.every(({ text }, at) => BEFORE_A_VERDICT.has(text) || isWithin(subjects, span.end + at))
  );
}

/** What follows this mention, up to the clause in which another subject comes up. */
function restOfTopic(reading: Reading, mark: Mark): Mark[] {
  const verdict = marksOf(reading, 'sound', 'recovered').find(({ start }) => start >= mark.end);
  const next = marksOf(reading, ...SUBJECTS).find(
    (other) =>
      other.start >= mark.end &&
      other.value !== mark.value &&
      (!inSameClause(reading, mark, other) || (verdict && verdict.end <= other.start)),
  );
  const isBeforeNext = (other: Mark) =>
    !next ||
    (other.start < next.start &&
      (inSameClause(reading, other, mark) || !inSameClause(reading, other, next)));
  return reading.marks.filter((other) => other.start >= mark.end && isBeforeNext(other));
}

/** In "knee, sorry, I mean hip" and "abs, no wait, arms", the first is taken back. */
export function isCorrected(reading: Reading, mark: Mark): boolean {
  const correction = marksOf(reading, 'correction').find(({ start }) => start >= mark.end);
  return (
    correction !== undefined &&
    wordsBetween(mark, correction) <= MAX_WORDS_TO_CORRECTION &&
    marksOf(reading, mark.tag).some(
      (other) => other.start >= correction.end && other.value !== mark.value,
    )
  );
}

/** Whether a joint or a condition is named only to say that it gives no trouble. */
export function isSaidToBeSound(reading: Reading, mark: Mark): boolean {
  if (marksOf(reading, 'exception').some(({ end }) => end === mark.start)) return false;
  if (isDenied(reading, mark) || isCorrected(reading, mark)) return true;
  if (marksOf(reading, 'someoneElse').some((who) => inSameBreath(reading, who, mark))) return true;

  // A mended heart and a replaced joint keep their precautions, however well they feel.
  if (mark.tag === 'clearance') return false;
  if (marksOf(reading, 'replaced').some((word) => inSameClause(reading, word, mark))) return false;

  const rest = restOfTopic(reading, mark);
  const lastGoodWord = rest.filter(({ tag }) => tag === 'sound' || tag === 'recovered').at(-1);
  const relapses = rest.some(
    ({ tag, start }) => tag === 'ailing' && start > (lastGoodWord?.end ?? -1),
  );
  if (relapses || rest.some(({ tag }) => tag === 'hedge')) return false;
  if (rest.some(({ tag }) => tag === 'recovered')) return true;

  const isCalled = (tag: string) =>
    marksOf(reading, tag).some(
      (word) =>
        word.start <= mark.start && word.end >= mark.start && inSameClause(reading, word, mark),
    );
  if (isCalled('ailing')) return false;
  return isCalledFine(reading, mark) || isCalled('sturdy');
}

/** The joints that give trouble. The last word on each stands: "I blamed my hip, but the hip is fine". */
export function troubledJoints(reading: Reading): JointMark[] {
  const mentions = jointMentions(reading);
  const sound = mentions.filter((mark) => isSaidToBeSound(reading, mark));
  const isOneSide = ({ start }: Mark) => SIDES.has(reading.words[start - 1]?.text ?? '');

  return mentions.filter(
    (mark) =>
      !sound.includes(mark) &&
      !(
        mark.tag === 'joint' &&
        sound.some(
          (later) => later.value === mark.value && later.start > mark.start && !isOneSide(later),
        )
      ),
  );
}

/** "Back" is more often a direction than a part of the body, so it needs its neighbours to agree. */
function isDirection(reading: Reading, { start, end }: Mark): boolean {
  const { words } = reading;
  const before = words[start - 1];
  if (words[end - 1]?.text === 'back' && words[end]?.text === 'of') return true;
  if (words[start]?.text !== 'back' || !before || before.clause !== words[start].clause) {
    return false;
  }

  const isDescribed = marksOf(
    reading,
    'ailing',
    'problem',
    'sound',
    'surgery',
    'joint',
    'focus',
    'workout',
  ).some((other) => other.end === start || other.start === end);
  return !isDescribed && !BEFORE_THE_BACK.has(before.text) && !isNumber(before.text);
}

/** Every mention of a joint, by its name or by a condition of it. */
function jointMentions(reading: Reading): JointMark[] {
  const named = marksOf(reading, 'joint', 'jointTrouble').filter(
    (mark) => !isDirection(reading, mark),
  );
  const implied = marksOf(reading, 'looseTrouble').filter((loose) =>
    named.every((mark) => !inSameBreath(reading, loose, mark)),
  );
  return [...named, ...implied].sort((one, other) => one.start - other.start);
}
