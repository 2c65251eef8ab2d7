import { useAtomValue } from 'jotai';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useWorkoutGate } from '#app/state/workout/useWorkoutGate.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { GateSheet } from '#app/ui/workout/GateSheet.tsx';
import { MoveSteps } from '#app/ui/workout/MoveSteps.tsx';
import { StopSigns } from '#app/ui/workout/StopSigns.tsx';
import { mayCountAtom } from './atoms.ts';
import { copy } from './copy.ts';
import { EarlierCounts } from './EarlierCounts.tsx';

interface Props {
  onStart: () => void;
  onEnter: () => void;
}

export function CountIntro({ onStart, onEnter }: Props): ReactNode {
  const mayCount = useAtomValue(mayCountAtom);
  const gate = useWorkoutGate();
  const start = (
    <Button label={copy.stands.start} icon={Timer} onPress={() => gate.pass(onStart)} />
  );

  return (
    <Screen title={copy.stands.title} footer={mayCount && start}>
      {mayCount ? (
        <>
          <Card>
            <MoveSteps steps={copy.stands.steps} />
          </Card>
          <Card>
            <StopSigns />
          </Card>
          <Button label={copy.stands.enter} variant="plain" onPress={onEnter} />
        </>
      ) : (
        <Notice {...copy.stands.notOffered} />
      )}
      <EarlierCounts />
      {gate.question && <GateSheet {...gate.question} />}
    </Screen>
  );
}
