import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { readWorkoutDay } from '#app/data/workout/workoutDay.ts';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { entitlementAtom, isEntitledAtom } from '#app/state/account/access.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { todayAtom } from '#app/state/time.ts';
import { LoadingCanvas } from '#app/ui/states.tsx';
import { copy } from './copy.ts';
import { usePlanNavigation } from './usePlanNavigation.ts';

/** The app icon's shortcut. It starts nothing by itself: a paused workout opens paused. */
export function StartWorkoutScreen({ navigation }: ScreenProps<'StartWorkout'>): ReactNode {
  const { askCoach } = usePlanNavigation();
  const isEntitled = useAtomValue(isEntitledAtom);
  // An atom of its own, because a shared one would first give the answer from before the app slept.
  const [dayAtom] = useState(() =>
    liveAtom([], (records, get) => readWorkoutDay(records, get(todayAtom))),
  );
  const day = useAtomValue(dayAtom);
  const isKnown = useAtomValue(entitlementAtom) !== undefined && day !== undefined;

  const moveOn = useEffectEvent(() => {
    if (day?.next) {
      const { id: planId, status } = day.next;
      navigation.popTo(status === 'in_progress' ? 'Player' : 'PlanReview', { planId });
    } else if (isEntitled) {
      askCoach(day?.doneToday.length ? copy.extra : undefined);
    } else {
      navigation.popTo('Paywall');
    }
  });
  useEffect(() => {
    if (isKnown) moveOn();
  }, [isKnown]);

  return <LoadingCanvas />;
}
