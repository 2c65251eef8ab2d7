import { isBeside, marksOf, overlaps } from '#core/language/marks.ts';
import { standingOf } from '#core/safety/standing.ts';
import type { CoachMark, Message } from './message.ts';
import type { CoachTag } from './vocabulary/index.ts';

const VAGUE = 0.25;
const USUAL = 1;
const TELLING = 1.5;
const WARNING = 2;

/** "Something feels odd in my side" is too vague for anything but a question. */
const WEIGHTS: Partial<Record<CoachTag, number>> = {
  odd: VAGUE,
  diabetes: VAGUE,
  chest: TELLING,
  throat: TELLING,
  sight: TELLING,
  urine: TELLING,
  stool: TELLING,
  blood: TELLING,
  clammy: TELLING,
  excess: TELLING,
};

const AGGRAVATIONS: readonly CoachTag[] = [
  'lasting',
  'ongoing',
  'sudden',
  'strong',
  'complaint',
  'oneSide',
  'simile',
];
const AGGRAVATION_WEIGHT = 0.5;
const MAX_AGGRAVATIONS = 2;

function withoutOverlaps(marks: CoachMark[]): CoachMark[] {
  return marks.filter((mark, at) => !marks.slice(0, at).some((earlier) => overlaps(earlier, mark)));
}

/** Several worries together are a warning sign, even when they match no sign that has a name. */
export function addUpToWarning({ found }: Message, worries: readonly CoachMark[]): boolean {
  if (worries.length === 0) return false;

  const isReported = (mark: CoachMark) => standingOf(found, mark) === 'reported';
  const counted = withoutOverlaps(
    worries.filter((worry) => isReported(worry) && !isBeside(found, worry, 'mild')),
  );
  const aggravating = withoutOverlaps(marksOf(found, ...AGGRAVATIONS).filter(isReported));
  const aggravations = new Set(aggravating.map(({ tag }) => tag)).size;

  const weight = counted.reduce((sum, { tag }) => sum + (WEIGHTS[tag] ?? USUAL), 0);
  return weight + Math.min(aggravations, MAX_AGGRAVATIONS) * AGGRAVATION_WEIGHT >= WARNING;
}
