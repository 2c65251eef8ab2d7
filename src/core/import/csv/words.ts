const ACCENTS = /[\u0300-\u036f]/g;
/** Latin, Greek, Cyrillic, Korean, Japanese and Chinese letters, and the percent sign. */
const WORD = /[a-z\u00df-\u052f\u1100-\u11ff\u3040-\u9fff]+|%/g;
const BLANK = /^([-–—_.?\s]*|#?n\/?a|nan|null|nil|none|undefined)$/i;

export type Words = ReadonlySet<string>;

export function folded(text: string): string {
  return text.normalize('NFKD').replace(ACCENTS, '').toLowerCase();
}

/** "bodyWeight_KG" and "Body weight (kg)" have the same words. */
export function wordsIn(text: string): string[] {
  const spaced = text.replace(/([a-z]{2})([A-Z])/g, '$1 $2').replace(/^HK(?=[A-Z])/, '');
  return folded(spaced).match(WORD) ?? [];
}

export function wordsFrom(list: string): Words {
  return new Set(wordsIn(list));
}

export function hasAny(words: readonly string[], wanted: Words): boolean {
  return words.some((word) => wanted.has(word));
}

/** True for an empty cell, and for what apps write in place of one. */
export function isBlank(cell: string): boolean {
  return BLANK.test(cell);
}

/** A column repeats a few texts thousands of times, so each is read once. */
export function remembering<T>(read: (text: string) => T): (text: string) => T {
  const known = new Map<string, { answer: T }>();
  return (text) => {
    const found = known.get(text) ?? { answer: read(text) };
    known.set(text, found);
    return found.answer;
  };
}
