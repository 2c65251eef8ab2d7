import type { ReactNode } from 'react';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { ProgressBar } from '#app/ui/ProgressBar.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { Text } from '#app/ui/Text.tsx';
import { MovePoster } from '#app/ui/workout/MovePoster.tsx';
import { CHAIR_STAND_MOVE_ID, CHAIR_STAND_SECONDS } from '#core/training/chairStand.ts';
import { copy } from './copy.ts';

const POSTER_SIZE = 260;

interface Props {
  phase: 'ready' | 'go';
  secondsLeft: number;
  onStop: () => void;
}

export function CountTimer({ phase, secondsLeft, onStop }: Props): ReactNode {
  const isCounting = phase === 'go';
  return (
    <Screen
      title={copy.stands.title}
      footer={<Button label={copy.timer.cancel} variant="tinted" isLarge onPress={onStop} />}
    >
      <Card>
        <Text variant="cardTitle" align="center" isLive>
          {copy.timer[phase]}
        </Text>
        <Text variant="timer" align="center" color={isCounting ? 'brand' : 'inkSoft'}>
          {secondsLeft}
        </Text>
        <ProgressBar
          label={copy.timer.label}
          share={isCounting ? 1 - secondsLeft / CHAIR_STAND_SECONDS : 0}
        />
      </Card>
      <Stack align="center">
        <MovePoster exerciseId={CHAIR_STAND_MOVE_ID} size={POSTER_SIZE} />
      </Stack>
    </Screen>
  );
}
