import type { MeasurementKind } from '#core/records/kinds/measurement.ts';
import { LB_PER_STONE } from '#core/units/units.ts';
import {
  type Amount,
  amountOf,
  type FileUnit,
  isNoAmount,
  type Measured,
  unitIn,
} from './amounts.ts';
import { type Heading, isBodyPart } from './headings.ts';
import type { Layout } from './layout.ts';
import { cellAt, type Row } from './rows.ts';
import { type Column, sampleOf, type Table } from './tables.ts';
import { FILLERS, nameFor, PARTS_OF_THE_DAY, UNIT_WORDS } from './vocabulary.ts';
import { hasAny, isBlank, remembering, wordsIn } from './words.ts';

export interface WrittenAmount {
  subject: 'weight' | MeasurementKind;
  text: string;
  /** Null where the text is no amount. */
  amount: Amount | null;
  /** Its column's name, where the file has rival columns of weights. */
  source: string | null;
}

const SYSTEM_UNITS: Partial<Record<string, Record<Measured, FileUnit>>> = {
  metric: { weight: 'kg', measurement: 'cm' },
  imperial: { weight: 'lb', measurement: 'in' },
};

export function measuredBy({ subject }: Pick<WrittenAmount, 'subject'>): Measured {
  return subject === 'weight' ? 'weight' : 'measurement';
}

/** "Weight (kg)" and "Weight (lb)" are one reading, written twice. */
function groupByReading(columns: readonly Column[]): Column[][] {
  const groups = new Map<string, Column[]>();
  let name = '';
  for (const column of columns) {
    const own = column.words.filter((word) => !nameFor([word], UNIT_WORDS) && !FILLERS.has(word));
    name = own.join() || name;
    const unit = unitIn(column.words, 'weight');
    if (groups.get(name)?.some(({ words }) => unitIn(words, 'weight') === unit)) {
      name += String(column.index);
    }
    groups.set(name, [...(groups.get(name) ?? []), column]);
  }
  return [...groups.values()];
}

/** People write fourteen stones ten as 14.10, which shows where the next week's weight is 14.9. */
function hasPoundsAfterDot(table: Table, column: Column): boolean {
  if (hasAny(column.words, UNIT_WORDS.lb)) return true;
  const endings = sampleOf(table, column).flatMap((cell) => cell.split(/[.,]/)[1] ?? []);
  const arePounds = endings.every((ending) => /^(\d|1[0-3])$/.test(ending));
  return arePounds && new Set(endings.map(({ length }) => length)).size > 1;
}

/** Gives the reader of the weights and measurements in one row of a table. */
export function amountReader(
  table: Table,
  layout: Layout,
): (row: Row, type?: Heading) => WrittenAmount[] {
  const wordsOf = remembering(wordsIn);
  const withPoundsAfterDot = layout.weights.filter((column) => hasPoundsAfterDot(table, column));

  function read(row: Row, column: Column, subject: WrittenAmount['subject'], type?: Heading) {
    const text = cellAt(row, column);
    if (isNoAmount(text)) return [];

    const measured = measuredBy({ subject });
    const beside = layout.units.find(({ index }) => index === column.index + 1);
    const unitCells = (beside ? [beside] : layout.units).map((unit) => cellAt(row, unit));
    const rowUnit = unitCells
      .map(
        (cell) => unitIn(wordsOf(cell), measured) ?? SYSTEM_UNITS[cell.toLowerCase()]?.[measured],
      )
      .find(Boolean);

    // A row of its own that gives "%" for its unit is no weight, whatever its type says.
    const foreignUnit = type && !rowUnit && unitCells.find((cell) => !isBlank(cell));
    if (foreignUnit) {
      return [{ subject, text: `${text} ${foreignUnit}`, amount: null, source: null }];
    }

    const unit =
      (type && (rowUnit ?? unitIn(type.words, measured))) ??
      unitIn(column.words, measured) ??
      rowUnit ??
      layout.statedUnits[measured];
    const hasPounds = unit === 'st' && withPoundsAfterDot.includes(column);
    const plain = hasPounds ? text.replace(/^(\d+)[.,](\d+)$/, '$1 st $2') : text;
    return [{ subject, text, amount: amountOf(plain, measured, unit), source: null }];
  }

  function weightReader(group: Column[]): (row: Row) => WrittenAmount[] {
    const [stones, pounds] = (['st', 'lb'] as const).map((unit) =>
      group.find(({ words }) => unitIn(words, 'weight') === unit),
    );
    // Stones go last: beside a total in another unit, they may be only the whole stones.
    const rankOf = (column: Column) =>
      Number(column === stones) + 2 * Number(!unitIn(column.words, 'weight'));
    const ranked = [...group].sort((a, b) => rankOf(a) - rankOf(b));

    return (row) => {
      const [wholeStones, rest] = [cellAt(row, stones), cellAt(row, pounds)];
      const isRest = parseFloat(rest) < LB_PER_STONE || /^[¼-¾]/.test(rest);
      if (/^[1-9]\d*([.,]0+)?$/.test(wholeStones) && isRest) {
        const text = `${parseInt(wholeStones, 10)} st ${rest}`;
        return [{ subject: 'weight', text, amount: amountOf(text, 'weight'), source: null }];
      }
      const filled = ranked.find((column) => !isNoAmount(cellAt(row, column)));
      return filled ? read(row, filled, 'weight') : [];
    };
  }

  const groups = groupByReading(layout.weights);
  // A morning and an evening weight are both the member's. Any other pair needs a choice.
  const areRivals =
    groups.length > 1 && !layout.weights.every(({ words }) => hasAny(words, PARTS_OF_THE_DAY));
  const weights = groups.map((group) => ({
    readWeight: weightReader(group),
    source: areRivals && group[0] ? `${group[0].text} (column ${group[0].index + 1})` : null,
  }));

  return (row, type) => {
    const found: WrittenAmount[] = weights.flatMap(({ readWeight, source }) =>
      readWeight(row).map((weight) => ({ ...weight, source })),
    );
    for (const column of layout.bodyParts) {
      if (isBodyPart(column.role)) found.push(...read(row, column, column.role));
    }
    if (type && layout.value && (type.role === 'weight' || isBodyPart(type.role))) {
      found.push(...read(row, layout.value, type.role, type));
    }
    return found;
  };
}
