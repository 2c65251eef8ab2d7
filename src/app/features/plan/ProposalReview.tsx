import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import type { Plan } from '#app/data/workout/plans.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { useConstraints } from '#app/state/workout/plans.ts';
import type { WorkoutGate } from '#app/state/workout/useWorkoutGate.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Fill, Row, Stack } from '#app/ui/layout.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { StopSigns } from '#app/ui/workout/StopSigns.tsx';
import { copy } from './copy.ts';
import { PlanFacts } from './PlanFacts.tsx';
import { SwappableMoves } from './SwappableMoves.tsx';
import { UnfitPlan } from './UnfitPlan.tsx';
import { usePlanNavigation } from './usePlanNavigation.ts';
import { useProposal } from './useProposal.ts';

const words = copy.review;

export function ProposalReview({ plan, gate }: { plan: Plan; gate: WorkoutGate }): ReactNode {
  const navigation = useAppNavigation();
  const { isStacked } = useTheme();
  const { withPro } = usePlanNavigation();
  const constraints = useConstraints(plan);
  const { workout, ...proposal } = useProposal(plan, constraints);

  const title = plan.source === 'extra' ? copy.extra : copy.title;
  const discard = <Button label={words.discard} variant="plain" onPress={proposal.discard} />;
  const topBar = (
    <>
      <Fill />
      {discard}
    </>
  );
  if (!workout) {
    return (
      <Screen title={title} topBar={topBar}>
        <UnfitPlan />
      </Screen>
    );
  }

  const lighter = (
    <Button label={words.lighter} variant="tinted" onPress={() => withPro(proposal.makeLighter)} />
  );
  const footer = (
    <Row>
      {!isStacked && <Fill>{lighter}</Fill>}
      <Fill>
        <Button label={words.approve} onPress={() => gate.pass(() => proposal.approve(workout))} />
      </Fill>
    </Row>
  );

  return (
    <Screen title={title} topBar={topBar} footer={footer}>
      <PlanFacts workout={workout} minutes={workout.totalMinutes} />
      {isStacked && lighter}
      {proposal.isRefitted && <Notice message={words.refitted} />}
      <Stack gap="xxs">
        <Text variant="caption" color="brand">
          {words.reason}
        </Text>
        <Text color="inkSoft">{proposal.reason}</Text>
      </Stack>
      <SwappableMoves workout={workout} constraints={constraints} onSwap={proposal.takeSwap} />
      <Card>
        <StopSigns />
      </Card>
      <Button
        label={words.browse}
        icon={LibraryBig}
        variant="plain"
        onPress={() => navigation.navigate('Moves')}
      />
    </Screen>
  );
}
