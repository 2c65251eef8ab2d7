import type { Day, DayRange } from '#core/time/day.ts';

export interface DailySteps {
  date: Day;
  steps: number;
}

export interface StepSource {
  requestAccess(): Promise<'asked' | 'denied' | 'unavailable'>;
  /** Where access is granted once the system has stopped asking. */
  openSettings(): Promise<void>;
  /** HealthKit hides a refusal to read, so a missing day means "unknown", never zero. */
  dailyTotals(days: DayRange, zone: string): Promise<DailySteps[]>;
}
