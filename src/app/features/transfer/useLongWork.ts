import { useEffect, useRef, useState } from 'react';
import { screenPace, Stopped } from '#app/data/transfer/screenPace.ts';
import { usePorts } from '#app/state/services.ts';
import type { Pace } from '#core/pace.ts';

const UNNOTICED_MS = 150;

export interface Progress {
  label: string;
  share: number;
}

export interface LongWork {
  /** Null when nothing runs, and for work that ends too soon to be worth a progress bar. */
  progress: Progress | null;
  /** Stops any earlier work. Work that is stopped ends quietly. */
  start: (label: string, work: (pace: Pace) => Promise<void>) => Promise<void>;
  stop: () => void;
}

/** Work in slices, which stops when the member cancels it or leaves the screen. */
export function useLongWork(): LongWork {
  const { clock } = usePorts();
  const [progress, setProgress] = useState<Progress | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(label: string, work: (pace: Pace) => Promise<void>) {
    running.current?.abort();
    const controller = new AbortController();
    running.current = controller;
    const shownFrom = clock.now() + UNNOTICED_MS;
    const show = (share: number) => setProgress(clock.now() < shownFrom ? null : { label, share });

    try {
      await work(screenPace(clock, controller.signal, show));
    } catch (error) {
      if (!(error instanceof Stopped)) throw error;
    } finally {
      if (running.current === controller) setProgress(null);
    }
  }

  return { progress, start, stop: () => running.current?.abort() };
}
