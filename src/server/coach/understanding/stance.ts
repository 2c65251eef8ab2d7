import { denierOf, isWithin } from '#core/language/denial.ts';
import {
  covers,
  inSameBreath,
  inSameClause,
  inSameSentence,
  isBeside,
  isOneOf,
  marksOf,
  wordsBetween,
  type Span,
} from '#core/language/marks.ts';
import { wordSet } from '#core/language/wordSet.ts';
import { sumOf } from '#core/lists.ts';
import type { CoachMark, CoachReading } from './message.ts';
import { PLAIN_WORDS } from './vocabulary/neutral.ts';

const MOVES = ['move', 'absentMove', 'exercise'] as const;
const LISTABLE = [...MOVES, 'gear', 'anyGear', 'floor', 'focus', 'joint', 'upright'] as const;

const JOINERS = wordSet('or nor');

/** A bare "no" reaches less far than other refusals, because of "no make it easier". */
const AFTER_NO = wordSet(`more any too of the my exercises moves work stuff on getting going down
  using with spare access to need for rolling lying laying around about deep full heavy high real`);
const AFTER_A_REFUSAL = wordSet(`${[...AFTER_NO].join(' ')} a an do doing want use have got own in
  that which is are so as very overly really particularly anything all those these involves
  involving involve needs requires get go onto me give giving make makes making show showing include
  put putting puts like fancy keen big fan it be at ever even handle manage where i bring pack take
  enjoy super such see bloody damn stupid awful horrible near able allowed side reverse walking jump wall sumo goblet split forward front
  bicycle modified single`);

const IN_A_LIST = wordSet('and or the my them those also out russian side reverse');
const COMPARES = wordSet('from than');
const PAST_OF_BEING = wordSet('was were');

const MAX_WORDS_TO_VERDICT = 3;
const MAX_WORDS_TO_TIME = 3;
const MAX_WORDS_FROM_VERB = 7;

function isRefusedBefore(reading: CoachReading, span: Span): boolean {
  const textAt = (at: number) => reading.words[at]?.text ?? '';
  const refusals = marksOf(reading, 'refusal');
  if (refusals.length === 0) return false;

  const listed = marksOf(reading, ...LISTABLE);
  const named = marksOf(reading, 'exercise').filter(({ end }) => end > span.start);
  // Any word may name a kind: "the Russian twists".
  const isKindOfMove = (at: number) =>
    !PLAIN_WORDS.has(textAt(at)) &&
    !isWithin(reading.marks, at) &&
    marksOf(reading, ...MOVES).some(({ start }) => start === at + 1);

  const denier = denierOf(reading, span, {
    denies: (at) => isWithin(refusals, at),
    passesOver: (at) => AFTER_A_REFUSAL.has(textAt(at)) || isWithin(named, at) || isKindOfMove(at),
    isListed: (at) => isWithin(listed, at),
    joiners: JOINERS,
  });
  if (denier === null) return false;

  const next = denier + 1;
  const isNextToIt = next === span.start || isKindOfMove(next) || isWithin(listed, next);
  return textAt(denier) !== 'no' || isNextToIt || AFTER_NO.has(textAt(next));
}

/** "Lunges are out", and "squats and lunges hurt". */
function isRefusedAfter(reading: CoachReading, mark: CoachMark): boolean {
  return marksOf(reading, 'refusedAfter').some((verdict) => {
    const listed = marksOf(reading, mark.tag).filter(
      ({ start, end }) => start >= mark.end && end <= verdict.start,
    );
    const listedWords = sumOf(listed, ({ start, end }) => end - start + 1);
    return (
      verdict.start >= mark.end &&
      reading.words[verdict.start - 1]?.text !== 'not' &&
      inSameClause(reading, mark, verdict) &&
      wordsBetween(mark, verdict) - listedWords <= MAX_WORDS_TO_VERDICT
    );
  });
}

/** The mark that this one is listed straight after, as "lunges" is in "squats and lunges". */
function listedAfter(
  reading: CoachReading,
  mark: Span,
  among: readonly CoachMark[],
): CoachMark | undefined {
  return among.find(
    (earlier) =>
      earlier.end <= mark.start &&
      inSameSentence(reading, earlier, mark) &&
      reading.words.slice(earlier.end, mark.start).every(({ text }) => IN_A_LIST.has(text)),
  );
}

