import { useAtomValue } from 'jotai';
import { startTransition, useOptimistic } from 'react';
import { momentOf } from '#app/data/moment.ts';
import { addGlass, readGlassCount, removeGlass } from '#app/data/tracking/water.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { usePorts, useRecords } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';
import { useToast } from '#app/state/toast.ts';
import { useAction } from '#app/state/useAction.ts';
import { MAX_GLASSES_A_DAY } from '#core/records/kinds/waterGlass.ts';
import { copy } from './copy.ts';

const storedCountAtom = liveAtom(['waterGlass'], (records, get) =>
  readGlassCount(records, get(todayAtom)),
);

interface Glasses {
  /** Undefined while first loading. */
  count: number | undefined;
  add: () => void;
  remove: () => void;
}

/** The count follows a tap at once, even behind a long sync, and goes back if the save fails. */
export function useGlasses(): Glasses {
  const records = useRecords();
  const { clock, haptics } = usePorts();
  const toast = useToast();
  const [count, showCount] = useOptimistic(useAtomValue(storedCountAtom));

  async function store(step: 1 | -1) {
    const moment = momentOf(clock);
    await (step > 0 ? addGlass(records, moment) : removeGlass(records, moment.date));
    // Reads are answered in order, so after this one the stored count has caught up.
    await readGlassCount(records, moment.date);
  }

  const change = useAction(
    async (step: 1 | -1) => {
      const next = (count ?? 0) + step;
      if (next < 0) return;
      if (step > 0 && next > MAX_GLASSES_A_DAY) {
        toast({ text: copy.full(MAX_GLASSES_A_DAY) });
        return;
      }

      haptics.play('tap');
      const storing = store(step);
      startTransition(async () => {
        showCount(next);
        await Promise.allSettled([storing]);
      });
      await storing;
    },
    { allowsRepeats: true },
  );

  return { count, add: () => change.run(1), remove: () => change.run(-1) };
}
