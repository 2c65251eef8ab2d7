import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { abandonPlan } from '#app/data/workout/plans.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { useRecords } from '#app/state/services.ts';
import { useToast } from '#app/state/toast.ts';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { Sheet } from '#app/ui/Sheet.tsx';
import { Text } from '#app/ui/Text.tsx';
import { copy as workoutCopy } from '#app/ui/workout/copy.ts';
import { copy } from './copy.ts';

const words = { ...workoutCopy.quit, ...copy.quit };

interface Props {
  planId: string;
  onAsk: () => void;
  onStay: () => void;
}

/** Asks before the player is left, by its button or by Android's back. */
export function QuitGuard({ planId, onAsk, onStay }: Props): ReactNode {
  const navigation = useAppNavigation();
  const records = useRecords();
  const toast = useToast();
  const [step, setStep] = useState<'staying' | 'asking' | 'leaving'>('staying');

  usePreventRemove(step !== 'leaving', () => {
    onAsk();
    setStep('asking');
  });
  useEffect(() => {
    if (step === 'leaving') navigation.popTo('Tabs', { screen: 'Today' });
  }, [step, navigation]);

  const end = useAction(async () => {
    setStep('staying');
    await abandonPlan(records, planId);
    setStep('leaving');
    toast({ text: words.ended });
  });

  function stay() {
    setStep('staying');
    onStay();
  }

  if (step !== 'asking') return null;
  return (
    <Sheet title={words.title} onClose={() => setStep('staying')}>
      <Text>{words.message}</Text>
      <Stack gap="xs">
        <Button label={words.stay} onPress={stay} />
        <Button label={words.later} variant="tinted" onPress={() => setStep('leaving')} />
        <Button label={words.end} variant="tinted" onPress={end.run} />
      </Stack>
    </Sheet>
  );
}
