import { eachInSlices, type Pace } from '#core/pace.ts';
import { type Heading, headingOf, isSubject, type Role } from './headings.ts';
import { momentIn } from './moments.ts';
import { cellAt, type CellSource, type Row } from './rows.ts';
import { nameFor, UNIT_WORDS } from './vocabulary.ts';
import { isBlank, remembering, wordsIn } from './words.ts';

export type Column = Heading & CellSource;

/** A header and the rows under it. Some apps write several in one file. */
export interface Table {
  line: number;
  columns: Column[];
  rows: Row[];
  /** The titles and remarks above the header, one text a line. */
  preamble: string[];
}

const VALUE = /^[\d\s.,:/+TZ-]*\d[\d\s.,:/+TZ-]*$/;
const CELLS_SAMPLED = 50;
const ROWS_CONSULTED = 1000;
const MAX_VALUE_LENGTH = 40;
const MAX_PREAMBLE_LINES = 100;

/** The plainest heading first. */
export function columnsFor({ columns }: Table, role: Role): Column[] {
  return columns
    .filter((column) => column.role === role)
    .sort((a, b) => a.doubt - b.doubt || a.index - b.index);
}

/** The first different values in a column. */
export function sampleOf({ rows }: Table, column: Column, size = CELLS_SAMPLED): string[] {
  const sample = new Set<string>();
  for (const row of rows) {
    if (sample.add(cellAt(row, column)).size > size) break;
  }
  return [...sample].filter((cell) => !isBlank(cell));
}

export function holdsOnly(table: Table, column: Column, test: (cell: string) => unknown): boolean {
  const sample = sampleOf({ ...table, rows: table.rows.slice(0, ROWS_CONSULTED) }, column);
  return sample.length > 0 && sample.every(test);
}

export function holdsDate(cell: string): boolean {
  return /\d\D+\d+\D+\d|\d{4}/.test(cell) && Boolean(momentIn(cell)?.date);
}

export function isValue(cell: string): boolean {
  return cell.length <= MAX_VALUE_LENGTH && (VALUE.test(cell) || holdsDate(cell));
}

function holdsValues({ cells }: Row): boolean {
  return cells.some(isValue);
}

export function isHeader(headings: Heading[]): boolean {
  const moments = headings.filter(({ role }) => role === 'when');
  if (moments.length === 0 || headings.filter(({ text }) => text).length < 2) return false;
  return moments.some(({ doubt }) => doubt === 0) || headings.some(({ role }) => isSubject(role));
}

/** The dates' own column may have no name, or one in a language that is not known here. */
function standsOverDates(headings: Heading[], below: Row | undefined): boolean {
  if (!headings.some(({ role }) => isSubject(role))) return false;
  return headings.some(
    ({ role }, index) => role === 'other' && holdsDate(below?.cells[index] ?? ''),
  );
}

function isRowOfUnits(row: Row): boolean {
  const namesUnit = (cell: string) => {
    const words = wordsIn(cell);
    return words.length > 0 && words.every((word) => nameFor([word], UNIT_WORDS));
  };
  return row.cells.some(namesUnit) && !row.cells.some((cell) => /\d/.test(cell));
}

function columnsOf(headings: Heading[]): Column[] {
  return headings.map((heading, index) => ({ ...heading, index }));
}

/** A lone cell of words at the end of one table is the title of the next. */
function takeTitle({ rows }: Table): string[] {
  const last = rows.at(-1);
  if (!last || holdsValues(last) || last.cells.filter(Boolean).length > 1) return [];
  rows.pop();
  return [last.cells.join(' ')];
}

async function splitAtHeaders(
  rows: readonly Row[],
  isFirstHeader: typeof standsOverDates,
  pace: Pace,
): Promise<Table[]> {
  const readHeading = remembering(headingOf);
  const tables: Table[] = [];
  const opening: string[] = [];

  await eachInSlices(rows, pace, (row, index) => {
    const table = tables.at(-1);
    const headings = holdsValues(row) ? [] : row.cells.map(readHeading);

    if (table ? isHeader(headings) : isFirstHeader(headings, rows[index + 1])) {
      const preamble = table ? [...opening, ...takeTitle(table)] : opening;
      tables.push({ line: row.line, columns: columnsOf(headings), rows: [], preamble });
    } else if (!table) {
      if (opening.length < MAX_PREAMBLE_LINES) opening.push(row.cells.join(' '));
    } else if (table.rows.length === 0 && isRowOfUnits(row)) {
      const names = table.columns.map(({ text, index }) => `${text} ${row.cells[index] ?? ''}`);
      table.columns = columnsOf(names.map((name) => readHeading(name.trim())));
    } else {
      table.rows.push(row);
    }
  });
  return tables;
}

export async function findTables(rows: readonly Row[], pace: Pace): Promise<Table[]> {
  const tables = await splitAtHeaders(rows, isHeader, pace);
  return tables.length > 0 ? tables : splitAtHeaders(rows, standsOverDates, pace);
}
