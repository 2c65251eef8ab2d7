import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { useAskForPlan } from '#app/state/coach/questions.ts';
import { useIsOnline } from '#app/state/useIsOnline.ts';
import { planOnTableAtom } from '#app/state/workout/plans.ts';
import { Chip } from '#app/ui/Chip.tsx';
import { Row } from '#app/ui/layout.tsx';
import { copy } from './copy.ts';

export function QuickChips(): ReactNode {
  const navigation = useAppNavigation();
  const plan = useAtomValue(planOnTableAtom);
  const isOnline = useIsOnline();
  const send = useAskForPlan();
  const { lighter, swap, extra } = copy.chips;

  // Plan Review can do both with no connection.
  function changePlan(text: string) {
    if (plan && !isOnline) navigation.navigate('PlanReview', { planId: plan.id });
    else send(text);
  }

  return (
    <Row gap="xxs" wraps>
      <Chip label={lighter} onPress={() => changePlan(lighter)} />
      <Chip label={swap} onPress={() => changePlan(swap)} />
      <Chip label={extra} onPress={() => send(extra)} />
    </Row>
  );
}
