import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { StatusBar } from 'react-native';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { usePorts } from '#app/state/services.ts';
import { LoadingCanvas } from '#app/ui/states.tsx';
import { AlwaysDark } from '#app/ui/theme.tsx';
import { Player } from './Player.tsx';
import { useOpening } from './useOpening.ts';

export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactNode {
  const { screenLock } = usePorts();
  const isFocused = useIsFocused();
  const opening = useOpening(route.params.planId);
  useFocusEffect(useCallback(() => screenLock.keepAwake(), [screenLock]));

  return (
    <AlwaysDark>
      {isFocused && <StatusBar barStyle="light-content" />}
      {opening ? <Player key={opening.plan.id} {...opening} /> : <LoadingCanvas />}
    </AlwaysDark>
  );
}
