import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAtomValue } from 'jotai';
import { AppState } from 'react-native';
import { savePlayback } from '#app/data/workout/playback.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { servicesAtom, usePorts } from '#app/state/services.ts';
import { useToast } from '#app/state/toast.ts';
import { advance, pause, type Playback } from '#core/session/playback.ts';
import { SECOND_MS } from '#core/time/day.ts';
import { copy } from './copy.ts';

/** Divides every second and half second, so that counts come evenly. */
const TICK_MS = 250;
const SAVE_EVERY_MS = 2 * SECOND_MS;

export type Change = (playback: Playback, nowMs: number) => Playback;

function useSaving(planId: string, playback: Playback): void {
  const services = useAtomValue(servicesAtom);
  const toast = useToast();

  const save = useEffectEvent(() => {
    savePlayback(services, planId, playback).catch((error: unknown) => {
      services.ports.crashes.report(error);
      toast({ text: copy.unsaved.place });
    });
  });

  const { workout, index, elapsedMs, extraRestMs, clockMs } = playback;
  const checkpoint = clockMs === null ? 'paused' : Math.floor(elapsedMs / SAVE_EVERY_MS);
  useEffect(() => save(), [workout, index, extraRestMs, checkpoint]);
}

/** Runs a workout by the clock, saves it as it goes, and pauses it when it is out of sight. */
export function usePlayback(
  planId: string,
  initial: Playback,
): [Playback, (change: Change) => void] {
  const { clock } = usePorts();
  const navigation = useAppNavigation();
  const [playback, setPlayback] = useState(initial);
  const isRunning = playback.clockMs !== null;

  const apply = useCallback(
    (change: Change) => {
      const nowMs = clock.now();
      setPlayback((current) => change(advance(current, nowMs), nowMs));
    },
    [clock],
  );

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => apply((current) => current), TICK_MS);
    const stopWatchingFocus = navigation.addListener('blur', () => apply(pause));
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') apply(pause);
    });
    return () => {
      clearInterval(timer);
      stopWatchingFocus();
      appState.remove();
    };
  }, [isRunning, apply, navigation]);

  useSaving(planId, playback);
  return [playback, apply];
}
