import type { TextVariant } from '#app/ui/tokens.ts';

/** How much room the words have: less on a short phone or with large text, and least with both. */
export type Fit = 'roomy' | 'compact' | 'tight';

export const READOUT_TYPE: Record<Fit, Record<'title' | 'count' | 'hint', TextVariant>> = {
  roomy: { title: 'title', count: 'timer', hint: 'body' },
  compact: { title: 'heading', count: 'timer', hint: 'body' },
  tight: { title: 'cardTitle', count: 'figure', hint: 'caption' },
};

export function fitOf({ isShort, isStacked }: { isShort: boolean; isStacked: boolean }): Fit {
  if (isShort && isStacked) return 'tight';
  return isShort || isStacked ? 'compact' : 'roomy';
}
