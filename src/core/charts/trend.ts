import { type Day, DAY_MS } from '#core/time/day.ts';
import type { DayValue } from './axes.ts';

const MIN_TREND_DAYS = 5;
/** Wide enough to even out a week's swings of water and salt. */
const MIN_REACH_DAYS = 4;
/** Keeps a few neighbours in reach for someone who weighs in weekly or less. */
const REACH_IN_GAPS = 1.5;

interface DayMean extends DayValue {
  dayNumber: number;
}

/** Five readings on one day say no more about the trend than one. */
function dailyMeans(points: readonly DayValue[]): DayMean[] {
  const days = new Map<Day, { sum: number; count: number }>();
  for (const { date, value } of points) {
    const { sum, count } = days.get(date) ?? { sum: 0, count: 0 };
    days.set(date, { sum: sum + value, count: count + 1 });
  }
  return Array.from(days, ([date, { sum, count }]) => ({
    date,
    value: sum / count,
    dayNumber: Date.parse(date) / DAY_MS,
  }));
}

/** The height at `centre` of the least-squares line through the days around it. */
function fittedAt(days: readonly DayMean[], centre: number, reach: number): number {
  const sums = { weight: 0, x: 0, y: 0, xx: 0, xy: 0 };
  for (const { dayNumber, value } of days) {
    const x = (dayNumber - centre) / reach;
    const weight = Math.exp(-(x * x) / 2);
    sums.weight += weight;
    sums.x += weight * x;
    sums.y += weight * value;
    sums.xx += weight * x * x;
    sums.xy += weight * x * value;
  }

  const spread = sums.weight * sums.xx - sums.x * sums.x;
  const standsAlone = spread < Number.EPSILON;
  return standsAlone ? sums.y / sums.weight : (sums.y * sums.xx - sums.x * sums.xy) / spread;
}

/**
 * A smoothed value for each day of `points`, which come oldest first, or none for too few days.
 * It fits a line locally, because a moving average would trail behind a steady change.
 */
export function smoothedTrend(points: readonly DayValue[]): DayValue[] {
  const days = dailyMeans(points);
  const first = days[0];
  const last = days.at(-1);
  if (!first || !last || days.length < MIN_TREND_DAYS) return [];

  const meanGap = (last.dayNumber - first.dayNumber) / (days.length - 1);
  const reach = Math.max(MIN_REACH_DAYS, REACH_IN_GAPS * meanGap);
  return days.map(({ date, dayNumber }) => ({ date, value: fittedAt(days, dayNumber, reach) }));
}
