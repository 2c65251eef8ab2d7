import { useAtomValue } from 'jotai';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { profileAtom } from '#app/state/profile.ts';
import { RowGroup } from '#app/ui/rows.tsx';
import { Text } from '#app/ui/Text.tsx';
import { Touchable } from '#app/ui/Touchable.tsx';
import { describeSet, PHASE_NAMES } from '#app/ui/workout/copy.ts';
import { MoveRow } from '#app/ui/workout/MoveRow.tsx';
import type { SwapTarget } from '#app/ui/workout/SwapSheet.tsx';
import { plannedMoves } from '#core/plan/plannedMoves.ts';
import { PHASES, type Workout } from '#core/plan/workout.ts';
import { copy } from './copy.ts';

function SwapButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  return (
    <Touchable label={copy.review.swapMove(name)} onPress={onPress} style={styles.swap}>
      <Text variant="button" color="brand">
        {copy.review.swap}
      </Text>
    </Touchable>
  );
}

interface Props {
  workout: Workout;
  onSwap?: (target: SwapTarget) => void;
}

export const PlanMoves = memo(function PlanMoves({ workout, onSwap }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { weightUnit } = useAtomValue(profileAtom);

  return PHASES.map((phase) => {
    const moves = plannedMoves(workout.items.filter((item) => item.phase === phase));
    if (moves.length === 0) return null;
    return (
      <RowGroup
        key={phase}
        title={phase === 'main' ? copy.review.main(workout.rounds) : PHASE_NAMES[phase]}
      >
        {moves.map(({ item, exercise }, place) => (
          <MoveRow
            key={place}
            exerciseId={exercise.id}
            label={exercise.name}
            detail={describeSet({ item, exercise }, weightUnit)}
            onPress={() => navigation.navigate('Move', { exerciseId: exercise.id })}
          >
            {onSwap && (
              <SwapButton
                name={exercise.name}
                onPress={() =>
                  onSwap({ workout, exercise, itemIndex: workout.items.indexOf(item) })
                }
              />
            )}
          </MoveRow>
        ))}
      </RowGroup>
    );
  });
});

const styles = StyleSheet.create({
  swap: { alignItems: 'center', justifyContent: 'center' },
});
