import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import type { WeekPlan } from '#core/training/week.ts';
import { Pill } from '../Pill.tsx';
import { copy } from './copy.ts';

interface Props {
  streak: number | undefined;
  week: WeekPlan | undefined;
}

/** The streak and the weekly goal, each once it has loaded, for a row that wraps. */
export function RoutinePills({ streak, week }: Props): ReactNode {
  return (
    <>
      {streak !== undefined && <Pill icon={Sun} tone="streak" text={copy.routine.streak(streak)} />}
      {week && <Pill icon={CalendarCheck} tone="brand" text={copy.routine.week(week)} />}
    </>
  );
}
