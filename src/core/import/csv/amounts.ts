import { isWithin, meaningsOf } from '#core/units/readNumber.ts';
import { CM_PER_INCH, KG_PER_LB, LB_PER_STONE, QUANTITY_RANGES } from '#core/units/units.ts';
import { UNIT_WORDS } from './vocabulary.ts';
import { hasAny, isBlank, wordsIn } from './words.ts';

export type FileUnit = keyof typeof UNIT_WORDS;
export type Measured = 'weight' | 'measurement';

/** Stones come first, so that "st lb" means stones and pounds. */
const UNITS_OF: Record<Measured, FileUnit[]> = {
  weight: ['st', 'kg', 'lb', 'g'],
  measurement: ['cm', 'mm', 'm', 'in'],
};

/** Stones are counted in pounds, so that they convert exactly as typed ones do. */
const SIZES: Record<FileUnit, number> = {
  kg: 1,
  lb: KG_PER_LB,
  st: KG_PER_LB,
  g: 0.001,
  cm: 1,
  mm: 0.1,
  m: 100,
  in: CM_PER_INCH,
};

export interface Amount {
  /** Each number that the text could mean: "95.400" has two. */
  meanings: number[];
  unit: FileUnit | undefined;
}

const MAX_AMOUNT_LENGTH = 40;
const PLAIN_NUMBER = /^\d+([.,]\d{1,2})?$/;
const SCIENTIFIC = /^\d([.,]\d+)?e[+-]?\d+$/i;
const ZERO = /^0+([.,]0+)?\s*[a-z]*$/i;
const NAMED_STONES = /^(\d+)\s*(?:st|stones?)[\s.,]*([\d.,]+)\s*(?:lbs?|pounds?)?\.?$/i;
const BARE_STONES = /^(\d+)\s*[\s:'/-]\s*([\d.,]+)$/;
const NUMBER_AMONG_WORDS = /^([^\d<>(−-]*?)(\d[\d.,'’\s]*)(\D*)$/;

/** A heading that offers a choice, as "kg/lb" does, names no unit. */
export function unitIn(words: readonly string[], measured: Measured): FileUnit | undefined {
  // Anywhere but last, "in" is the preposition.
  const named = words.filter((word, index) => word !== 'in' || index === words.length - 1);
  const [unit, other] = UNITS_OF[measured].filter((name) => hasAny(named, UNIT_WORDS[name]));
  return other === undefined || (unit === 'st' && other === 'lb') ? unit : undefined;
}

/** Scales write zero for what they did not measure. */
export function isNoAmount(cell: string): boolean {
  return isBlank(cell) || ZERO.test(cell);
}

/** "40 1/2" and "40½" are 40.5. */
function withDecimalFractions(text: string): string {
  return text
    .replace(
      /(\d*) *([¼-¾⅐-⅞])/,
      (_, whole: string, fraction: string) => `${whole || 0} ${fraction.normalize('NFKD')}`,
    )
    .replace(/(\d+) +(\d)[/⁄]([1-9])(?!\d)/, (_, whole: string, above: string, below: string) =>
      (Number(whole) + Number(above) / Number(below)).toFixed(4),
    );
}

function stonesAndPounds(stones: string, pounds: string): Amount | null {
  const rest = meaningsOf(pounds).find((meaning) => meaning < LB_PER_STONE);
  if (rest === undefined) return null;
  return { meanings: [Number(stones) + rest / LB_PER_STONE], unit: 'st' };
}

/** A unit in the cell outranks `unit`, which is what the rest of the file says. */
export function amountOf(cell: string, measured: Measured, unit?: FileUnit): Amount | null {
  if (PLAIN_NUMBER.test(cell) || SCIENTIFIC.test(cell)) {
    return { meanings: [Number(cell.replace(',', '.'))], unit };
  }

  if (cell.length > MAX_AMOUNT_LENGTH) return null;

  const text = withDecimalFractions(cell);
  const [, stones, pounds] =
    NAMED_STONES.exec(text) ?? (unit === 'st' ? BARE_STONES.exec(text) : null) ?? [];
  if (stones && pounds) return measured === 'weight' ? stonesAndPounds(stones, pounds) : null;

  const [, before = '', digits = '', after = ''] = NUMBER_AMONG_WORDS.exec(text) ?? [];
  const words = wordsIn(`${before} ${after.replace(/["”″]/, 'in')}`);
  const ownUnit = unitIn(words, measured);
  const meanings = meaningsOf(digits);
  if (meanings.length === 0 || (words.length > 0 && !ownUnit)) return null;
  return { meanings, unit: ownUnit ?? unit };
}

/** Kilograms or centimetres. The range settles what a separator means. */
export function storedAmount(
  { meanings }: Amount,
  measured: Measured,
  unit: FileUnit,
): number | undefined {
  return meanings
    .map((meaning) => (unit === 'st' ? Number((meaning * LB_PER_STONE).toFixed(6)) : meaning))
    .map((count) => count * SIZES[unit])
    .find((stored) => isWithin(stored, QUANTITY_RANGES[measured]));
}
