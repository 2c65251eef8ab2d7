import Papa from 'papaparse';
import { sumOf } from '#core/lists.ts';
import type { Pace } from '#core/pace.ts';
import { MAX_CSV_COLUMNS, MAX_CSV_LINES, refusals, UnusableFile } from '../problems.ts';
import { headingOf } from './headings.ts';

export interface Row {
  /** Where the row starts, as a text editor counts. */
  line: number;
  cells: string[];
  delimiter?: string;
}

export interface CellSource {
  index: number;
  /** For a value that is spread over several columns, all of them. */
  parts?: number[];
}

/** The first wins a tie, and a comma is the likeliest to be only punctuation. */
const DELIMITERS = ['\t', ';', ',', '|'];
const CHUNK_LENGTH = 32_768;
const MAX_CHUNKS_IN_A_ROW = 8;
/** A spreadsheet can save every one of its million empty rows. */
const MAX_LINES_WITH_EMPTY_ONES = 1_100_000;
const LINES_SEARCHED = 100;

/** Spreadsheets keep a value as text by writing ="value" or 'value. */
const KEPT_AS_TEXT = /^=?"([^"]*)"$|^'(?=\d)([^']*)'?$/;
const INVISIBLE = /[\0\u200b\u200e\u200f]/g;
const FULL_WIDTH = /[\uff01-\uff5e]+/g;
const MONTH_AND_DAY = /^(jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z.]* \d\d?[a-z]{0,2}$/i;
const SPACED_YEAR = /^ (19|20)\d\d( |$)/;

function tidied(cell: string): string {
  return cell
    .trim()
    .replace(KEPT_AS_TEXT, '$1$2')
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (letters) => letters.normalize('NFKC'))
    .trim();
}

/** Counting separators would be misled by titles and decimal commas, so the header decides. */
function delimiterOf(text: string): string {
  const lines = text.slice(0, CHUNK_LENGTH).split('\n', LINES_SEARCHED);
  const scores = DELIMITERS.map((delimiter) => {
    const rolesByLine = lines.map((line) => {
      const cells = line.split(delimiter);
      const roles = new Set(cells.map((cell) => headingOf(cell).role));
      roles.delete('other');
      if (cells.length < 2) return 0;
      return roles.has('when') ? 2 * roles.size : roles.size;
    });
    // Less than one, so that it decides only where there is no header.
    const share = lines.filter((line) => line.includes(delimiter)).length / (lines.length + 1);
    return Math.max(...rolesByLine) + share;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** A spreadsheet that expected another separator holds a line in one cell, and saves it so. */
function unwrapped(cells: string[], delimiter: string): string[] {
  const [line] = cells;
  if (cells.length > 1 || !line) return cells;
  const isProse = line.split(delimiter).every((part, index) => index === 0 || part.startsWith(' '));
  if (isProse || line.includes('\n')) return cells;
  return Papa.parse<string[]>(line, { delimiter }).data[0] ?? cells;
}

/** Without quotes, "Jan 5, 2026" falls into two cells. */
function withWholeDates(cells: string[]): string[] {
  const year = cells.findIndex(
    (cell, index) => SPACED_YEAR.test(cell) && MONTH_AND_DAY.test(cells[index - 1] ?? ''),
  );
  if (year === -1) return cells;
  const date = cells.slice(year - 1, year + 1).join();
  return [...cells.slice(0, year - 1), date, ...cells.slice(year + 1)];
}

function linesIn(cells: readonly string[]): number {
  return 1 + sumOf(cells, (cell) => cell.match(/\n/g)?.length ?? 0);
}

export function cellAt({ cells }: Row, column: CellSource | undefined): string {
  if (column?.parts) {
    return column.parts
      .map((index) => cells[index])
      .join(' ')
      .trim();
  }
  return (column && cells[column.index]) ?? '';
}

/** The rows that hold anything. */
export function readRows(file: string, pace: Pace): Promise<Row[]> {
  const lines = file.replace(/\r{1,2}\n|\r/g, '\n');
  const delimiter = delimiterOf(lines);
  // A quote opens a cell only straight after the separator, and people type a space between them.
  const text = lines.replace(new RegExp(`[${delimiter}] +"(?!")`, 'g'), `${delimiter}"`);
  const rows: Row[] = [];
  let line = 1;
  let chunksInOneRow = 0;

  async function take({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    const misquoted = new Set(errors.map(({ row }) => row));
    data.forEach((parsed, index) => {
      const written = withWholeDates(unwrapped(parsed, delimiter));
      const lineCount = linesIn(written);
      // A stray quote swallows the rows below it, which must not go missing unnoticed.
      if (misquoted.has(index) && lineCount > 1) throw new UnusableFile(refusals.openQuote(line));

      // Spreadsheets can pad a row with thousands of empty cells.
      if (written.slice(MAX_CSV_COLUMNS).some(Boolean)) {
        throw new UnusableFile(refusals.tooWide(line));
      }
      const cells = written.slice(0, MAX_CSV_COLUMNS).map((cell) => cell && tidied(cell));
      if (cells.some(Boolean)) rows.push({ line, cells, delimiter });
      line += lineCount;
    });

    chunksInOneRow = data.length === 0 ? chunksInOneRow + 1 : 0;
    if (chunksInOneRow > MAX_CHUNKS_IN_A_ROW) throw new UnusableFile(refusals.endlessRow(line));
    if (rows.length > MAX_CSV_LINES || line > MAX_LINES_WITH_EMPTY_ONES) {
      throw new UnusableFile(refusals.tooLong);
    }
    await pace(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        take(results).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    };
    Papa.parse<string[]>(text, config);
  });
}
