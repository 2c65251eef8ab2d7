import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LEVEL_NAMES } from '#core/catalog/names.ts';
import type { Workout } from '#core/plan/workout.ts';
import { counted, dotted } from '#core/words.ts';
import { Row, Stack } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { MovePoster } from './MovePoster.tsx';

const STRIP_LENGTH = 4;

/** A workout at a glance: its length, rounds and difficulty, and its first main moves. */
export function WorkoutSummary({ workout }: { workout: Workout }): ReactNode {
  const mainItems = workout.items.filter(({ phase }) => phase === 'main');
  const facts = [
    counted(workout.rounds, 'round'),
    counted(mainItems.length, 'move'),
    LEVEL_NAMES[workout.difficulty],
  ];

  return (
    <Stack gap="sm">
      <View>
        <Text variant="figure">{counted(workout.totalMinutes, 'minute')}</Text>
        <Text color="inkSoft">{dotted(...facts)}</Text>
      </View>
      <Row gap="xs">
        {mainItems.slice(0, STRIP_LENGTH).map(({ exerciseId }, index) => (
          <View key={index} style={styles.poster}>
            <MovePoster exerciseId={exerciseId} />
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, maxWidth: '33%' },
});
