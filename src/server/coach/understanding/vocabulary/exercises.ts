import { CATALOG } from '#core/catalog/catalog.ts';
import { splitWords } from '#core/language/words.ts';

const POSITION_WORDS = ['seated', 'standing', 'supported', 'lying'];

/** People say "heel drags" for the seated heel drag. */
function phrasesFor(name: string): string {
  const words = splitWords(name).map(({ text }) => text);
  const [first = '', ...rest] = words;
  const forms = POSITION_WORDS.includes(first) && rest.length > 1 ? [words, rest] : [words];
  return forms.map((form) => `${form.join(' +')}~`).join(',');
}

export const EXERCISE_WORDS = {
  exercise: Object.fromEntries(CATALOG.map(({ id, name }) => [id, phrasesFor(name)])),
};
