import type { Exercise } from '#core/catalog/exercise.ts';
import type { Preferences } from '#core/plan/preferences.ts';

/** A move is hidden by its own id, or by a tag, as after "I never want planks". */
export function namesHiding({ id, tags }: Exercise, { hiddenMoves }: Preferences): string[] {
  return hiddenMoves.filter((name) => name === id || tags.includes(name));
}
