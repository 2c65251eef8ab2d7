import { distinct } from '#core/lists.ts';
import { type FileUnit, type Measured, unitIn } from './amounts.ts';
import { headingOf, isAboutInjections, isBodyPart, isSubject, type Role } from './headings.ts';
import { clockIn, momentIn } from './moments.ts';
import { type Column, columnsFor, sampleOf, type Table } from './tables.ts';
import { INJECTION, nameFor, OTHER_LOGS, PLAIN_ROLES, UNIT_WORDS, WEIGHT } from './vocabulary.ts';
import { hasAny, wordsIn } from './words.ts';

/** Which of a table's columns hold what. */
export interface Layout {
  date: Column;
  /** Columns of times alone. */
  times: Column[];
  weights: Column[];
  bodyParts: Column[];
  /** In a table with one value a row, the column that says what the value is. */
  type: Column | undefined;
  value: Column | undefined;
  units: Column[];
  person: Column | undefined;
  /** The units that the lines above the header name. */
  statedUnits: Record<Measured, FileUnit | undefined>;
}

export const TYPES_SAMPLED = 500;

function dateColumnOf(table: Table): Column | undefined {
  const momentsIn = (column: Column) => sampleOf(table, column).map(momentIn);
  const named = columnsFor(table, 'when');
  const dated = named.filter((column) => momentsIn(column).some((moment) => moment?.date));
  const withTimes = dated.find(
    (column) =>
      column.doubt === dated[0]?.doubt &&
      momentsIn(column).some((moment) => moment?.date && moment.clock),
  );
  // With no name to vouch for it, a number such as 46174 is not taken for a date.
  const holdsWrittenDates = (column: Column) =>
    sampleOf(table, column).some((cell) => !/^\d+[.,]?\d*$/.test(cell) && momentIn(cell)?.date);
  if (named.length === 0) return table.columns.find(holdsWrittenDates);

  const isUnnamed = ({ text, role }: Column) =>
    text === '' || role === 'weight' || role === 'value';
  const unnamed = () => table.columns.filter(isUnnamed).find(holdsWrittenDates);
  return withTimes ?? dated[0] ?? unnamed() ?? named[0];
}

function timeColumnsOf(table: Table, date: Column): Column[] {
  const isTime = (cell: string) => clockIn(cell) !== null && !/\d{4}\D|\D\d{4}/.test(cell);
  const holdsTimes = (column: Column) =>
    sampleOf(table, column).some((cell) => isTime(cell) || momentIn(cell)?.date === null);
  return columnsFor(table, 'when').filter(
    // "Day" may count the days of a diet, and day 130 is not half past one.
    (column) => column !== date && column.words.join() !== 'day' && holdsTimes(column),
  );
}

function typeColumnOf(table: Table, value: Column): Column | undefined {
  const isInjectionLog = table.columns.some(
    ({ role, words }) => isAboutInjections(role) || hasAny(words, INJECTION),
  );
  const roles: Role[] = isInjectionLog ? ['type', 'value'] : ['type', 'value', 'site'];
  const namesSubjects = (column: Column) =>
    sampleOf(table, column, TYPES_SAMPLED).some((cell) => isSubject(headingOf(cell).role));
  return roles
    .flatMap((role) => columnsFor(table, role))
    .find((column) => column !== value && namesSubjects(column));
}

function weightColumnsOf(table: Table, date: Column, value: Column | undefined): Column[] {
  const isOtherLog = table.columns.some(({ words }) => hasAny(words, OTHER_LOGS));
  const named = columnsFor(table, 'weight').filter(
    (column) => column !== date && (!isOtherLog || /body/i.test(column.text)),
  );
  const plainest = named.filter(({ doubt }) => doubt === named[0]?.doubt);
  // "Weight (st)" may be followed by a bare "lb".
  const pounds = named.find(({ index, words }) => {
    const before = plainest.find((column) => column.index === index - 1);
    return before && unitIn(before.words, 'weight') === 'st' && words.length === 1;
  });
  if (named.length > 0) return distinct(pounds ? [...plainest, pounds] : plainest);
  if (!value || columnsFor(table, 'type').length > 0) return [];

  // A bare "Value" is a weight where the title or a unit says so.
  const [unit] = columnsFor(table, 'unit');
  const clues = [value.text, ...sampleOf(table, unit ?? value)];
  const isWeight =
    table.preamble.some((line) => headingOf(line).role === 'weight') ||
    clues.some((clue) => unitIn(wordsIn(clue), 'weight'));
  return isWeight ? [value] : [];
}

function statedUnit({ preamble }: Table, measured: Measured): FileUnit | undefined {
  const isAboutUnits = (words: string[]) =>
    hasAny(words, PLAIN_ROLES.unit) ||
    hasAny(words, WEIGHT) ||
    words.includes('in') ||
    words.every((word) => nameFor([word], UNIT_WORDS));
  const named = preamble
    .map((line) => wordsIn(line.replace(/\dst\b|\b[a-z]\b|\bSt\.? [A-Z]\w+/g, ' ')))
    .filter(isAboutUnits)
    .flatMap((words) => unitIn(words, measured) ?? []);
  return new Set(named).size === 1 ? named[0] : undefined;
}

/** Headings propose and the cells under them confirm. Null for a table with no dates. */
export function layoutOf(table: Table): Layout | null {
  const date = dateColumnOf(table);
  if (!date) return null;

  const value = columnsFor(table, 'value').find(
    (column) => column !== date && sampleOf(table, column).some((cell) => /^\d/.test(cell)),
  );
  const type = value && typeColumnOf(table, value);
  return {
    date,
    times: timeColumnsOf(table, date),
    weights: weightColumnsOf(table, date, type ? undefined : value),
    bodyParts: table.columns.filter(({ role }) => isBodyPart(role)),
    type,
    value,
    units: columnsFor(table, 'unit'),
    person: columnsFor(table, 'person')[0],
    statedUnits: {
      weight: statedUnit(table, 'weight'),
      measurement: statedUnit(table, 'measurement'),
    },
  };
}
