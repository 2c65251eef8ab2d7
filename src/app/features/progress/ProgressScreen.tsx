import type { ReactNode } from 'react';
import { RoutineCalendar, WorkoutsCard } from '#app/features/history/index.ts';
import { MeasurementsCard } from '#app/features/measurements/index.ts';
import { StepsHistoryCard } from '#app/features/steps/index.ts';
import { WeightCard } from '#app/features/weight/index.ts';
import { Screen } from '#app/ui/Screen.tsx';
import { copy } from './copy.ts';

export function ProgressScreen(): ReactNode {
  return (
    <Screen title={copy.title}>
      <WeightCard />
      <RoutineCalendar />
      <WorkoutsCard />
      <StepsHistoryCard />
      <MeasurementsCard />
    </Screen>
  );
}
