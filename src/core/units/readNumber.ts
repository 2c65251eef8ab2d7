import { distinct } from '#core/lists.ts';

export interface Range {
  min: number;
  max: number;
}

/** A number, or the sentence to show beside the field. */
export type Reading = { value: number; problem?: never } | { value?: never; problem: string };

const SPELLINGS = [
  { pattern: /^(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d*)?$/, grouping: /[, ']/g },
  { pattern: /^(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d*)?$/, grouping: /[. ']/g },
];

/** Arabic and Persian keypads have digits of their own. Both runs start at a multiple of 16. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

function tidied(text: string): string {
  return text
    .normalize('NFKC')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u066c\u2019]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
}

/** Every number that the text could mean, in any locale: one for "104,6" and two for "1,046". */
export function meaningsOf(text: string): number[] {
  const typed = tidied(text);
  if (!/\d/.test(typed)) return [];

  const meanings = SPELLINGS.filter(({ pattern }) => pattern.test(typed)).map(({ grouping }) =>
    Number(typed.replace(grouping, '').replace(',', '.')),
  );
  return distinct(meanings);
}

export function isWithin(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** The range settles what a separator means. Where it cannot, the member is asked. */
export function readNumber(text: string, range: Range, outOfRange: string): Reading {
  const [value, other] = meaningsOf(text).filter((meaning) => isWithin(meaning, range));
  if (value === undefined) return { problem: outOfRange };
  if (other === undefined) return { value };

  const whole = Math.max(value, other);
  const decimal = Math.min(value, other);
  return { problem: `That could be ${whole} or ${decimal}. Type ${whole}, or use fewer decimals.` };
}

const WHOLE_NUMBER = /^(\d+|\d{1,3}([., ']\d{3})+)$/;

/** A count has no decimals, so "6.000" is six thousand, and "6.00" is a slip rather than six. */
export function readCount(text: string, range: Range, outOfRange: string): Reading {
  const value = WHOLE_NUMBER.test(tidied(text)) ? Math.max(...meaningsOf(text)) : NaN;
  return Number.isInteger(value) && isWithin(value, range) ? { value } : { problem: outOfRange };
}
