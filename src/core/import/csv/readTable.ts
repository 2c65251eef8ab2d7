import { eachInSlices, type Pace } from '#core/pace.ts';
import { reasons } from '../problems.ts';
import { unitIn } from './amounts.ts';
import { type Heading, headingOf, isSubject } from './headings.ts';
import { type Layout, layoutOf, TYPES_SAMPLED } from './layout.ts';
import { clockIn, type WrittenDate, type WrittenTime } from './moments.ts';
import { amountReader, type WrittenAmount } from './rowAmounts.ts';
import { injectionReader, partAt, type WrittenInjection } from './rowInjections.ts';
import { dateReader, timeColumns } from './rowMoments.ts';
import { cellAt, type Row } from './rows.ts';
import { type WrittenZone, zoneNamedIn, zoneReader } from './rowZones.ts';
import { type Column, columnsFor, holdsOnly, sampleOf, type Table } from './tables.ts';
import { NOT_A_READING } from './vocabulary.ts';
import { hasAny, isBlank, remembering } from './words.ts';
import { answerIn } from './yesOrNo.ts';

/** An entry as the file has it, before units, the order of dates and the zone are settled. */
export interface Written {
  line: number;
  date: WrittenDate;
  clock: WrittenTime | null;
  zone: WrittenZone;
  person: string;
  what: WrittenAmount | WrittenInjection;
}

export interface Findings {
  entries: Written[];
  skipped: { line: number; reason: string }[];
}

const SOURCE_IN_BRACKETS = /\([^()]*\)$/;

/** A column with no heading may hold notes, so "Goal weight" labels a row and "hit my goal" does not. */
function isBareLabel({ words }: Heading): boolean {
  const telling = [...words].filter((word) => word !== 'weight');
  return telling.length === 1 && hasAny(telling, NOT_A_READING);
}

/** Gives the reader of what a row says that it is, where it says so. */
function typeReader(table: Table, layout: Layout): (row: Row) => Heading | undefined {
  const readHeading = remembering(headingOf);
  const { type: column } = layout;
  if (!column) {
    const [label] = columnsFor(table, 'type');
    const unnamed = table.columns.filter(({ text }) => text === '');
    return (row) => {
      const looseCells = [
        ...unnamed.map((loose) => cellAt(row, loose)),
        ...row.cells.slice(table.columns.length),
      ];
      const type =
        looseCells.map((cell) => readHeading(cell)).find(isBareLabel) ??
        readHeading(cellAt(row, label));
      return hasAny(type.words, NOT_A_READING) ? { ...type, role: 'other' } : undefined;
    };
  }

  // Of "Weight" and "Weight average" in one column, only the plainer is the weight.
  const doubtOf = remembering((cell) => headingOf(cell.replace(SOURCE_IN_BRACKETS, '')).doubt);
  const types = sampleOf(table, column, TYPES_SAMPLED);
  const weights = types.filter((cell) => readHeading(cell).role === 'weight');
  const leastDoubt = Math.min(...weights.map(doubtOf));
  return (row) => {
    const type = readHeading(cellAt(row, column));
    const isDerived = doubtOf(type.text) > leastDoubt || hasAny(type.words, NOT_A_READING);
    return type.role === 'weight' && isDerived ? { ...type, role: 'other' } : type;
  };
}

/** An unquoted comma moves every later cell along, and makes 95 out of "95,4". */
function spillDetector(table: Table, { weights }: Layout): (row: Row) => boolean {
  const { columns } = table;
  // The decimals can land in a column that is otherwise empty, and then the row is no longer.
  const besideRoom = weights.filter((column) => {
    const next = columns[column.index + 1];
    const hasRoom = next?.role === 'note' || next?.text === '';
    const isWhole = holdsOnly(table, column, (cell) => !/[.,]/.test(cell));
    return hasRoom && isWhole && unitIn(column.words, 'weight') !== 'lb';
  });

  return ({ cells, delimiter }) => {
    const isLonger = cells.length > columns.length;
    if (!isLonger && delimiter !== ',') return false;

    const suspects = isLonger ? weights : besideRoom;
    const isWeightSplit = suspects.some(({ index }) =>
      /^\d+,\d\d?$/.test(cells.slice(index, index + 2).join()),
    );
    const hasExtras = cells.slice(columns.length).some((cell) => !isBlank(cell));
    return isWeightSplit || (hasExtras && columns.at(-1)?.role !== 'note');
  };
}

/** Adds a table's entries to `findings`. Gives false for a table about something else. */
export async function readTable(table: Table, findings: Findings, pace: Pace): Promise<boolean> {
  const layout = layoutOf(table);
  if (!layout) return false;
  const readInjections = injectionReader(table, layout);
  if (!readInjections && layout.weights.length + layout.bodyParts.length === 0) return false;

  const readAmounts = amountReader(table, layout);
  const readType = typeReader(table, layout);
  const readClock = remembering(clockIn);
  const { readDate, hasDateLines } = dateReader(table, layout);
  const times = timeColumns(table, layout);
  const readZone = zoneReader(table, layout);
  const hasDateZone = zoneNamedIn(layout.date.text) !== null;
  const spillsOver = spillDetector(table, layout);
  const [deleted] = columnsFor(table, 'deleted');
  const otherTypes = new Set<string>();

  await eachInSlices(table.rows, pace, (row) => {
    const { line } = row;
    function skip(reason: string): void {
      findings.skipped.push({ line, reason });
    }

    const moment = readDate(row);
    if (spillsOver(row)) {
      skip(reasons.extraCells);
      return;
    }
    if (!moment) {
      skip(reasons.badDate(cellAt(row, layout.date)));
      return;
    }
    const { date, clock: dateClock } = moment;
    if (!date) {
      skip(reasons.noDate);
      return;
    }
    if (hasDateLines && row.cells.filter(Boolean).length === 1) return;
    if (answerIn(cellAt(row, deleted)) === 'yes') {
      skip(reasons.deleted);
      return;
    }

    const type = readType(row);
    if (type && !isSubject(type.role)) {
      if (!otherTypes.has(type.text)) skip(reasons.otherType(type.text));
      otherTypes.add(type.text);
      return;
    }

    const add = (what: Written['what'], timeColumn: Column | undefined, position = 0) => {
      const timeCell = partAt(cellAt(row, timeColumn), position);
      const written = timeCell ? readClock(timeCell) : dateClock;
      if (timeCell && !written) {
        skip(reasons.badTime(timeCell));
        return;
      }

      // A date with its own offset is a whole moment, which a local time beside it only repeats.
      const isWhole = dateClock !== null && (dateClock.offsetMinutes !== null || hasDateZone);
      const clock = isWhole ? dateClock : written;
      const zone = readZone(row, timeColumn && timeCell && !isWhole ? timeColumn : layout.date);
      const person = cellAt(row, layout.person);
      findings.entries.push({ line, date, clock, zone, person, what });
    };

    const amounts = readAmounts(row, type);
    const injections = readInjections?.(row, type) ?? [];
    if (amounts.length + injections.length === 0) skip(reasons.noValue);

    for (const amount of amounts) add(amount, times.amount);
    for (const injection of injections) {
      if (injection.objection) skip(injection.objection);
      else add(injection, times.injection, injection.position);
    }
  });
  return true;
}
