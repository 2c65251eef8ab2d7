import { useAtomValue } from 'jotai';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { Loading } from '#app/ui/states.tsx';
import { copy } from './copy.ts';
import { NoWorkouts } from './NoWorkouts.tsx';
import { WorkoutRow } from './WorkoutRow.tsx';

const SHOWN_WORKOUTS = 3;

const recentAtom = liveAtom(['completedPlans'], (records) =>
  records.latest('plan', SHOWN_WORKOUTS, { facet: 'completed' }),
);

function RecentWorkouts(): ReactNode {
  const navigation = useAppNavigation();
  const plans = useAtomValue(recentAtom);
  if (!plans) return <Loading />;

  return (
    <Stack gap="xxs">
      {plans.length === 0 && <NoWorkouts />}
      <Stack gap="none">
        {plans.map((plan) => (
          <WorkoutRow key={plan.id} plan={plan} />
        ))}
      </Stack>
      {plans.length > 0 && (
        <Button label={copy.all} variant="tinted" onPress={() => navigation.navigate('Workouts')} />
      )}
      <Button label={copy.moves} variant="plain" onPress={() => navigation.navigate('Moves')} />
    </Stack>
  );
}

export function WorkoutsCard(): ReactNode {
  return (
    <Card title={copy.title} icon={Dumbbell}>
      <RecentWorkouts />
    </Card>
  );
}
