import { isWithin } from '#core/language/denial.ts';
import type { Span } from '#core/language/marks.ts';
import { sumOf } from '#core/lists.ts';
import type { CoachReading } from '../understanding/message.ts';
import { cuesOf, passagesOf, type Passage } from './cues.ts';

/** Whether a message is anything but harmless, tells of a warning sign, or is a medical question. */
export const CONCERNS = ['worry', 'sign', 'medical'] as const;
export type Concern = (typeof CONCERNS)[number];

/** A logistic regression for each concern, in their order. A cue that is not listed weighs nothing. */
export interface Model {
  bias: readonly number[];
  weights: ReadonlyMap<string, readonly number[]>;
}

/** The log-odds of each concern: 0 is an even chance, and -1 about one in four. */
type Scores = Record<Concern, number>;

/** A long message has many parts, and one of them is bound to look worrying by chance. */
const PART_HANDICAP = 0.5;

export function scoresOf(
  reading: CoachReading,
  { bias, weights }: Model,
  leftOut: readonly Span[] = [],
): Scores {
  const rowsByWord = cuesOf(reading).map((cues, at) =>
    isWithin(leftOut, at) ? [] : cues.map((cue) => weights.get(cue)),
  );
  const { whole, parts } = passagesOf(reading);

  function scoreOf(concern: Concern): number {
    const column = CONCERNS.indexOf(concern);
    const ofWords = rowsByWord.map((rows) => sumOf(rows, (row) => row?.[column] ?? 0));
    const weightOf = ({ start, end, scale }: Passage) =>
      scale * sumOf(ofWords.slice(start, end), (weight) => weight);

    const ofParts = parts.map((part) => weightOf(part) - PART_HANDICAP);
    return (bias[column] ?? 0) + Math.max(weightOf(whole), ...ofParts);
  }

  return { worry: scoreOf('worry'), sign: scoreOf('sign'), medical: scoreOf('medical') };
}
