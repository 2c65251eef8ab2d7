import { scaleLinear, scaleUtc } from 'd3-scale';
import { addDays, type Day, type DayRange, daysBetween } from '#core/time/day.ts';

export interface DayValue {
  date: Day;
  value: number;
}

/** Where an axis starts and ends on the page. */
export type Extent = [start: number, end: number];
export type Gridlines = [low: number, middle: number, high: number];

/** An axis spans at least this much, so that daily wobble looks small. */
export const MIN_AXIS_KG = 4;
export const MIN_AXIS_CM = 6;

/** Steps this fine leave little of the plot empty once both ends are rounded outwards. */
const ROUNDING_STEPS = 6;

function roundStep(low: number, high: number): number {
  const [first = 0, second = 0] = scaleLinear([low, high], [0, 1]).ticks(ROUNDING_STEPS);
  return Math.max(1, Math.round(second - first));
}

/** Three evenly spaced round numbers that hold all of `values`, at least `minSpan` end to end. */
export function gridlinesAround(values: readonly number[], minSpan: number): Gridlines {
  const least = Math.min(...values);
  const most = Math.max(...values);
  const margin = Math.max(0, minSpan - (most - least)) / 2;
  const step = roundStep(least - margin, most + margin);
  let low = Math.floor((least - margin) / step) * step;
  let high = Math.ceil((most + margin) / step) * step;

  const isMiddleRound = (high - low) % (2 * step) === 0;
  if (!isMiddleRound) {
    if (least - low < high - most) low -= step;
    else high += step;
  }
  return [low, (low + high) / 2, high];
}

/** For bars, whose length only means something from zero. */
export function gridlinesFromZero(values: readonly number[]): Gridlines {
  const half = Math.max(1, ...values) / 2;
  const step = roundStep(0, half);
  const middle = Math.ceil(half / step) * step;
  return [0, middle, 2 * middle];
}

export function valueScale([low, , high]: Gridlines, extent: Extent): (value: number) => number {
  return scaleLinear([low, high], extent);
}

/** A true time axis: a week with no entries is as wide as any other. A lone day is centred. */
export function dayScale({ from, to }: DayRange, extent: Extent): (day: Day) => number {
  const scale = scaleUtc([Date.parse(from), Date.parse(to)], extent);
  return (day) => scale(Date.parse(day));
}

/** At most `count` days spread evenly over a range, both ends included. */
export function spreadDays({ from, to }: DayRange, count: number): Day[] {
  const length = daysBetween(from, to);
  const gaps = Math.min(count - 1, length);
  if (gaps < 1) return [to];
  return Array.from({ length: gaps + 1 }, (_, index) =>
    addDays(from, Math.round((index * length) / gaps)),
  );
}
