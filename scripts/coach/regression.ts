import { sumOf } from '#core/lists.ts';

/** Its cues are places in the list of weights. */
interface Features {
  cues: number[];
  scale: number;
}

interface Example {
  whole: Features;
  parts: Features[];
  isPositive: boolean;
}

const EPOCHS = 12;
const LEARNING_RATE = 0.25;
const BIAS_LEARNING_RATE = 0.01;
const INITIAL_SQUARED_SLOPE = 0.1;
const SHRINKAGE = 0.03;
/** Each step sees only this share of the cues, so the plain words beside a telling one learn too. */
const SHARE_KEPT = 0.5;
/** Last come passes with every cue, over the cases that are still too near the wrong side. */
const FINISHING_PASSES = 12;
const MARGINS = { positive: 0.5, negative: -2.1 } as const;
/** Forcing the vaguest signs over their margin would make everyday words alarming. */
const NUDGE = 0.15;
/** The last few only lower weights, so that no harmless case ends up on the wrong side. */
const SETTLING_PASSES = 3;

const chanceOf = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

/** Park and Miller's generator, so that the same cases always give the same weights. */
function seededRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  const multiplier = 48_271;
  let state = 1;
  return () => {
    state = (state * multiplier) % modulus;
    return state / modulus;
  };
}

/**
 * Logistic regression by AdaGrad. A label does not say which statement earned it, so each example
 * teaches through the whole message and through whichever part outscores that.
 */
export function regress(
  examples: readonly Example[],
  cueCount: number,
): { bias: number; weights: Float64Array } {
  const random = seededRandom();
  const weights = new Float64Array(cueCount);
  const squaredSlopes = new Float64Array(cueCount).fill(INITIAL_SQUARED_SLOPE);
  let bias = 0;

  function scoreOf({ cues, scale }: Features): number {
    let sum = 0;
    for (const cue of cues) sum += weights[cue] ?? 0;
    return bias + sum * scale;
  }

  /** Cues that have seldom been corrected move most. */
  const rateOf = (cue: number) => LEARNING_RATE / Math.sqrt(squaredSlopes[cue] ?? 1);

  function learnFrom(features: Features, isPositive: boolean): void {
    const cues = features.cues.filter(() => random() < SHARE_KEPT);
    const scale = features.scale / SHARE_KEPT;
    const error = chanceOf(scoreOf({ cues, scale })) - Number(isPositive);

    bias -= BIAS_LEARNING_RATE * error;
    for (const cue of cues) {
      const weight = weights[cue] ?? 0;
      const slope = error * scale + SHRINKAGE * weight;
      squaredSlopes[cue] = (squaredSlopes[cue] ?? 0) + slope * slope;
      weights[cue] = weight - rateOf(cue) * slope;
    }
  }

  function shift({ cues, scale }: Features, change: number): void {
    const step = change / (scale * sumOf(cues, rateOf));
    for (const cue of cues) weights[cue] = (weights[cue] ?? 0) + rateOf(cue) * step;
  }

  function highestOf({ whole, parts }: Example): Features {
    if (parts.length === 0) return whole;

    const scores = parts.map(scoreOf);
    return parts[scores.indexOf(Math.max(scoreOf(whole), ...scores))] ?? whole;
  }

  const shuffled = examples
    .map((example) => ({ ...example, place: random() }))
    .sort((one, other) => one.place - other.place);

  for (let epoch = 0; epoch < EPOCHS; epoch += 1) {
    for (const example of shuffled) {
      const { whole, isPositive } = example;
      // Until the weights have seen every message once, the highest part is a matter of chance.
      const highest = epoch === 0 ? whole : highestOf(example);
      if (highest !== whole) learnFrom(highest, isPositive);
      learnFrom(whole, isPositive);
    }
  }

  for (let passesLeft = FINISHING_PASSES; passesLeft > 0; passesLeft -= 1) {
    for (const example of shuffled) {
      const highest = highestOf(example);
      const score = scoreOf(highest);

      if (!example.isPositive) {
        if (score > MARGINS.negative) shift(highest, MARGINS.negative - score);
      } else if (score < MARGINS.positive && passesLeft > SETTLING_PASSES) {
        shift(highest, NUDGE);
      }
    }
  }
  return { bias, weights };
}
