import { type ReactNode, useCallback, useState } from 'react';
import { useSetHidden } from '#app/state/workout/useSetHidden.ts';
import { SwapSheet } from '#app/ui/workout/SwapSheet.tsx';
import type { Constraints } from '#core/plan/constraints.ts';
import type { Workout } from '#core/plan/workout.ts';
import { PlanMoves } from './PlanMoves.tsx';
import { usePlanNavigation } from './usePlanNavigation.ts';

interface Props {
  workout: Workout;
  constraints: Constraints;
  onSwap: (swapped: Workout) => void;
}

export function SwappableMoves({ workout, constraints, onSwap }: Props): ReactNode {
  const { withPro } = usePlanNavigation();
  const setHidden = useSetHidden();
  const [swapIndex, setSwapIndex] = useState<number | null>(null);
  // Unchanging, so that only the moves that change are drawn again.
  const startSwap = useCallback(
    (itemIndex: number) => withPro(() => setSwapIndex(itemIndex)),
    [withPro],
  );

  return (
    <>
      <PlanMoves workout={workout} onSwap={startSwap} />
      {swapIndex !== null && (
        <SwapSheet
          workout={workout}
          itemIndex={swapIndex}
          constraints={constraints}
          onSetHidden={setHidden}
          onSwap={(swapped) => {
            setSwapIndex(null);
            onSwap(swapped);
          }}
          onClose={() => setSwapIndex(null)}
        />
      )}
    </>
  );
}
