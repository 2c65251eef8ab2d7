import { type ClockTime, DAY_MS, instantAt, SECOND_MS } from '#core/time/day.ts';
import { MONTHS } from './vocabulary.ts';
import { folded, wordsIn } from './words.ts';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface WrittenDate {
  text: string;
  numbers: [number, number, number];
  /** Null where the text alone does not say. */
  order: DateOrder | null;
}

export interface WrittenTime {
  time: ClockTime;
  /** From UTC. Null for a time on the member's own clock. */
  offsetMinutes: number | null;
}

/** What one cell holds: a date, a time or both. */
export interface WrittenMoment {
  date: WrittenDate | null;
  clock: WrittenTime | null;
}

const MAX_MOMENT_LENGTH = 100;
/** Spreadsheets count days from 30 December 1899. These are the years 1970 and 2100. */
const SERIAL_DAYS = { min: 25_569, max: 73_051 };
/** Seconds since 1970, in the years 1990 and 2100. */
const EPOCH_SECONDS = { min: 631_152_000, max: 4_102_444_800 };
const TICKS_PER_SECOND = [1, 1e3, 1e6, 1e9];
/** The date that a spreadsheet puts before a time that has none. */
const DAY_ZERO = /\b(1899|1900|1904|1970)\b/;

const NUMBER = /^\d+([.,]\d+)?$/;
const GROUPED_NUMBER = /^\d{1,3}([,. ]\d{3}){3,}$/;
const GROUPED_SERIAL = /^(\d\d)[,.\s](?=\d{3}([.,]\d+)?$)/;
const COMPACT = /^((?:19|20)\d\d)([01]\d)([0-3]\d)(?:[t _]?(\d\d)(\d\d)(?:\d\d)?(z|[+-]\d+)?)?$/;
const HALF_DAY = String.raw`\s*([ap])\.?\s?m\b\.?`;
const OFFSET = String.raw`\s*(z\b|utc|gmt)?\s*(?:([+-])(\d\d?):?(\d\d)?(?![\d/.-]))?`;
const CLOCK = new RegExp(
  String.raw`(?:^|\D)(\d\d?):(\d\d?)(?::\d\d?(?:[.,]\d+)?)?(?:${HALF_DAY})?${OFFSET}`,
);
/** "7h30", "7.30" and "7 pm", at the end of a cell. */
const OTHER_CLOCK = new RegExp(String.raw`(^|\s)(\d\d?)(?:\.|\s?h\s?)(\d\d)(?=(?:${HALF_DAY})?$)`);
const WHOLE_HOUR = new RegExp(String.raw`(^|\s)(\d\d?)(?=${HALF_DAY}$)`);
const LEADING_AM = /(?:上午|午前|오전|\bAM)\s*(\d+:[\d:]+)/;
const LEADING_PM = /(?:下午|晚上|午後|오후|\bPM)\s*(\d+:[\d:]+)/;
const DOTTED_SECONDS = /(\d{4}.*\s)(\d\d?)\.(\d\d)\.\d\d$/;

function momentAt(epochMs: number, text: string, offsetMinutes: number | null): WrittenMoment {
  const at = new Date(epochMs);
  const numbers: WrittenDate['numbers'] = [
    at.getUTCFullYear(),
    at.getUTCMonth() + 1,
    at.getUTCDate(),
  ];
  return {
    date: { text, numbers, order: 'ymd' },
    clock: { time: instantAt(epochMs).slice(11, 16), offsetMinutes },
  };
}

/** A fraction of a day is rounded when saved, so 07:10 can come back as 07:09:56. */
function millisecondsIn(days: number): number {
  const roundingMs = (String(days).split('.')[1] ?? '').length > 4 ? SECOND_MS : 10 * SECOND_MS;
  return Math.round((days * DAY_MS) / roundingMs) * roundingMs;
}

function countedMoment(count: number, text: string): WrittenMoment | null {
  if (count > 0 && count < 1) return { ...momentAt(millisecondsIn(count), text, null), date: null };

  if (count >= SERIAL_DAYS.min && count < SERIAL_DAYS.max) {
    const moment = momentAt(millisecondsIn(count) - SERIAL_DAYS.min * DAY_MS, text, null);
    return Number.isInteger(count) ? { ...moment, clock: null } : moment;
  }

  const seconds = TICKS_PER_SECOND.map((ticks) => count / ticks).find(
    (value) => value >= EPOCH_SECONDS.min && value < EPOCH_SECONDS.max,
  );
  return seconds === undefined ? null : momentAt(seconds * SECOND_MS, text, 0);
}

