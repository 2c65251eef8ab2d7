import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { dayScale, type DayValue, gridlinesAround, valueScale } from '#core/charts/axes.ts';
import { dotsPath, linePath, MAX_DOTS } from '#core/charts/paths.ts';
import { useTheme } from '../theme.tsx';
import { space } from '../tokens.ts';
import { ChartFrame } from './ChartFrame.tsx';
import type { ChartProps } from './chartProps.ts';
import { dateLabels } from './dayLabels.ts';
import { GuideLine, Legend } from './guides.tsx';
import { usePlot } from './plot.ts';

const LINE_WIDTH = 3;
const DOT_RADIUS = 4;

interface Props<P extends DayValue> extends ChartProps<P> {
  /** The axis spans at least this much, so that a small wobble looks small. */
  minSpan: number;
  trend?: { points: readonly DayValue[]; label: string };
}

/** Needs at least one point. The goal is drawn only when it lies within the axis. */
export function LineChart<P extends DayValue>({
  points,
  days,
  summary,
  describe,
  formatAxis = String,
  minSpan,
  goal,
  trend,
  tone = 'brand',
}: Props<P>): ReactNode {
  const { colors } = useTheme();
  const trendPoints = trend?.points ?? [];
  const gridlines = gridlinesAround(
    [...points, ...trendPoints].map(({ value }) => value),
    minSpan,
  );
  const plot = usePlot(gridlines.map(formatAxis));

  const xOf = dayScale(days, [plot.left + space.xxs, plot.right - space.xs]);
  const yOf = valueScale(gridlines, [plot.bottom, plot.top]);
  const place = ({ date, value }: DayValue) => ({ date, x: xOf(date), y: yOf(value) });
  const marks = points.map((point) => ({ ...place(point), describe: () => describe(point) }));

  const [low, , high] = gridlines;
  const shownGoal = goal && goal.value >= low && goal.value <= high ? goal : undefined;
  const shownTrend = trendPoints.length > 0 ? trend : undefined;

  return (
    <ChartFrame
      plot={plot}
      tone={tone}
      summary={summary}
      gridlines={gridlines.map((value) => ({ y: yOf(value), text: formatAxis(value) }))}
      dayLabels={dateLabels(days, xOf)}
      marks={marks}
      legend={<Legend trend={shownTrend?.label} goal={shownGoal?.label} />}
    >
      {shownTrend && <GuideLine guide="trend" path={linePath(trendPoints.map(place))} />}
      {shownGoal && (
        <GuideLine guide="goal" path={`M${plot.left} ${yOf(shownGoal.value)}H${plot.right}`} />
      )}
      <Path
        d={linePath(marks)}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {marks.length <= MAX_DOTS && (
        <Path testID="chart-dots" d={dotsPath(marks, DOT_RADIUS)} fill={colors[tone]} />
      )}
    </ChartFrame>
  );
}
