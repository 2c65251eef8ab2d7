import { type Weekday, WEEKDAYS } from '#core/time/day.ts';
import { shortWeekday, WEEKDAY_NAMES } from '#core/time/format.ts';
import type { Option } from './choices.tsx';

export const WEEKDAY_OPTIONS: Option<Weekday>[] = WEEKDAYS.map((weekday) => ({
  value: weekday,
  label: shortWeekday(weekday),
  spokenLabel: WEEKDAY_NAMES[weekday],
}));
