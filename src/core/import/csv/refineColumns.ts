// What a heading cannot say by itself, its cells and the headings beside it often can.
import { withColumnGroups } from './columnGroups.ts';
import { isAboutInjections, isSubject } from './headings.ts';
import { momentIn } from './moments.ts';
import { cellAt } from './rows.ts';
import { type Column, columnsFor, holdsOnly, sampleOf, type Table } from './tables.ts';
import { AROUND_A_PART, DATE_PARTS, INJECTION, nameFor, UNIT_WORDS, WEIGHT } from './vocabulary.ts';
import { hasAny } from './words.ts';
import { answerIn } from './yesOrNo.ts';

const HALF_DAY = /^[ap]\.?m\.?$/i;

/** A lone letter is not enough: a column of "M" is more likely a sex than metres. */
function isUnitName(cell: string): boolean {
  return cell.length > 1 && nameFor([cell.toLowerCase()], UNIT_WORDS) !== undefined;
}

function withRoleInContext(table: Table, column: Column): Column {
  const { role, words } = column;
  const has = (test: (other: Column) => boolean) => table.columns.some(test);

  // "Shot day" may hold ticks rather than dates.
  if (role === 'when' && hasAny(words, INJECTION) && holdsOnly(table, column, answerIn)) {
    return { ...column, role: 'injection' };
  }
  if (role !== 'note' && holdsOnly(table, column, isUnitName)) return { ...column, role: 'unit' };
  // "Taille" is the waist in Dutch and German, and the height in French.
  if (words.includes('taille') && !hasAny(words, AROUND_A_PART)) {
    return has((other) => other.words.includes('poids')) ? { ...column, role: 'other' } : column;
  }
  if (words.join() === 'name' && has((other) => other.role === 'weight')) {
    return { ...column, role: 'person' };
  }
  return column;
}

/** Joins a time to the "PM" beside it, and a day to its year and month. */
function withOtherParts(table: Table, column: Column): Column {
  if (column.role !== 'when') return column;

  const next = table.columns[column.index + 1];
  if (next && holdsOnly(table, next, (cell) => HALF_DAY.test(cell))) {
    return { ...column, parts: [column.index, next.index] };
  }

  const parts = DATE_PARTS.map((names) =>
    table.columns.findIndex(({ words }) => words.length === 1 && hasAny(words, names)),
  );
  return parts.at(-1) === column.index && !parts.includes(-1) ? { ...column, parts } : column;
}

/** A spreadsheet may keep weights and injections side by side, each with its own dates. */
function splitByDates(table: Table): Table[] {
  const dates = columnsFor(table, 'when').filter(
    (column) => column.doubt === 0 && sampleOf(table, column).some((cell) => momentIn(cell)?.date),
  );

  function dateOf({ role, index }: Column): Column | undefined {
    const subject = isAboutInjections(role) || role === 'site' ? INJECTION : WEIGHT;
    const named = dates.find(({ words }) => role !== 'when' && hasAny(words, subject));
    const isOwn = named && (subject === INJECTION || role === 'weight');
    const open = dates.filter(({ words }) => role !== 'weight' || !hasAny(words, INJECTION));
    return isOwn ? named : (open.findLast((date) => date.index <= index) ?? dates[0]);
  }

  const used = new Set(table.columns.filter(({ role }) => isSubject(role)).map(dateOf));
  if (used.size < 2) return [table];

  return Array.from(used, (date) => {
    const own = table.columns.filter((column) => dateOf(column) === date);
    return {
      ...table,
      columns: table.columns.map((column): Column => {
        return own.includes(column) ? column : { ...column, role: 'other', words: [] };
      }),
      rows: table.rows.filter((row) => own.some((column) => cellAt(row, column))),
    };
  });
}

export function refineColumns(table: Table): Table[] {
  const columns = table.columns.map((column) =>
    withOtherParts(table, withRoleInContext(table, column)),
  );
  return splitByDates(withColumnGroups({ ...table, columns }));
}
