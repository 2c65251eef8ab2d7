import type { DayValue } from '#core/charts/axes.ts';
import type { DayRange } from '#core/time/day.ts';
import type { Tone } from '../tokens.ts';

export interface ChartProps<P extends DayValue> {
  /** Oldest first, and all within `days`. */
  points: readonly P[];
  days: DayRange;
  /** What the chart shows, in a sentence for screen readers. */
  summary: string;
  /** The words for a point that is touched. */
  describe: (point: P) => string;
  formatAxis?: (value: number) => string;
  goal?: { value: number; label: string };
  tone?: Tone;
}
