// Columns that mean something only together.
import { LB_PER_STONE } from '#core/units/units.ts';
import { unitIn } from './amounts.ts';
import { headingOf, isAboutInjections } from './headings.ts';
import { cellAt } from './rows.ts';
import { type Column, columnsFor, holdsOnly, sampleOf, type Table } from './tables.ts';
import { nameFor, NOT_BODY_WEIGHT, SIDES, SITES } from './vocabulary.ts';
import { hasAny } from './words.ts';
import { answerIn } from './yesOrNo.ts';

/** Too small to be kilograms. */
const WHOLE_STONES = /^[12]?\d$/;

/** A heading that was merged over stones and pounds is saved over the stones alone. */
function withPoundsNamed(table: Table): Table {
  const [stones] = columnsFor(table, 'weight');
  const pounds = stones && table.columns[stones.index + 1];
  if (!stones || pounds?.text !== '') return table;

  const isPair =
    (unitIn(stones.words, 'weight') ?? 'st') === 'st' &&
    holdsOnly(table, stones, (cell) => WHOLE_STONES.test(cell)) &&
    holdsOnly(table, pounds, (cell) => /^\d/.test(cell) && parseFloat(cell) < LB_PER_STONE);
  if (!isPair) return table;

  const columns = table.columns.map((column) => {
    if (column === stones) return { ...column, ...headingOf('Weight (st)') };
    return column === pounds ? { ...column, ...headingOf('lb') } : column;
  });
  return { ...table, columns };
}

/** "Sam (kg)" and "Alex (kg)" may be weights. The member is then asked which one is theirs. */
function withRivalWeights(table: Table): Table {
  const rivals = table.columns.filter(({ role, words }) => {
    const isBodyUnit = (unitIn(words, 'weight') ?? 'g') !== 'g';
    return role === 'other' && isBodyUnit && !hasAny(words, NOT_BODY_WEIGHT);
  });
  const filled = rivals.filter((column) => sampleOf(table, column).length > 0);
  if (filled.length < 2 || columnsFor(table, 'weight').length > 0) return table;

  const columns = table.columns.map((column): Column => {
    return filled.includes(column) ? { ...column, role: 'weight' } : column;
  });
  return { ...table, columns };
}

/** Strict, because "Stomach pain" is ticked too. */
function namesSite({ words }: Column): boolean {
  const isOfPlace = (word: string) =>
    nameFor([word], SITES) ?? nameFor([word], SIDES) ?? ['upper', 'lower'].includes(word);
  return nameFor(words, SITES) !== undefined && words.every(isOfPlace);
}

/** A column of ticks for each site becomes one column of sites. */
function withTickedSites(table: Table): Table {
  const sites = table.columns.filter(
    (column) => namesSite(column) && sampleOf(table, column).every(answerIn),
  );
  const [first] = sites;
  const isOfInjections = table.columns.some(({ role }) => isAboutInjections(role));
  const hasSiteColumn = columnsFor(table, 'site').length > 0;
  if (!first || sites.length < 2 || !isOfInjections || hasSiteColumn) return table;

  return {
    ...table,
    columns: table.columns.map((column): Column => {
      if (!sites.includes(column)) return column;
      return { ...column, role: column === first ? 'site' : 'other' };
    }),
    rows: table.rows.map((row) => {
      const cells = [...row.cells];
      cells[first.index] = sites.find((site) => answerIn(cellAt(row, site)) === 'yes')?.text ?? '';
      return { ...row, cells };
    }),
  };
}

export function withColumnGroups(table: Table): Table {
  return withTickedSites(withRivalWeights(withPoundsNamed(table)));
}
