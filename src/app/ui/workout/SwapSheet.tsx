import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '#core/catalog/exercise.ts';
import type { Constraints } from '#core/plan/constraints.ts';
import { plannedMoves } from '#core/plan/plannedMoves.ts';
import { swapChoices, swapMove } from '#core/plan/swap.ts';
import type { Workout } from '#core/plan/workout.ts';
import { RowGroup, SwitchRow } from '../rows.tsx';
import { Sheet } from '../Sheet.tsx';
import { Text } from '../Text.tsx';
import { useTheme } from '../theme.tsx';
import { radius, space } from '../tokens.ts';
import { Touchable } from '../Touchable.tsx';
import { copy } from './copy.ts';
import { describeMove } from './describe.ts';
import { MovePoster } from './MovePoster.tsx';

interface Props {
  workout: Workout;
  itemIndex: number;
  constraints: Constraints;
  onSwap: (workout: Workout) => void;
  onSetHidden: (exerciseId: string, isHidden: boolean) => void;
  onClose: () => void;
}

function Choice({ exercise, onPress }: { exercise: Exercise; onPress: () => void }): ReactNode {
  const { colors, isStacked } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.sunken };
  const detail = describeMove(exercise);
  return (
    <Touchable
      label={`${exercise.name}, ${detail}`}
      onPress={onPress}
      style={[styles.choice, isStacked && styles.wide, surface]}
    >
      <MovePoster exerciseId={exercise.id} />
      <View style={styles.words}>
        <Text variant="button">{exercise.name}</Text>
        <Text variant="caption" color="inkSoft">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

export function SwapSheet({
  itemIndex,
  constraints,
  onSwap,
  onSetHidden,
  onClose,
  ...props
}: Props): ReactNode {
  // Both are kept from when the sheet opened, because hiding the move refits the workout behind it.
  const [workout] = useState(props.workout);
  const [choices] = useState(() => swapChoices(workout, itemIndex, constraints));
  const exercise = plannedMoves(workout.items)[itemIndex]?.exercise;
  if (!exercise) return null;

  return (
    <Sheet title={copy.swap.title} onClose={onClose}>
      <Text color="inkSoft">
        {choices.length > 0 ? copy.swap.intro(exercise.name) : copy.swap.none}
      </Text>
      <RowGroup>
        <SwitchRow
          label={copy.swap.hide}
          detail={copy.swap.hideDetail}
          isOn={constraints.without.includes(exercise.id)}
          onChange={(isHidden) => onSetHidden(exercise.id, isHidden)}
        />
      </RowGroup>
      <View style={styles.choices}>
        {choices.map((choice) => (
          <Choice
            key={choice.id}
            exercise={choice}
            onPress={() => onSwap(swapMove(workout, itemIndex, choice, constraints))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  choice: { width: '48.4%', padding: space.xs, borderRadius: radius.card, borderWidth: 1 },
  wide: { width: '100%' },
  words: { paddingHorizontal: space.xxs, paddingVertical: space.xs },
});
