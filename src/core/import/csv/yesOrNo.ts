import { isNoAmount } from './amounts.ts';
import { nameFor, NO, YES } from './vocabulary.ts';
import { wordsIn } from './words.ts';

const TICK = /^(1([.,]0+)?|[✓✔✅☑]\ufe0f?)$/;

/** Undefined for a cell that says something else, or nothing. */
export function answerIn(cell: string): 'yes' | 'no' | undefined {
  if (cell === '') return undefined;
  if (TICK.test(cell)) return 'yes';
  if (isNoAmount(cell)) return 'no';
  return /\d/.test(cell) ? undefined : nameFor(wordsIn(cell), { no: NO, yes: YES });
}
