import type { DayValue } from '#core/charts/axes.ts';
import type { Value } from '#core/records/kinds.ts';
import type { Profile } from '#core/records/kinds/profile.ts';
import type { StepTotal } from '#core/steps/stepTotals.ts';
import type { Day, DayRange } from '#core/time/day.ts';
import type { Session } from '#core/training/sessions.ts';

/** What was logged in a period. Every list is oldest first. */
export interface Report {
  today: Day;
  days: DayRange;
  profile: Pick<Profile, 'units' | 'weightUnit'>;
  weights: Value<'weight'>[];
  /** The kilograms to chart: a sample, where the history is long. */
  weightPoints: DayValue[];
  measurements: Value<'measurement'>[];
  injections: Value<'injection'>[];
  steps: StepTotal[];
  sessions: Session[];
  chairStands: Value<'chairStand'>[];
}
