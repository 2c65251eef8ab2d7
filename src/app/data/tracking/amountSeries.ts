import type { Filter } from '#app/data/store/recordReader.ts';
import type { Records } from '#app/data/store/records.ts';
import { type DayValue, spreadDays } from '#core/charts/axes.ts';
import type { ChartSpan, Series } from '#core/charts/span.ts';
import type { Entry } from '#core/records/kinds.ts';
import { addDays, type Day, lastDays } from '#core/time/day.ts';

/** A phone's width shows no more detail than this. */
const MAX_POINTS_FOR_ALL = 100;

const MAX_DAYS_BETWEEN_ZONES = 2;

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
  const first = await records.earliest(kind, { facet });
  if (!first) return [];

  const sample = await records.asOf(
    kind,
    spreadDays({ from: first.date, to }, MAX_POINTS_FOR_ALL),
    { facet },
  );
  if (sample.length < MAX_POINTS_FOR_ALL) {
    const { entries, next } = await records.page(kind, MAX_POINTS_FOR_ALL, { facet });
    if (!next) return entries.map(pointOf).reverse();
  }
  return [first, ...sample.filter(({ id }) => id !== first.id)].map(pointOf);
}

/** Kilograms or centimetres over a chart's span. */
export async function readAmountSeries(
  records: Records,
  question: Question,
): Promise<Series<DayValue>> {
  const { kind, span, today, facet } = question;
  // After a flight west, the newest entry can carry a date that is still to come.
  const to = addDays(today, MAX_DAYS_BETWEEN_ZONES);
  const from = span === 'all' ? undefined : lastDays(span, today).from;

  const points = from
    ? (await records.between(kind, { from, to }, { facet })).map(pointOf)
    : await readAllTime(records, question, to);
  const newest = points.at(-1)?.date ?? today;
  return {
    span,
    points,
    days: { from: from ?? points[0]?.date ?? today, to: newest > today ? newest : today },
  };
}
