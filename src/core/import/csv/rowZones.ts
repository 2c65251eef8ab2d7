import { IANAZone } from 'luxon';
import type { Layout } from './layout.ts';
import { cellAt, type Row } from './rows.ts';
import type { Table } from './tables.ts';
import { remembering } from './words.ts';

/** What a file says of the clock that a time with no offset of its own was read from. */
export interface WrittenZone {
  /** Null for the member's own clock. */
  name: string | null;
  /** Beside an offset, some apps write the local time and others UTC. */
  mayBeUtc: boolean;
}

export const UTC = 'UTC';

const ZONE_HEADING = /^(time ?zone( name| id)?|tz|((time ?zone|time|zone|tz|utc|gmt) )?offset.*)$/;
const ENDS_IN_UTC = /(utc|gmt)\W*$/i;
const OFFSET = /^(?:utc|gmt)? ?([+-][01]?\d)(?::(\d\d))?$|^(?:utc|gmt)? ?([+-][01]\d)(\d\d)$/i;

/** Abbreviations are left out: "BST" is the time in both Britain and Bangladesh. */
function zoneIn(cell: string): string | null {
  if (/^(utc|gmt|z|0)$/i.test(cell)) return UTC;
  const offset = OFFSET.exec(cell);
  if (offset) return UTC + offset.slice(1).filter(Boolean).join(':');
  return cell.includes('/') && IANAZone.isValidZone(cell) ? cell : null;
}

export function zoneReader(table: Table, { date, times }: Layout): (row: Row) => WrittenZone {
  const moments = [date, ...times];
  const isUtc = moments.some(({ text }) => ENDS_IN_UTC.test(text));
  const column = table.columns.find(({ words }) => ZONE_HEADING.test(words.join(' ')));
  const isLocal = times.length > 0 || moments.some(({ words }) => words.includes('local'));
  const isOpen = !isLocal && column?.words.includes('offset') === true;

  const read = remembering((cell): WrittenZone => {
    if (isUtc) return { name: UTC, mayBeUtc: false };
    return { name: zoneIn(cell), mayBeUtc: isOpen && /[1-9]/.test(cell) };
  });
  return (row) => read(cellAt(row, column));
}
