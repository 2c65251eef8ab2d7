import type { DailySteps, StepSource } from '#app/ports/StepSource.ts';
import { setting } from './setting.ts';

export function scriptedSteps(): StepSource {
  const days = setting<DailySteps[]>('steps', []);
  return {
    requestAccess: () => Promise.resolve('asked'),
    openSettings: () => Promise.resolve(),
    dailyTotals: ({ from, to }) =>
      Promise.resolve(days.get().filter(({ date }) => date >= from && date <= to)),
  };
}
