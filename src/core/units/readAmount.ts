import { type AmountParts, formatAmount } from './formatAmount.ts';
import { isWithin, type Range, readCount, type Reading, readNumber } from './readNumber.ts';
import { type Quantity, QUANTITY_RANGES, type Unit, UNITS } from './units.ts';

/**
 * What a form holds for a weight or a length: nothing, a stored amount that has not been touched,
 * or typed text. An untouched amount is saved as it was, whichever units it has been shown in.
 */
export type AmountDraft = null | number | AmountParts;

/** Rounded inwards, so that both ends of the range in the message are accepted. */
function rangeMessage(quantity: Quantity, unit: Unit): string {
  const { symbol, size, larger } = UNITS[unit];
  const { min, max } = QUANTITY_RANGES[quantity];
  const stepsPerUnit = larger ? 1 : 10;
  const lowest = Math.ceil((min / size) * stepsPerUnit) / stepsPerUnit;
  const highest = Math.floor((max / size) * stepsPerUnit) / stepsPerUnit;

  const span = larger
    ? `${formatAmount(lowest * size, unit)} to ${formatAmount(highest * size, unit)}`
    : `${lowest} to ${highest} ${symbol}`;
  return `Enter a ${quantity} from ${span}.`;
}

/** A pasted "104.6 kg" is fine in a field of kilograms. In any other it stays unreadable. */
function withoutSymbol(text: string, symbol: string): string {
  return text.trim().replace(new RegExp(`${symbol}s?$`, 'i'), '');
}

function readParts(
  { first, second }: AmountParts,
  unit: Unit,
  range: Range,
  outOfRange: string,
): Reading {
  const { symbol, name, larger } = UNITS[unit];
  if (!larger) return readNumber(withoutSymbol(first, symbol), range, outOfRange);

  const whole = readCount(withoutSymbol(first, larger.symbol), { ...range, min: 0 }, outOfRange);
  if (whole.problem !== undefined) return whole;

  const tooMany = `Enter the ${name} as a number below ${larger.holds}.`;
  const rest = readNumber(
    withoutSymbol(second, symbol) || '0',
    { min: 0, max: larger.holds },
    tooMany,
  );
  if (rest.problem !== undefined) return rest;
  if (rest.value === larger.holds) return { problem: tooMany };

  return { value: whole.value * larger.holds + rest.value };
}

/** Gives kilograms or centimetres, unrounded, or a message in the member's own unit. */
export function readAmount(draft: AmountDraft, quantity: Quantity, unit: Unit): Reading {
  if (typeof draft === 'number') return { value: draft };
  const outOfRange = rangeMessage(quantity, unit);
  if (draft === null) return { problem: outOfRange };

  const { size } = UNITS[unit];
  const range = QUANTITY_RANGES[quantity];
  const reading = readParts(
    draft,
    unit,
    { min: range.min / size, max: range.max / size },
    outOfRange,
  );
  if (reading.problem !== undefined) return reading;

  const value = reading.value * size;
  return isWithin(value, range) ? { value } : { problem: outOfRange };
}

export function isBlankAmount(draft: AmountDraft, unit: Unit): boolean {
  if (draft === null || typeof draft === 'number') return draft === null;
  const shown = UNITS[unit].larger ? draft.first + draft.second : draft.first;
  return shown.trim() === '';
}

/** True when one more digit would put the stones or feet out of range, so typing can move on. */
export function isFirstPartFull(first: string, quantity: Quantity, unit: Unit): boolean {
  const { size, larger } = UNITS[unit];
  return (
    larger !== undefined &&
    Number(`${first}0`) * larger.holds * size > QUANTITY_RANGES[quantity].max
  );
}
