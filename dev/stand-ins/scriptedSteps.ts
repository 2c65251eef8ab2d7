import type { DailySteps, StepSource } from '#app/ports/StepSource.ts';
import type { Day } from '#core/time/day.ts';
import { type Setting, setting } from './setting.ts';

/** `hidden` is a refusal as iOS gives it: the request succeeds, and every day comes back empty. */
export type StepAccess = 'allowed' | 'denied' | 'hidden' | 'missing';

export interface ScriptedSteps extends StepSource {
  access: Setting<StepAccess>;
  walk(date: Day, steps: number): void;
}

/** A health store that holds whatever has been walked into it. */
export function scriptedSteps(keep = setting): ScriptedSteps {
  const access = keep<StepAccess>('stepAccess', 'allowed');
  const days = keep<DailySteps[]>('steps', []);

  return {
    access,
    walk(date, steps) {
      const earlier = days.get().find((day) => day.date === date)?.steps ?? 0;
      days.set([
        ...days.get().filter((day) => day.date !== date),
        { date, steps: earlier + steps },
      ]);
    },
    requestAccess() {
      if (access.get() === 'missing') {
        return Promise.reject(new Error('The health module is missing'));
      }
      return Promise.resolve(access.get() === 'denied' ? 'denied' : 'asked');
    },
    openSettings() {
      if (access.get() !== 'missing') access.set('allowed');
      return Promise.resolve();
    },
    dailyTotals({ from, to }) {
      if (access.get() === 'hidden') return Promise.resolve([]);
      if (access.get() !== 'allowed') return Promise.reject(new Error('Steps cannot be read'));
      return Promise.resolve(days.get().filter(({ date }) => date >= from && date <= to));
    },
  };
}
