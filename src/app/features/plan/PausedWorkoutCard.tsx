import { useAtomValue } from 'jotai';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { abandonPlan, type Plan } from '#app/data/workout/plans.ts';
import { useRecords } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';
import { useToast } from '#app/state/toast.ts';
import { useAction } from '#app/state/useAction.ts';
import { useWorkoutGate } from '#app/state/workout/useWorkoutGate.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { ConfirmSheet } from '#app/ui/Sheet.tsx';
import { copy as workoutCopy } from '#app/ui/workout/copy.ts';
import { GateSheet } from '#app/ui/workout/GateSheet.tsx';
import { copy } from './copy.ts';
import { SavedPlace } from './SavedPlace.tsx';
import { usePlanNavigation } from './usePlanNavigation.ts';

const { quit } = workoutCopy;

export function PausedWorkoutCard({ plan }: { plan: Plan }): ReactNode {
  const records = useRecords();
  const toast = useToast();
  const gate = useWorkoutGate();
  const { play, askCoach } = usePlanNavigation();
  const isLeftOver = plan.date < useAtomValue(todayAtom);
  const [isAsking, setIsAsking] = useState(false);

  const end = useAction(async () => {
    setIsAsking(false);
    await abandonPlan(records, plan.id);
    toast({ text: quit.ended });
  });

  return (
    <Card isTinted title={copy.card.pausedTitle}>
      <SavedPlace plan={plan} />
      <Stack gap="xxs">
        <Button label={copy.resume} icon={Play} onPress={() => gate.pass(() => play(plan.id))} />
        {isLeftOver && <Button label={copy.getPlan} variant="outlined" onPress={askCoach} />}
        <Button label={copy.card.end} variant="plain" onPress={() => setIsAsking(true)} />
      </Stack>
      {gate.question && <GateSheet {...gate.question} />}
      {isAsking && (
        <ConfirmSheet
          title={quit.title}
          message={quit.message}
          confirmLabel={quit.end}
          onConfirm={end.run}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
