import { ENDINGS, SHORTHAND } from './shorthand.ts';
import { wordSet } from './wordSet.ts';

export interface Word {
  /** In lower case, with shorthand written out. */
  text: string;
  sentence: number;
  /** Counted over the whole text. Punctuation and words such as "but" start a new one. */
  clause: number;
  /** True after punctuation, which no phrase reaches across. */
  afterPause: boolean;
  /** True if it was misspelt, so that `text` is only a guess. */
  isGuess: boolean;
  /** Where it stands in the text as typed. */
  from: number;
  to: number;
}

const NUMBER = /\d+(?:[.,:/]\d+)*/;
const WITH_OR_WITHOUT = /\bw\/(?:out\b|o\b)?/;
const LETTER_AND_DIGITS = /\b[a-z]\d+(?:c\b)?/;
const LATIN_WORD = /[a-z\u00c0-\u024f]+(?:['’‘`´][a-z]+)*/;
const OTHER_SCRIPT = /[\u0370-\u1fff\u3040-\ud7af]+/;
const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff]/;
const SYMBOL = /[&+@%½¼¾❤]/;
const PUNCTUATION = /\s-+|-+\s|[.!?;…\n,:()–—]/;
const TOKEN = new RegExp(
  [NUMBER, WITH_OR_WITHOUT, LETTER_AND_DIGITS, LATIN_WORD, OTHER_SCRIPT, EMOJI, SYMBOL, PUNCTUATION]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);

const SENTENCE_END = /^[.!?;…\n]/;
const PAUSE = /^[\s\-,:()–—]/;
const ROUGH_NUMBER = /(five|ten|teen|ty)ish$/;
const FUSED_NUMBER = /^(twenty|thirty|forty|fifty)(five)$/;
const APOSTROPHE = /['’‘`´]/;

const CLAUSE_OPENERS = wordSet('but however although except because whereas otherwise anyway so');
/** After a linking verb or before an amount, "so" means "very". */
const LINKING_VERBS = wordSet('am is are was were been feel feels feeling felt not got getting');
const AMOUNTS = wordSet('many much few little far long hard easy bad');
const ALWAYS_OWNED = wordSet(
  'knee knees hip neck wrist ankle chest heart head mouth stomach throat',
);
const AFTER_ME = wordSet('and too again neither either to a the i you please');
const STARTS_WITH_CONSONANT = /^(?!hour|honest|mri|rdl|nhs|nsv|x)[b-df-hj-np-tv-z]/;
const HELPING_VERBS = wordSet('do does did am is are was were have has had will would should must');

function writeOut(token: string): readonly string[] {
  const parts = token.toLowerCase().split(APOSTROPHE);
  const [stem = '', ending = ''] = parts;
  const joined = parts.join('');

  const meaning = SHORTHAND.get(joined);
  if (meaning) return meaning;
  if (EMOJI.test(token)) return [];
  if (ROUGH_NUMBER.test(joined)) return [joined.replace(/ish$/, ''), 'ish'];

  const fused = FUSED_NUMBER.exec(joined);
  if (fused) return fused.slice(1);

  const rest = ENDINGS.get(ending);
  return rest ? [...(SHORTHAND.get(stem) ?? [stem]), ...rest] : [joined];
}

/** "Do not" and "don't" both become "not"; "can not" and "can't" both become "cannot". */
function contract(previous: string, text: string): string | null {
  if (text !== 'not') return null;
  if (previous === 'can' || previous === 'could') return 'cannot';
  return HELPING_VERBS.has(previous) ? 'not' : null;
}

/** Many people type "me back an me neck". */
function asMeantBefore(next: string, { text, afterPause }: Word, earlier?: Word): string {
  if (text === 'an' && STARTS_WITH_CONSONANT.test(next)) return 'and';
  if (text !== 'me') return text;

  const isSubject = (afterPause || earlier?.text === 'and') && !AFTER_ME.has(next);
  return isSubject || ALWAYS_OWNED.has(next) ? 'my' : text;
}

function numberClauses(words: Word[]): Word[] {
  let clause = 0;
  words.forEach((word, at) => {
    const meansVery =
      word.text === 'so' &&
      (LINKING_VERBS.has(words[at - 1]?.text ?? '') || AMOUNTS.has(words[at + 1]?.text ?? ''));

    if (word.afterPause || (CLAUSE_OPENERS.has(word.text) && !meansVery)) clause += 1;
    word.clause = clause;
  });
  return words;
}

export function splitWords(typed: string): Word[] {
  const words: Word[] = [];
  let sentence = 0;
  let afterPause = true;

  for (const { 0: token, index: from } of typed.matchAll(TOKEN)) {
    const endsSentence = SENTENCE_END.test(token);
    if (endsSentence || PAUSE.test(token)) {
      if (endsSentence && words.at(-1)?.sentence === sentence) sentence += 1;
      afterPause = true;
      continue;
    }

    const to = from + token.length;
    for (const text of writeOut(token)) {
      const previous = afterPause ? undefined : words.at(-1);
      const contracted = previous && contract(previous.text, text);
      if (previous && contracted) {
        Object.assign(previous, { text: contracted, to });
        continue;
      }

      if (previous) previous.text = asMeantBefore(text, previous, words.at(-2));
      words.push({ text, sentence, clause: 0, afterPause, isGuess: false, from, to });
      afterPause = false;
    }
  }
  return numberClauses(words);
}

export function isNumber(text: string): boolean {
  const first = text.charAt(0);
  return first >= '0' && first <= '9';
}

/** Reads a decimal comma too. "10,000" has a thousands separator. */
export function numberIn(text: string): number {
  return Number.parseFloat(text.replace(/,(?=\d{3}\b)/g, '').replace(',', '.'));
}
