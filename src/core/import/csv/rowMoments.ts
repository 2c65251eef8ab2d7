import { isNoAmount } from './amounts.ts';
import { dayIn } from './dateOrder.ts';
import { isAboutInjections } from './headings.ts';
import type { Layout } from './layout.ts';
import { type DateOrder, momentIn, type WrittenMoment } from './moments.ts';
import { cellAt, type Row } from './rows.ts';
import { type Column, sampleOf, type Table } from './tables.ts';
import { INJECTION, WEIGHT } from './vocabulary.ts';
import { hasAny, isBlank } from './words.ts';

const ORDERS_IN_HEADINGS: [DateOrder, RegExp][] = [
  ['ymd', /yy\W?mm?\W?d/i],
  ['dmy', /\bdd?\W?mm?\W?yy/i],
  ['mdy', /\bmm?\W?dd?\W?yy/i],
];

/** A spreadsheet may have rewritten the dates under "Date (DD/MM/YYYY)", so they must agree. */
function statedOrder(heading: string, sample: readonly WrittenMoment[]): DateOrder | null {
  const [order] = ORDERS_IN_HEADINGS.find(([, pattern]) => pattern.test(heading)) ?? [];
  return order && sample.every(({ date }) => !date || dayIn(date, order)) ? order : null;
}

/** Spreadsheets and databases write midnight after a date that has no time. */
function isPaddedWithMidnight(sample: readonly WrittenMoment[]): boolean {
  const clocks = sample.flatMap(({ date, clock }) => (date && clock) ?? []);
  const isOneInstant = clocks.length === 1 && clocks[0]?.offsetMinutes !== null;
  return !isOneInstant && clocks.length > 0 && clocks.every(({ time }) => time === '00:00');
}

export interface DateReader {
  /** True where a date has a line to itself, with only times in the rows below it. */
  hasDateLines: boolean;
  /** Must see every row, in order. Gives null for a cell that is neither a date nor a time. */
  readDate: (row: Row) => WrittenMoment | null;
}

export function dateReader(table: Table, layout: Layout): DateReader {
  const sample = sampleOf(table, layout.date).flatMap((cell) => momentIn(cell) ?? []);
  const order = statedOrder(layout.date.text, sample);
  const isPadded = isPaddedWithMidnight(sample);
  let dateAbove: WrittenMoment['date'] = null;

  function read(row: Row): WrittenMoment | null {
    const cell = cellAt(row, layout.date);
    if (isBlank(cell)) {
      const hasTime = layout.times.some((column) => !isBlank(cellAt(row, column)));
      return { date: cell === '' && hasTime ? dateAbove : null, clock: null };
    }

    const moment = momentIn(cell);
    if (!moment?.date) return moment && { ...moment, date: dateAbove };
    return {
      date: { ...moment.date, order: moment.date.order ?? order },
      clock: isPadded && moment.clock?.time === '00:00' ? null : moment.clock,
    };
  }

  return {
    hasDateLines: sample.some(({ date }) => !date),
    readDate(row) {
      const moment = read(row);
      // A row that only lacks its date must not borrow one, so only a line of its own passes it on.
      const isDateLine = row.cells.filter(Boolean).length === 1;
      if (isDateLine || moment?.date !== dateAbove) {
        dateAbove = isDateLine ? (moment?.date ?? null) : null;
      }
      return moment;
    },
  };
}

/** In a row with an injection and a weight, a lone "Time" may be the injection's alone. */
export function timeColumns(
  table: Table,
  { times, date, type, weights }: Layout,
): Record<'injection' | 'amount', Column | undefined> {
  const ofInjections = times.find(({ words }) => hasAny(words, INJECTION));
  const ofWeights = times.find(({ words }) => hasAny(words, WEIGHT));
  const plain = times.find((column) => column !== ofInjections && column !== ofWeights);

  const marks = type ? [] : table.columns.filter(({ role }) => isAboutInjections(role));
  const fills = (row: Row, columns: Column[]) =>
    columns.some((column) => !isNoAmount(cellAt(row, column)));
  const isShared = () => {
    const weighIns = table.rows.filter((row) => !fills(row, marks) && fills(row, weights));
    if (weighIns.length === 0) return plain?.index === date.index + 1;
    return weighIns.some((row) => !isBlank(cellAt(row, plain)));
  };

  const isForAmounts = marks.length === 0 || ofInjections !== undefined || isShared();
  return {
    injection: ofInjections ?? plain,
    amount: ofWeights ?? (isForAmounts ? plain : undefined),
  };
}
