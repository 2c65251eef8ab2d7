import { readProfile } from '#app/data/profile.ts';
import type { Records } from '#app/data/store/records.ts';
import { readAmountSeries } from '#app/data/tracking/amountSeries.ts';
import type { ChartSpan } from '#core/charts/span.ts';
import { type Pace, partOf } from '#core/pace.ts';
import type { Kind } from '#core/records/kinds.ts';
import type { Report } from '#core/report/report.ts';
import { stepTotals } from '#core/steps/stepTotals.ts';
import { type Day, lastDays } from '#core/time/day.ts';
import { sessionsOf } from '#core/training/sessions.ts';
import { readHistory } from './eachPage.ts';

const KINDS_READ = 7;

export async function readReport(
  records: Records,
  { span, today }: { span: ChartSpan; today: Day },
  pace: Pace,
): Promise<Report> {
  const from = span === 'all' ? undefined : lastDays(span, today).from;
  let kindsRead = 0;
  function read<K extends Kind>(kind: K, facet?: string) {
    kindsRead += 1;
    const kindPace = partOf(pace, (kindsRead - 1) / KINDS_READ, kindsRead / KINDS_READ);
    return readHistory(records, { kind, facet, from }, kindPace);
  }

  const weights = await read('weight');
  const measurements = await read('measurement');
  const injections = await read('injection');
  const steps = stepTotals(await read('stepDay'));
  const sessions = sessionsOf(await read('plan', 'completed'), await read('feedback'));
  const chairStands = await read('chairStand');
  const chart = await readAmountSeries(records, { kind: 'weight', span, today });

  const firsts = [weights[0], measurements[0], steps[0], chairStands[0]];
  const [firstDay = today] = [...firsts, injections[0]?.taken, sessions[0]?.completion]
    .map((first) => first?.date ?? today)
    .sort();

  return {
    today,
    days: { from: from ?? firstDay, to: chart.days.to },
    profile: await readProfile(records),
    weights,
    weightPoints: chart.points,
    measurements,
    injections,
    steps,
    sessions,
    chairStands,
  };
}
