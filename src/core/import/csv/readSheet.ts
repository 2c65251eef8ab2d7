import { type Pace, partOf } from '#core/pace.ts';
import { reasons, refusals, UnusableFile } from '../problems.ts';
import { turned, withHeader, withoutAsides } from './otherShapes.ts';
import { type Findings, readTable } from './readTable.ts';
import { refineColumns } from './refineColumns.ts';
import { readRows, type Row } from './rows.ts';
import { findTables } from './tables.ts';

/** All that a CSV file says by itself. `settle` adds what only the member knows. */
export interface Sheet extends Findings {
  /** What each entry's `line` counts in the file. */
  counted: 'Line' | 'Column';
}

/** Tried in turn, until one gives a table worth reading. */
const SHAPES = [(rows: Row[]) => rows, withoutAsides, turned, withHeader];

async function readTables(rows: readonly Row[], pace: Pace): Promise<Findings | null> {
  const tables = (await findTables(rows, partOf(pace, 0, 0.15))).flatMap(refineColumns);
  const reading = partOf(pace, 0.15, 1);

  const findings: Findings = { entries: [], skipped: [] };
  let otherTables = 0;
  for (const [index, table] of tables.entries()) {
    const tablePace = partOf(reading, index / tables.length, (index + 1) / tables.length);
    if (!(await readTable(table, findings, tablePace))) {
      otherTables += 1;
      findings.skipped.push({ line: table.line, reason: reasons.otherTable });
    }
    await tablePace(1);
  }
  return otherTables < tables.length ? findings : null;
}

export async function readSheet(text: string, pace: Pace): Promise<Sheet> {
  const rows = await readRows(text, partOf(pace, 0, 0.3));

  for (const shape of SHAPES) {
    const shaped = shape(rows);
    const findings = shaped && (await readTables(shaped, partOf(pace, 0.3, 1)));
    if (findings) return { ...findings, counted: shape === turned ? 'Column' : 'Line' };
  }
  throw new UnusableFile(refusals.noHeader);
}
