import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { type ScreenProps, useAppNavigation } from '#app/navigation/routes.ts';
import { Card } from '#app/ui/Card.tsx';
import { InfoRow, RowGroup } from '#app/ui/rows.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { Text } from '#app/ui/Text.tsx';
import { Bullets } from '#app/ui/workout/Bullets.tsx';
import { describeEquipment, describeMove } from '#app/ui/workout/describe.ts';
import { MoveRow } from '#app/ui/workout/MoveRow.tsx';
import { MoveSteps } from '#app/ui/workout/MoveSteps.tsx';
import { findExercise } from '#core/catalog/catalog.ts';
import type { Exercise } from '#core/catalog/exercise.ts';
import { JOINT_NAMES, MUSCLE_NAMES, POSITION_NAMES } from '#core/catalog/names.ts';
import { capitalised, dotted, listed } from '#core/words.ts';
import { copy } from './copy.ts';
import { HideMove } from './HideMove.tsx';
import { MoveDemo } from './MoveDemo.tsx';

const words = copy.move;

function cautionsOf({ stresses, cautions }: Exercise): string[] {
  const joints =
    stresses.length > 0 ? [words.joints(stresses.map((joint) => JOINT_NAMES[joint]))] : [];
  return [...joints, ...cautions.map((caution) => words.cautions[caution]), words.always];
}

function Ladder({ exercise }: { exercise: Exercise }): ReactNode {
  const navigation = useAppNavigation();
  const rungs = [
    { direction: words.easier, id: exercise.easierId },
    { direction: words.harder, id: exercise.harderId },
  ];
  if (rungs.every(({ id }) => id === null)) return null;

  return (
    <RowGroup title={words.ladder}>
      {rungs.map(({ direction, id }) => {
        const rung = id && findExercise(id);
        if (!rung) return null;
        return (
          <MoveRow
            key={id}
            exerciseId={id}
            label={rung.name}
            detail={dotted(direction, POSITION_NAMES[rung.position])}
            onPress={() => navigation.push('Move', { exerciseId: id })}
          />
        );
      })}
    </RowGroup>
  );
}

export function MoveScreen({ route }: ScreenProps<'Move'>): ReactNode {
  const exercise = findExercise(route.params.exerciseId);
  if (!exercise) {
    return (
      <Screen>
        <EmptyState icon={SearchX} {...words.unknown} />
      </Screen>
    );
  }

  const muscles = capitalised(
    listed(exercise.muscles.map((muscle) => MUSCLE_NAMES[muscle].toLowerCase())),
  );
  return (
    <Screen title={exercise.name} subtitle={describeMove(exercise)}>
      <MoveDemo key={exercise.id} exercise={exercise} />
      <Card title={words.steps}>
        <MoveSteps steps={exercise.steps} />
        {exercise.sides === 'each' && <Text color="inkSoft">{words.bothSides}</Text>}
      </Card>
      <Card title={words.cues}>
        <Bullets items={exercise.cues} />
      </Card>
      <Card title={words.care}>
        <Bullets items={cautionsOf(exercise)} />
      </Card>
      <RowGroup>
        {muscles !== '' && <InfoRow label={words.works} detail={muscles} />}
        <InfoRow label={words.needs} detail={describeEquipment(exercise.equipment)} />
      </RowGroup>
      <Ladder exercise={exercise} />
      <HideMove exercise={exercise} />
    </Screen>
  );
}
