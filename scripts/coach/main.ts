// Fits the word weights of the coach's second opinion to the labelled cases.
import { writeFileSync } from 'node:fs';
import { format } from 'prettier';
import { CONCERNS } from '#server/coach/caution/scores.ts';
import { fit, readCorpus } from './fit.ts';

const WEIGHTS_FILE = new URL('../../src/server/coach/caution/weights.json', import.meta.url);

const { bias, weights } = fit(readCorpus());
const json = JSON.stringify({ columns: CONCERNS, bias, weights: Object.fromEntries(weights) });

writeFileSync(WEIGHTS_FILE, await format(json, { parser: 'json' }));
console.log(`Wrote the weights of ${weights.size} cues.`);
