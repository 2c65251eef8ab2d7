import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { dayScale, type DayValue, gridlinesFromZero, valueScale } from '#core/charts/axes.ts';
import { barsPath, checksPath } from '#core/charts/paths.ts';
import { daysBetween, WEEKDAYS } from '#core/time/day.ts';
import { formatCount } from '#core/words.ts';
import { useTheme } from '../theme.tsx';
import { space } from '../tokens.ts';
import { ChartFrame } from './ChartFrame.tsx';
import type { ChartProps } from './chartProps.ts';
import { dateLabels, weekdayLabels } from './dayLabels.ts';
import { GuideLine, Legend } from './guides.tsx';
import { usePlot } from './plot.ts';

const BAR_SHARE = 0.64;
const CHECK_STROKE_SHARE = 0.2;

export interface Bar extends DayValue {
  /** Puts a check mark over the bar. */
  isChecked?: boolean;
}

/** One bar a day, from zero. A day without a point is left empty. */
export function BarChart<P extends Bar>({
  points,
  days,
  summary,
  describe,
  formatAxis = formatCount,
  goal,
  tone = 'brand',
}: ChartProps<P>): ReactNode {
  const { colors } = useTheme();
  const gridlines = gridlinesFromZero([goal?.value ?? 0, ...points.map(({ value }) => value)]);
  const plot = usePlot(gridlines.map(formatAxis));

  const dayCount = daysBetween(days.from, days.to) + 1;
  const dayWidth = (plot.right - plot.left) / dayCount;
  const barWidth = dayWidth * BAR_SHARE;
  const checkWidth = Math.min(barWidth, space.sm);
  const xOf = dayScale(days, [plot.left + dayWidth / 2, plot.right - dayWidth / 2]);
  const yOf = valueScale(gridlines, [plot.bottom, plot.top]);

  const marks = points.map((point) => ({
    ...point,
    x: xOf(point.date),
    y: yOf(point.value),
    describe: () => describe(point),
  }));
  const checks = marks
    .filter(({ isChecked }) => isChecked)
    .map(({ x, y }) => ({ x, y: y - space.xxs - checkWidth / 2 }));

  return (
    <ChartFrame
      plot={plot}
      tone={tone}
      summary={summary}
      gridlines={gridlines.map((value) => ({ y: yOf(value), text: formatAxis(value) }))}
      dayLabels={
        dayCount <= WEEKDAYS.length ? weekdayLabels(days, xOf, dayWidth) : dateLabels(days, xOf)
      }
      marks={marks}
      legend={<Legend goal={goal?.label} />}
    >
      {goal && <GuideLine guide="goal" path={`M${plot.left} ${yOf(goal.value)}H${plot.right}`} />}
      <Path testID="chart-bars" d={barsPath(marks, barWidth, plot.bottom)} fill={colors[tone]} />
      <Path
        d={checksPath(checks, checkWidth)}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={Math.max(1.25, checkWidth * CHECK_STROKE_SHARE)}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </ChartFrame>
  );
}
