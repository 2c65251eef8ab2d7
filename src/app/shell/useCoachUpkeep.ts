import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { isEntitledAtom } from '#app/state/account/access.ts';
import { coachSetbackAtom } from '#app/state/coach/questions.ts';
import { todayAtom } from '#app/state/time.ts';
import { useIsOnline } from '#app/state/useIsOnline.ts';
import { planOnTableAtom } from '#app/state/workout/plans.ts';

/** Takes down "Coach needs a connection" and its like once they are out of date. */
export function useCoachUpkeep(): void {
  const setSetback = useSetAtom(coachSetbackAtom);
  const today = useAtomValue(todayAtom);
  const isEntitled = useAtomValue(isEntitledAtom);
  const planId = useAtomValue(planOnTableAtom)?.id;
  const isOnline = useIsOnline();

  useEffect(() => setSetback(null), [today, isEntitled, planId, setSetback]);
  useEffect(() => {
    if (isOnline) setSetback(null);
  }, [isOnline, setSetback]);
}
