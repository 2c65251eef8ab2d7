import { useAtomValue } from 'jotai';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useWorkoutGate } from '#app/state/workoutGate.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { Bullets } from '#app/ui/workout/Bullets.tsx';
import { copy as workoutCopy } from '#app/ui/workout/copy.ts';
import { GateSheet } from '#app/ui/workout/GateSheet.tsx';
import { MoveSteps } from '#app/ui/workout/MoveSteps.tsx';
import { STOP_SIGNS } from '#core/safety/wording.ts';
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
          <Notice title={workoutCopy.stopSigns}>
            <Bullets items={STOP_SIGNS} variant="caption" />
          </Notice>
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
