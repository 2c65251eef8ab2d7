import { useAtomValue } from 'jotai';
import { readWorkoutDay } from '#app/data/workout/workoutDay.ts';
import { isEntitledAtom } from '#app/state/account/access.ts';
import { checkInAtom } from '#app/state/coach/checkIn.ts';
import { useAskForPlan } from '#app/state/coach/questions.ts';
import { useRecords } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';
import type { Value } from '#core/records/kinds.ts';

export type Answers = Omit<Value<'checkIn'>, 'date'>;

interface CheckIn {
  /** Undefined while loading, and null until today's is answered. */
  answers: Answers | null | undefined;
  /** Also fits a plan to the answers, unless today's workout is under way or done. */
  save: (answers: Answers) => Promise<void>;
}

export function useCheckIn(): CheckIn {
  const records = useRecords();
  const date = useAtomValue(todayAtom);
  const isEntitled = useAtomValue(isEntitledAtom);
  const askForPlan = useAskForPlan();

  async function save(answers: Answers) {
    await records.put('checkIn', date, { ...answers, date });
    const { next, doneToday } = await readWorkoutDay(records, date);
    const isUnderWay = next?.status === 'in_progress' && next.date === date;
    if (isEntitled && !isUnderWay && doneToday.length === 0) askForPlan();
  }

  return { answers: useAtomValue(checkInAtom), save };
}
