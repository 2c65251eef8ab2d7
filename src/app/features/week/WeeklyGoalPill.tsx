import { useAtomValue } from 'jotai';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { Pill } from '#app/ui/Pill.tsx';
import { weekAtom } from './atoms.ts';
import { copy } from './copy.ts';

export function WeeklyGoalPill(): ReactNode {
  const week = useAtomValue(weekAtom);
  return week && <Pill icon={CalendarCheck} tone="brand" text={copy.goalPill(week)} />;
}
