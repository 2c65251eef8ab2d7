import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { usePorts } from '#app/state/services.ts';
import { useToast } from '#app/state/toast.ts';
import { useVoice } from '#app/state/workout/useVoice.ts';
import { SECOND_MS } from '#core/time/day.ts';
import { CHAIR_STAND_SECONDS } from '#core/training/chairStand.ts';
import { copy } from './copy.ts';

const LEAD_IN_SECONDS = 8;
const TOTAL_SECONDS = LEAD_IN_SECONDS + CHAIR_STAND_SECONDS;
const TICK_MS = 100;

export interface CountTimer {
  /** Null until it is started, and again once it is stopped. */
  phase: 'ready' | 'go' | 'finish' | null;
  /** Of this phase. */
  secondsLeft: number;
  start: () => void;
  stop: () => void;
}

function phaseAt(seconds: number): CountTimer['phase'] {
  if (seconds < LEAD_IN_SECONDS) return 'ready';
  return seconds < TOTAL_SECONDS ? 'go' : 'finish';
}

/** Times the count by the clock. A count cannot be paused, so leaving the app stops it. */
export function useCountTimer(): CountTimer {
  const { clock, screenLock } = usePorts();
  const toast = useToast();
  const [startedAtMs, setStartedAtMs] = useState<number | null>(null);
  const [seconds, setSeconds] = useState(0);
  const phase = startedAtMs === null ? null : phaseAt(seconds);
  const isFinished = phase === 'finish';

  function start() {
    setSeconds(0);
    setStartedAtMs(clock.now());
  }

  function stop() {
    setStartedAtMs(null);
    toast({ text: copy.timer.stopped });
  }
  const onLeftApp = useEffectEvent(stop);

  useEffect(() => {
    if (startedAtMs === null || isFinished) return;
    const ticks = setInterval(
      () => setSeconds(Math.floor((clock.now() - startedAtMs) / SECOND_MS)),
      TICK_MS,
    );
    const allowSleep = screenLock.keepAwake();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') onLeftApp();
    });
    return () => {
      clearInterval(ticks);
      allowSleep();
      appState.remove();
    };
  }, [startedAtMs, isFinished, clock, screenLock]);

  // The voice calls no numbers, which would put the member off their own count.
  useVoice(phase && copy.timer.spoken[phase]);

  const secondsLeft = (phase === 'ready' ? LEAD_IN_SECONDS : TOTAL_SECONDS) - seconds;
  return { phase, secondsLeft, start, stop };
}
