import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { dayAt, MINUTE_MS } from '#core/time/day.ts';
import { servicesAtom, usePorts } from './services.ts';

const tickAtom = atom(0);

/** For what is shown, to the minute. What is saved takes its time from the clock itself. */
export const nowAtom = atom((get) => {
  get(tickAtom);
  return get(servicesAtom).ports.clock.now();
});

export const zoneAtom = atom((get) => {
  get(tickAtom);
  return get(servicesAtom).ports.clock.zone();
});

export const todayAtom = atom((get) => dayAt(get(nowAtom), get(zoneAtom)));

/** Ticks as each minute starts, so that the day turns at midnight, and whenever the clock jumps. */
export function useTicking(): void {
  const { clock } = usePorts();
  const setTick = useSetAtom(tickAtom);

  useEffect(() => {
    const wait = () => setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
    let timer = wait();

    function tick() {
      clearTimeout(timer);
      timer = wait();
      setTick((count) => count + 1);
    }

    const unsubscribe = clock.subscribe(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, setTick]);
}
