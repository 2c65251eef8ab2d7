import { type DayValue, spreadDays } from '#core/charts/axes.ts';
import type { ChartSpan, Series } from '#core/charts/span.ts';
import type { Entry } from '#core/records/kinds.ts';
import { type Day, lastDays } from '#core/time/day.ts';
import type { Filter } from './store/recordReader.ts';
import type { Records } from './store/records.ts';

/** About one for every three points of a phone's width. */
const MAX_POINTS_FOR_ALL = 100;

type AmountKind = 'weight' | 'measurement';

interface Question extends Filter {
  kind: AmountKind;
  span: ChartSpan;
  today: Day;
}

function pointOf(entry: Entry<'weight'> | Entry<'measurement'>): DayValue {
  return { date: entry.date, value: 'kg' in entry ? entry.kg : entry.cm };
}

/** A short history whole, and a long one as an even sample of real entries. */
async function readAllTime(
  records: Records,
  { kind, facet }: Question,
  to: Day,
): Promise<DayValue[]> {
  const [newest, first] = await Promise.all([
    records.page(kind, MAX_POINTS_FOR_ALL, { facet }),
    records.earliest(kind, { facet }),
  ]);
  if (!newest.next || !first) return newest.entries.map(pointOf).reverse();

  const sample = await records.asOf(
    kind,
    spreadDays({ from: first.date, to }, MAX_POINTS_FOR_ALL),
    { facet },
  );
  return [first, ...sample.filter(({ id }) => id !== first.id)].map(pointOf);
}

/** Kilograms or centimetres over a chart's span. */
export async function readAmountSeries(
  records: Records,
  question: Question,
): Promise<Series<DayValue>> {
  const { kind, span, today, facet } = question;
  // After a flight west, the newest entry can carry tomorrow's date.
  const [newest] = await records.latest(kind, 1, { facet });
  const to = newest && newest.date > today ? newest.date : today;

  if (span === 'all') {
    const points = await readAllTime(records, question, to);
    return { span, days: { from: points[0]?.date ?? to, to }, points };
  }
  const days = { from: lastDays(span, today).from, to };
  return { span, days, points: (await records.between(kind, days, { facet })).map(pointOf) };
}
