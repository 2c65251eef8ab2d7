import { type Pace, partOf } from '#core/pace.ts';
import { reasons, refusals, UnusableFile } from '../problems.ts';
import { type Findings, readTable } from './readTable.ts';
import { refineColumns } from './refineColumns.ts';
import { readRows } from './rows.ts';
import { findTables } from './tables.ts';

/** All that a CSV file says by itself. `settle` adds what only the member knows. */
export type Sheet = Findings;

export async function readSheet(text: string, pace: Pace): Promise<Sheet> {
  const rows = await readRows(text, partOf(pace, 0, 0.3));
  const tables = (await findTables(rows, partOf(pace, 0.3, 0.4))).flatMap(refineColumns);
  const reading = partOf(pace, 0.4, 1);

  const sheet: Sheet = { entries: [], skipped: [] };
  let otherTables = 0;
  for (const [index, table] of tables.entries()) {
    const tablePace = partOf(reading, index / tables.length, (index + 1) / tables.length);
    if (!(await readTable(table, sheet, tablePace))) {
      otherTables += 1;
      sheet.skipped.push({ line: table.line, reason: reasons.otherTable });
    }
    await tablePace(1);
  }

  if (otherTables === tables.length) throw new UnusableFile(refusals.noHeader);
  return sheet;
}
