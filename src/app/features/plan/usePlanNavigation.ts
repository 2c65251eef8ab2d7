import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { isEntitledAtom } from '#app/state/account/access.ts';
import { useAskForPlan } from '#app/state/coach/questions.ts';
import { admittedPlanIdAtom } from '#app/state/workout/plans.ts';

interface PlanNavigation {
  /** Plan edits and new plans need the trial or Pro. Without it, this opens the paywall. */
  withPro: (work: () => void) => void;
  /** Asks for today's plan, or sends this text, and goes to where the coach replies. */
  askCoach: (text?: string) => void;
  /** Only for a plan that has passed the workout gate. */
  play: (planId: string) => void;
}

export function usePlanNavigation(): PlanNavigation {
  const navigation = useAppNavigation();
  const isEntitled = useAtomValue(isEntitledAtom);
  const askForPlan = useAskForPlan();
  const admit = useSetAtom(admittedPlanIdAtom);

  const withPro = useCallback(
    (work: () => void) => (isEntitled ? work() : navigation.navigate('Paywall')),
    [isEntitled, navigation],
  );

  return {
    withPro,
    askCoach: (text) =>
      withPro(() => {
        askForPlan(text);
        navigation.popTo('Tabs', { screen: 'Coach' });
      }),
    play(planId) {
      admit(planId);
      navigation.navigate('Player', { planId }, { pop: true });
    },
  };
}
