import type { SqlValue } from '#app/ports/Sql.ts';
import type { Entry, Kind } from '#core/records/kinds.ts';
import { readValue } from '#core/records/readValue.ts';
import type { StampedFields } from '#core/records/stamped.ts';
import type { Day, DayRange } from '#core/time/day.ts';
import type { Database } from './database.ts';

export type Cursor = [day: Day, order: string, id: string];

export interface Filter {
  /** A value of the kind's `facetOf`: a plan's status, or a measurement's body part. */
  facet?: string;
}

export interface Page<K extends Kind> {
  entries: Entry<K>[];
  /** Null on the last page. */
  next: Cursor | null;
}

/** Every answer is bounded and comes from an index, so none slows down as history grows. */
export interface RecordReader {
  get<K extends Kind>(kind: K, id: string): Promise<Entry<K> | null>;
  /** Oldest first. */
  between<K extends Kind>(kind: K, days: DayRange, filter?: Filter): Promise<Entry<K>[]>;
  /** Newest first. */
  latest<K extends Kind>(kind: K, count: number, filter?: Filter): Promise<Entry<K>[]>;
  earliest<K extends Kind>(kind: K, filter?: Filter): Promise<Entry<K> | null>;
  /** Newest first. */
  page<K extends Kind>(
    kind: K,
    size: number,
    filter?: Filter & { before?: Cursor | null },
  ): Promise<Page<K>>;
  /** The last entry on or before each of `days`, oldest first: a sample for a chart of years. */
  asOf<K extends Kind>(kind: K, days: readonly Day[], filter?: Filter): Promise<Entry<K>[]>;
  /** The days that have an entry, oldest first. Read from the index alone. */
  days(kind: Kind, days: DayRange, filter?: Filter): Promise<Day[]>;
}

interface Row {
  id: string;
  fields: string;
  day: Day;
  day_order: string;
}

const OLDEST_FIRST = 'ORDER BY day, day_order, id';
const NEWEST_FIRST = 'ORDER BY day DESC, day_order DESC, id DESC';

function scopeOf(kind: Kind, { facet }: Filter = {}): [condition: string, ...SqlValue[]] {
  return facet === undefined
    ? ['kind = ? AND day IS NOT NULL', kind]
    : ['kind = ? AND facet = ?', kind, facet];
}

function entriesOf<K extends Kind>(kind: K, rows: Row[]): Entry<K>[] {
  return rows.flatMap(({ id, fields }) => {
    const value = readValue(kind, JSON.parse(fields) as StampedFields);
    return value ? [{ ...value, id }] : [];
  });
}

export function createRecordReader(database: Database): RecordReader {
  const select = (where: string, parameters: SqlValue[]) =>
    database.query<Row>(
      `SELECT id, fields, day, day_order FROM records WHERE ${where}`,
      parameters,
    );

  const page: RecordReader['page'] = async (kind, size, { before, ...filter } = {}) => {
    const [scope, ...parameters] = scopeOf(kind, filter);
    const older = before ? 'AND (day, day_order, id) < (?, ?, ?)' : '';
    const rows = await select(`${scope} ${older} ${NEWEST_FIRST} LIMIT ?`, [
      ...parameters,
      ...(before ?? []),
      size + 1,
    ]);
    const last = rows.length > size ? rows[size - 1] : undefined;
    return {
      entries: entriesOf(kind, rows.slice(0, size)),
      next: last ? [last.day, last.day_order, last.id] : null,
    };
  };

  return {
    page,
    async get(kind, id) {
      const rows = await select('kind = ? AND id = ? AND NOT deleted', [kind, id]);
      return entriesOf(kind, rows)[0] ?? null;
    },
    async between(kind, { from, to }, filter) {
      const [scope, ...parameters] = scopeOf(kind, filter);
      const where = `${scope} AND day BETWEEN ? AND ? ${OLDEST_FIRST}`;
      return entriesOf(kind, await select(where, [...parameters, from, to]));
    },
    async latest(kind, count, filter) {
      return (await page(kind, count, filter)).entries;
    },
    async earliest(kind, filter) {
      const [scope, ...parameters] = scopeOf(kind, filter);
      const rows = await select(`${scope} ${OLDEST_FIRST} LIMIT 1`, parameters);
      return entriesOf(kind, rows)[0] ?? null;
    },
    async days(kind, { from, to }, filter) {
      const [scope, ...parameters] = scopeOf(kind, filter);
      const rows = await database.query<Pick<Row, 'day'>>(
        `SELECT DISTINCT day FROM records WHERE ${scope} AND day BETWEEN ? AND ? ORDER BY day`,
        [...parameters, from, to],
      );
      return rows.map(({ day }) => day);
    },
    async asOf(kind, days, filter) {
      const [scope, ...parameters] = scopeOf(kind, filter);
      const nearest = `SELECT rowid FROM records WHERE ${scope} AND day <= wanted.value ${NEWEST_FIRST} LIMIT 1`;
      const where = `rowid IN (SELECT (${nearest}) FROM json_each(?) AS wanted) ${OLDEST_FIRST}`;
      return entriesOf(kind, await select(where, [...parameters, JSON.stringify(days)]));
    },
  };
}
