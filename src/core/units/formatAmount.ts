import { type Unit, UNITS } from './units.ts';

const TYPED_DECIMALS = 3;
const CONVERTED_DECIMALS = 1;
/** Far above the error of a conversion there and back, and far below anything typed. */
const FLOAT_ERROR = 1e-9;

/** An amount's numbers as text. `second` is the pounds of stones and pounds, and otherwise empty. */
export interface AmountParts {
  first: string;
  second: string;
}

function rounded(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

/**
 * Stored kilograms or centimetres as a number of `unit`, and as pounds for stones. An amount that
 * was typed in that unit comes back digit for digit; a converted one gets one decimal.
 */
export function amountIn(stored: number, unit: Unit): number {
  const exact = stored / UNITS[unit].size;
  const typed = rounded(exact, TYPED_DECIMALS);
  return Math.abs(typed - exact) < FLOAT_ERROR ? typed : rounded(exact, CONVERTED_DECIMALS);
}

export function amountParts(stored: number, unit: Unit): AmountParts {
  const { larger } = UNITS[unit];
  // Rounding before dividing lets 13.97 lb carry into the next stone.
  const amount = amountIn(stored, unit);
  if (!larger) return { first: String(amount), second: '' };
  return {
    first: String(Math.floor(amount / larger.holds)),
    second: String(rounded(amount % larger.holds, TYPED_DECIMALS)),
  };
}

/** "104.6 kg", "19 st 9 lb", "41.5 in" */
export function formatAmount(stored: number, unit: Unit): string {
  const { symbol, larger } = UNITS[unit];
  const { first, second } = amountParts(stored, unit);
  return larger ? `${first} ${larger.symbol} ${second} ${symbol}` : `${first} ${symbol}`;
}

/** The size of a difference, to one decimal: "0.4 kg", "3 lb", "1 st 2 lb". Null if that is zero. */
export function formatDifference(stored: number, unit: Unit): string | null {
  const { symbol, size, larger } = UNITS[unit];
  const amount = rounded(Math.abs(stored) / size, CONVERTED_DECIMALS);
  if (amount === 0) return null;
  return larger && amount >= larger.holds
    ? formatAmount(amount * size, unit)
    : `${amount} ${symbol}`;
}

/** "Down 2.1 kg", "Up 3 lb" or "No change" */
export function formatChange(stored: number, unit: Unit): string {
  const size = formatDifference(stored, unit);
  if (size === null) return 'No change';
  return `${stored > 0 ? 'Up' : 'Down'} ${size}`;
}

/** A short label for a number from `amountIn`, for a chart's axis: "104", "19 st 9". */
export function formatAxisAmount(amount: number, unit: Unit): string {
  const { size, larger } = UNITS[unit];
  const { first, second } = amountParts(amount * size, unit);
  return larger ? `${first} ${larger.symbol} ${second}` : first;
}
