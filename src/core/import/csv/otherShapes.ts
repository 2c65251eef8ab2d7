// Each of these gives a file that has no usable header one, or gives null if it is not of that shape.
import { MAX_CSV_COLUMNS } from '../problems.ts';
import { amountOf, storedAmount, unitIn } from './amounts.ts';
import { headingOf } from './headings.ts';
import { momentIn } from './moments.ts';
import type { Row } from './rows.ts';
import { holdsDate, isHeader, isValue } from './tables.ts';
import { INJECTED_MEDICINES, nameFor, SITES } from './vocabulary.ts';
import { hasAny, isBlank, wordsIn } from './words.ts';

const ROWS_CONSULTED = 100;
const DOSE = /^1?\d([.,]\d+)? ?mg$/i;
const WEEKDAY = /^(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?$/i;

const filledIn = ({ cells }: Row) => cells.filter(Boolean);

function columnsOf(rows: readonly Row[]): string[][] {
  const length = Math.max(...rows.map(({ cells }) => cells.length));
  return Array.from({ length }, (_, index) => rows.map(({ cells }) => cells[index] ?? ''));
}

function areMostly(cells: readonly string[], test: (cell: string) => unknown): boolean {
  const filled = cells.filter((cell) => !isBlank(cell));
  return filled.filter(test).length > filled.length / 2;
}

function splitOffTitles(rows: readonly Row[]): [titles: Row[], rest: Row[]] {
  const start = rows.findIndex((row) => filledIn(row).length > 1);
  return start === -1 ? [[...rows], []] : [rows.slice(0, start), rows.slice(start)];
}

/** People keep "Goal, 75" beside their column names. */
export function withoutAsides(rows: readonly Row[]): Row[] | null {
  for (const row of rows.slice(0, ROWS_CONSULTED)) {
    if (!row.cells.some(isValue) || isValue(filledIn(row)[0] ?? '')) continue;

    const cells = row.cells.map((cell, index) =>
      isValue(cell) || isValue(row.cells[index + 1] ?? '') ? '' : cell,
    );
    if (isHeader(cells.map(headingOf))) {
      return rows.map((other) => (other === row ? { ...row, cells } : other));
    }
  }
  return null;
}

/** One date under another name is a detail, such as "Start date" or "Date of birth". */
function isOfDates({ cells: [name = '', ...cells] }: Row): boolean {
  const { role, words } = headingOf(name);
  const isNamedSo = role === 'when' && words.length === 1;
  const dates = cells.filter(holdsDate);
  const isMostlyDates = dates.length > cells.filter(isValue).length / 2;
  return !isValue(name) && isMostlyDates && (isNamedSo || dates.length > 1);
}

/** With dates across the top and names down the side, each column becomes a row. */
export function turned(rows: readonly Row[]): Row[] | null {
  const [titles, rest] = splitOffTitles(rows);
  if (rest.length > MAX_CSV_COLUMNS || !rest.some(isOfDates)) return null;

  const named = rest.map((row) =>
    isOfDates(row) ? { ...row, cells: ['Date', ...row.cells.slice(1)] } : row,
  );
  const columns = columnsOf(named).map((cells, index) => ({ line: index + 1, cells }));
  return [...titles, ...columns.filter((column) => filledIn(column).length > 0)];
}

function mayBeWeight(cell: string): boolean {
  const amount = amountOf(cell, 'weight');
  if (!amount) return false;
  const units = amount.unit ? [amount.unit] : (['kg', 'lb'] as const);
  return units.some((unit) => storedAmount(amount, 'weight', unit) !== undefined);
}

/** A column gets the first name that most of its cells bear out. */
const NAMES_BY_CONTENT: [name: string, test: (cell: string) => unknown][] = [
  ['Date', holdsDate],
  ['Time', (cell) => cell.includes(':') && momentIn(cell)],
  ['Weekday', (cell) => WEEKDAY.test(cell)],
  ['Dose', (cell) => DOSE.test(cell)],
  ['Medicine', (cell) => hasAny(wordsIn(cell), INJECTED_MEDICINES)],
  ['Weight', mayBeWeight],
  ['Unit', (cell) => !/\d/.test(cell) && unitIn(wordsIn(cell), 'weight')],
];

/** Null where a column has unknown words in every row, which may say that a number is no weight. */
function namesOf(columns: readonly string[][]): string[] | null {
  const names = columns.map(
    (cells) => NAMES_BY_CONTENT.find(([, test]) => areMostly(cells, test))?.[0],
  );
  const isOfInjections = names.includes('Dose') || names.includes('Medicine');
  const isSite = (cell: string) => isOfInjections && nameFor(wordsIn(cell), SITES);
  const header = columns.map(
    (cells, index) => names[index] ?? (areMostly(cells, isSite) ? 'Site' : ''),
  );

  const hasLabels = columns.some(
    (cells, index) => header[index] === '' && cells.every((cell) => /^[a-z]/i.test(cell)),
  );
  return hasLabels ? null : header;
}

/** Names the columns of a file that starts with its first entry. */
export function withHeader(rows: readonly Row[]): Row[] | null {
  const [titles, rest] = splitOffTitles(rows.filter(({ cells }) => cells[0] !== 'sep='));
  const sample = rest.slice(0, ROWS_CONSULTED);
  const isHeaderRow = ({ cells }: Row) => !cells.some(isValue) && isHeader(cells.map(headingOf));
  if (!sample[0]?.cells.some(holdsDate) || sample.some(isHeaderRow)) return null;

  const names = namesOf(columnsOf(sample));
  const titleRoles = titles.map(({ cells }) => headingOf(cells.join(' ')).role);
  const isTitledOtherwise = titles.length > 0 && !titleRoles.includes('weight');
  if (!names || (names.includes('Weight') && isTitledOtherwise)) return null;
  return [...titles, { line: sample[0].line, cells: names }, ...rest];
}