export function isRefused(reading: CoachReading, mark: CoachMark): boolean {
  if (isRefusedBefore(reading, mark)) return true;

  // "Stretch it out" refuses nothing.
  const isThing = isOneOf(mark.tag, LISTABLE) && mark.value !== 'mobility';
  const isSetAside = marksOf(reading, 'setAside').some((phrase) => covers(phrase, mark));
  return isThing && (isSetAside || isRefusedAfter(reading, mark));
}

/** People seldom name a move but to be rid of it, so any sour word in its clause will do. */
function isSpokenIllOf(reading: CoachReading, move: CoachMark): boolean {
  const others = marksOf(reading, ...LISTABLE, 'effort', 'verdict');
  return marksOf(reading, 'refusal', 'refusedAfter', 'ailing').some(
    (cue) =>
      cue.start >= move.end &&
      inSameClause(reading, cue, move) &&
      // In "squats not lunges", the refusal belongs to the lunges.
      (cue.tag !== 'refusal' ||
        !others.some((other) => other.start >= cue.end && inSameClause(reading, cue, other))),
  );
}

/** Whatever the verb of "sod the press-ups" means, it is not known to be a kind one. */
function isShownTheDoor(reading: CoachReading, move: CoachMark): boolean {
  return (
    reading.words[move.start - 1]?.text === 'the' &&
    reading.words[move.start - 1]?.afterPause === false &&
    !isBeside(reading, move, 'wanting', 'able', 'sound', 'pastVerb', 'question', 'keeping')
  );
}

/** The moves that are ruled out. A refusal runs on through a list of them, commas and all. */
export function refusedMoves(reading: CoachReading): CoachMark[] {
  const refused: CoachMark[] = [];
  const stretches = marksOf(reading, 'focus').filter(({ value }) => value === 'mobility');

  for (const move of marksOf(reading, ...MOVES)) {
    const isDroppedLater = marksOf(reading, 'dropThem').some(({ start }) => start >= move.end);
    // "A hip stretch for my sore back" is asked for.
    const isStretch = stretches.some((stretch) => covers(move, stretch));
    const isUnwanted =
      isDroppedLater ||
      (!isStretch && (isSpokenIllOf(reading, move) || isShownTheDoor(reading, move)));
    if (isUnwanted || listedAfter(reading, move, refused) || isRefused(reading, move)) {
      refused.push(move);
    }
  }
  return refused;
}

/** "Did arms yesterday" and "legs tomorrow" ask nothing of today's plan. */
export function isAboutAnotherTime(reading: CoachReading, span: Span): boolean {
  const cues = marksOf(reading, 'pastVerb', 'otherTime', 'thisTime', 'wanting').filter((cue) =>
    inSameClause(reading, cue, span),
  );
  const before = cues.filter(({ start }) => start <= span.start);
  const after = cues.find(
    (cue) => cue.start >= span.end && wordsBetween(span, cue) <= MAX_WORDS_TO_TIME,
  );
  const nearest = before.at(-1);

  if (before.some((cue) => cue.tag === 'wanting' && nearest && cue.end >= nearest.end)) {
    return false;
  }
  if (after?.start === span.end && PAST_OF_BEING.has(reading.words[span.end]?.text ?? '')) {
    return true;
  }
  if (nearest?.tag === 'pastVerb') {
    const isAskedFor = after && reading.words[after.start]?.text === 'please';
    const lasted = reading.words[span.start - 1]?.text === 'for';
    return !isAskedFor && (lasted || wordsBetween(nearest, span) <= MAX_WORDS_FROM_VERB);
  }
  // "Tone it down from last time" compares with another day, and asks of this one.
  if (after && COMPARES.has(reading.words[after.start - 1]?.text ?? '')) return false;
  if (nearest?.tag === 'otherTime') return before.length === 1 && after === undefined;
  return after?.tag === 'otherTime' && inSameBreath(reading, span, after) && !nearest;
}
