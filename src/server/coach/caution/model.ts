import type { Model } from './scores.ts';
import fitted from './weights.json' with { type: 'json' };

/** `npm run coach:fit` writes the file, with one weight for each concern in every row. */
export const MODEL: Model = {
  bias: fitted.bias,
  weights: new Map(Object.entries<number[]>(fitted.weights)),
};
