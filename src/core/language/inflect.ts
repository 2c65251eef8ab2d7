const ENDS_IN_CONSONANT_Y = /[^aeiou]y$/;
const ENDS_IN_HISS = /(s|x|z|ch|sh|o)$/;
/** "Hop" doubles its last letter, which keeps it apart from "hope". */
const SHORT_CLOSED_SYLLABLE = /^(s?qu|[^aeiou]*)[aeiou][^aeiouwxy]$/;

/** A word with its regular endings: faint, faints, fainted, fainting. */
export function inflect(word: string): string[] {
  if (word === 'feel') return ['feel', 'feels', 'felt', 'feeling'];

  const stem = word.slice(0, -1);
  if (word.endsWith('ee')) return [word, `${word}s`, `${word}d`, `${word}ing`];
  if (word.endsWith('e')) return [word, `${word}s`, `${word}d`, `${stem}ing`];
  if (ENDS_IN_CONSONANT_Y.test(word)) return [word, `${stem}ies`, `${stem}ied`, `${word}ing`];

  const plural = ENDS_IN_HISS.test(word) ? `${word}es` : `${word}s`;
  const root = SHORT_CLOSED_SYLLABLE.test(word) ? word + word.slice(-1) : word;
  return [word, plural, `${root}ed`, `${root}ing`];
}
