import { useRef, useState } from 'react';
import { usePorts } from './services.ts';
import { useToast } from './toast.ts';

const NOT_SAVED = "That wasn't saved. Please try again.";

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
}

export interface SlowAction<Args extends unknown[]> extends Action<Args> {
  isRunning: boolean;
}

interface Options {
  /** What the member reads if the work throws. */
  problem?: string;
  /** For counters and toggles, where each tap counts. */
  allowsRepeats?: boolean;
}

/** Work that a tap starts: a second tap is ignored while it runs, and an error is shown and reported. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  { problem = NOT_SAVED, allowsRepeats = false }: Options = {},
): Action<Args> {
  const { crashes } = usePorts();
  const toast = useToast();
  const isBusy = useRef(false);

  async function attempt(args: Args) {
    if (isBusy.current && !allowsRepeats) return;
    isBusy.current = true;
    try {
      await work(...args);
    } catch (error) {
      crashes.report(error);
      toast({ text: problem });
    } finally {
      isBusy.current = false;
    }
  }

  return { run: (...args) => void attempt(args) };
}

/** For work that shows a spinner. It costs two renders, which a quick save is better without. */
export function useSlowAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  options?: Options,
): SlowAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  const { run } = useAction(async (...args: Args) => {
    setIsRunning(true);
    try {
      await work(...args);
    } finally {
      setIsRunning(false);
    }
  }, options);
  return { run, isRunning };
}
