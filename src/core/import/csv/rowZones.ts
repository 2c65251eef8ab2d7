import { IANAZone } from 'luxon';
import type { Layout } from './layout.ts';
import { cellAt, type Row } from './rows.ts';
import type { Column, Table } from './tables.ts';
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
const UTC_AMONG_WORDS = /(utc|gmt)(?![a-z])( ?[+-]\d[\d:]*)?/i;
const ABOUT_ALL_TIMES = /^\D*\b(times|time ?zone)\b/i;
const OFFSET = /^(?:utc|gmt)? ?([+-][01]?\d)(?::(\d\d))?$|^(?:utc|gmt)? ?([+-][01]\d)(\d\d)$/i;

/** Abbreviations are left out: "BST" is the time in both Britain and Bangladesh. */
function zoneIn(cell: string): string | null {
  if (/^(utc|gmt|z|0)$/i.test(cell)) return UTC;
  const offset = OFFSET.exec(cell);
  if (offset) return UTC + offset.slice(1).filter(Boolean).join(':');
  return cell.includes('/') && IANAZone.isValidZone(cell) ? cell : null;
}

/** The zone in a heading such as "Time (GMT+1)". */
export function zoneNamedIn(text: string): string | null {
  return zoneIn(UTC_AMONG_WORDS.exec(text)?.[0] ?? '');
}

/** Gives the reader of the zone of a row's time, given the column that the time is from. */
export function zoneReader(
  table: Table,
  { date, times }: Layout,
): (row: Row, source: Column) => WrittenZone {
  const stated = table.preamble.find((line) => ABOUT_ALL_TIMES.test(line)) ?? '';
  const column = table.columns.find(({ words }) => ZONE_HEADING.test(words.join(' ')));
  const isOpen = times.length === 0 && column?.words.includes('offset') === true;

  const readerUnder = remembering((heading) => {
    const isLocal = /local/i.test(heading);
    const named = isLocal ? null : [heading, date.text, stated].map(zoneNamedIn).find(Boolean);
    return remembering((cell): WrittenZone => {
      if (named) return { name: named, mayBeUtc: false };
      return { name: zoneIn(cell), mayBeUtc: isOpen && !isLocal && /[1-9]/.test(cell) };
    });
  });
  return (row, source) => readerUnder(source.text)(cellAt(row, column));
}
