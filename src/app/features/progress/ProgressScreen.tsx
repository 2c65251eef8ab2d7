import { useAtomValue } from 'jotai';
import { type ReactNode, useDeferredValue } from 'react';
import { RoutineCalendar, WorkoutsCard } from '#app/features/history/index.ts';
import { MeasurementsCard } from '#app/features/measurements/index.ts';
import { StepsHistoryCard } from '#app/features/steps/index.ts';
import { StrengthCard } from '#app/features/strength/index.ts';
import { isWeightLoadedAtom, WeightCard } from '#app/features/weight/index.ts';
import { Screen } from '#app/ui/Screen.tsx';
import { copy } from './copy.ts';

/** The weight card fills the first screenful, so these wait until it has been read and drawn. */
function LowerCards(): ReactNode {
  const isTheirTurn = useDeferredValue(useAtomValue(isWeightLoadedAtom), false);
  if (!isTheirTurn) return null;
  return (
    <>
      <StrengthCard />
      <RoutineCalendar />
      <WorkoutsCard />
      <StepsHistoryCard />
      <MeasurementsCard />
    </>
  );
}

export function ProgressScreen(): ReactNode {
  return (
    <Screen title={copy.title}>
      <WeightCard />
      <LowerCards />
    </Screen>
  );
}
