import type { ReactNode } from 'react';
import type { DayValue } from '#core/charts/axes.ts';
import type { Series } from '#core/charts/span.ts';
import { smoothedTrend } from '#core/charts/trend.ts';
import { distinct } from '#core/lists.ts';
import { type Day, daysBetween } from '#core/time/day.ts';
import { formatDay, formatFullDate } from '#core/time/format.ts';
import {
  amountIn,
  formatAmount,
  formatAxisAmount,
  formatChange,
} from '#core/units/formatAmount.ts';
import type { Unit } from '#core/units/units.ts';
import { dotted } from '#core/words.ts';
import { LineChart } from '../charts/LineChart.tsx';
import { Stack } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { copy } from './copy.ts';

/** Every amount here is in stored kilograms or centimetres. */
interface Props {
  name: string;
  series: Series<DayValue>;
  unit: Unit;
  minSpan: number;
  goal?: number;
  today: Day;
}

/** Entries at both ends of a 30-day chart are 29 days apart, which anyone would call 30. */
function lengthInDays({ span }: Series<DayValue>, from: Day, to: Day): number {
  const apart = daysBetween(from, to);
  return apart + 1 === span ? span : apart;
}

/** A weight or a measurement over time, under a sentence that says the same. */
export function AmountChart({ name, series, unit, minSpan, goal, today }: Props): ReactNode {
  const first = series.points[0];
  const last = series.points.at(-1);
  if (!first || !last) return <Text color="inkSoft">{copy.nothingIn(series.span)}</Text>;

  const change = formatChange(last.value - first.value, unit);
  const sentence =
    first === last
      ? copy.oneEntry
      : copy.change(change, lengthInDays(series, first.date, last.date));
  const ends = distinct([first, last]).map(({ date, value }) =>
    copy.amountOn(formatAmount(value, unit), formatFullDate(date)),
  );
  const points = series.points.map(({ date, value }) => ({
    date,
    stored: value,
    value: amountIn(value, unit),
  }));

  return (
    <Stack gap="xs">
      <Text>{sentence}</Text>
      <LineChart
        points={points}
        days={series.days}
        summary={copy.spokenChart(name, ends, sentence)}
        describe={({ date, stored }) => dotted(formatAmount(stored, unit), formatDay(date, today))}
        formatAxis={(amount) => formatAxisAmount(amount, unit)}
        minSpan={amountIn(minSpan, unit)}
        trend={{ points: smoothedTrend(points), label: copy.trend }}
        goal={
          goal === undefined
            ? undefined
            : { value: amountIn(goal, unit), label: copy.goal(formatAmount(goal, unit)) }
        }
      />
    </Stack>
  );
}
