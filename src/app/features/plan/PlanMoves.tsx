import { useAtomValue } from 'jotai';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { profileAtom } from '#app/state/profile.ts';
import { RowGroup } from '#app/ui/rows.tsx';
import { Text } from '#app/ui/Text.tsx';
import { Touchable } from '#app/ui/Touchable.tsx';
import { PHASE_NAMES } from '#app/ui/workout/copy.ts';
import { describeSet } from '#app/ui/workout/describe.ts';
import { MoveRow } from '#app/ui/workout/MoveRow.tsx';
import type { Exercise } from '#core/catalog/exercise.ts';
import { plannedMoves } from '#core/plan/plannedMoves.ts';
import { PHASES, type Workout } from '#core/plan/workout.ts';
import { copy } from './copy.ts';

interface RowProps {
  exercise: Exercise;
  detail: string;
  itemIndex: number;
  onSwap?: (itemIndex: number) => void;
}

const PlanRow = memo(function PlanRow({
  exercise,
  detail,
  itemIndex,
  onSwap,
}: RowProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: exerciseId, name } = exercise;
  return (
    <MoveRow
      exerciseId={exerciseId}
      label={name}
      detail={detail}
      onPress={() => navigation.navigate('Move', { exerciseId })}
    >
      {onSwap && (
        <Touchable
          label={copy.review.swapMove(name)}
          onPress={() => onSwap(itemIndex)}
          style={styles.swap}
        >
          <Text variant="button" color="brand">
            {copy.review.swap}
          </Text>
        </Touchable>
      )}
    </MoveRow>
  );
});

interface Props extends Pick<RowProps, 'onSwap'> {
  workout: Workout;
}

export function PlanMoves({ workout, onSwap }: Props): ReactNode {
  const { weightUnit } = useAtomValue(profileAtom);

  return PHASES.map((phase) => {
    const moves = plannedMoves(workout.items.filter((item) => item.phase === phase));
    if (moves.length === 0) return null;
    return (
      <RowGroup
        key={phase}
        title={phase === 'main' ? copy.review.main(workout.rounds) : PHASE_NAMES[phase]}
      >
        {moves.map((move, place) => (
          <PlanRow
            key={place}
            exercise={move.exercise}
            detail={describeSet(move, weightUnit)}
            itemIndex={workout.items.indexOf(move.item)}
            onSwap={onSwap}
          />
        ))}
      </RowGroup>
    );
  });
}

const styles = StyleSheet.create({
  swap: { alignItems: 'center', justifyContent: 'center' },
});