function clockOf(match: RegExpExecArray): WrittenTime | null {
  const [, hours, minutes = '', half, utc, sign, offsetHours, offsetRest = '0'] = match;
  const written = Number(hours);
  if (written > 23 || Number(minutes) > 59 || (half === 'a' && written > 12)) return null;

  const hour = half ? (written % 12) + (half === 'p' ? 12 : 0) : written;
  const time = `${String(hour).padStart(2, '0')}:${minutes.padStart(2, '0')}`;
  if (!sign) return { time, offsetMinutes: utc ? 0 : null };

  const offset = Number(offsetHours) * 60 + Number(offsetRest);
  return { time, offsetMinutes: sign === '-' ? -offset : offset };
}

/** Every start of a month's name, from three letters up, that fits no other month. */
const MONTH_BY_NAME = new Map<string, number | null>();
MONTHS.forEach((names, index) => {
  for (const name of names) {
    for (let length = 3; length <= name.length; length++) {
      const known = MONTH_BY_NAME.get(name.slice(0, length));
      const isShared = known !== undefined && known !== index + 1;
      MONTH_BY_NAME.set(name.slice(0, length), isShared ? null : index + 1);
    }
  }
});

function dateOf(rest: string, text: string): WrittenDate | null {
  const [first, second, third, extra] = (rest.match(/\d+/g) ?? []).map(Number);
  if (first === undefined || second === undefined || extra !== undefined) return null;
  const isYearFirst = first > 31;
  if (third !== undefined) {
    return { text, numbers: [first, second, third], order: isYearFirst ? 'ymd' : null };
  }

  // The last, because a weekday comes first and "mar" is also Tuesday in Spanish and French.
  const month = wordsIn(rest)
    .map((word) => MONTH_BY_NAME.get(word))
    .findLast(Boolean);
  if (!month) return null;
  const [year, day] = isYearFirst ? [first, second] : [second, first];
  return { text, numbers: [year, month, day], order: 'ymd' };
}

function withPlainClock(text: string): string {
  const [isCompact, year, month, day, hour, minute, offset = ''] = COMPACT.exec(text) ?? [];
  if (isCompact) return [year, month, day, hour && [hour, minute].join(':'), offset].join(' ');
  if (text.includes(':')) return text;
  return text
    .replace(DOTTED_SECONDS, '$1$2:$3')
    .replace(OTHER_CLOCK, '$1$2:$3')
    .replace(WHOLE_HOUR, '$1$2:00');
}

/** Gives null for text that is neither a date nor a time. */
export function momentIn(cell: string): WrittenMoment | null {
  if (cell.length > MAX_MOMENT_LENGTH) return null;
  if (GROUPED_NUMBER.test(cell)) return countedMoment(Number(cell.replace(/\D/g, '')), cell);
  const number = cell.replace(GROUPED_SERIAL, '$1');
  if (NUMBER.test(number) && !COMPACT.test(cell) && !cell.startsWith('00')) {
    const counted = countedMoment(Number(number.replace(',', '.')), cell);
    if (counted) return counted;
  }

  const suffixed = cell.replace(LEADING_AM, ' $1 am').replace(LEADING_PM, ' $1 pm');
  const text = withPlainClock(folded(suffixed).replace('−', '-'));
  const match = CLOCK.exec(text);
  const clock = match && clockOf(match);
  if (match && !clock) return null;

  const rest = match ? text.replace(match[0], ' ') : text;
  if (clock && (!/\d/.test(rest) || DAY_ZERO.test(rest))) return { date: null, clock };
  const date = dateOf(rest, cell);
  return date && { date, clock };
}

/** In a column of times, "0730" and "07.30.15" are times too. */
export function clockIn(cell: string): WrittenTime | null {
  const plain = cell
    .replace(/^(\d\d?)(\d\d)$/, '$1:$2')
    .replace(/^(\d\d?)\.(\d\d)\.\d\d$/, '$1:$2');
  return momentIn(plain)?.clock ?? null;
}
