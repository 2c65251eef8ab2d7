import type { DayRange } from '#core/time/day.ts';

export const DAY_SPANS = [7, 30, 90] as const;
export type DaySpan = (typeof DAY_SPANS)[number];

export const CHART_SPANS = [...DAY_SPANS, 'all'] as const;
export type ChartSpan = (typeof CHART_SPANS)[number];

/** What a chart shows for a span: its days, and the points in them, oldest first. */
export interface Series<P> {
  span: ChartSpan;
  days: DayRange;
  points: P[];
}
