import Armchair from 'lucide-react-native/icons/armchair';
import Gauge from 'lucide-react-native/icons/gauge';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { Card } from '#app/ui/Card.tsx';
import { type Glyph, Icon } from '#app/ui/Icon.tsx';
import { Row, Stack } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { describeEquipment } from '#app/ui/workout/describe.ts';
import { LEVEL_NAMES } from '#core/catalog/names.ts';
import type { Workout } from '#core/plan/workout.ts';
import { equipmentFor } from '#core/session/equipment.ts';
import { copy } from './copy.ts';

function Fact({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon glyph={icon} color="brand" />
      <Text variant="button">{text}</Text>
    </Row>
  );
}

interface Props {
  workout: Workout;
  minutes: number;
}

export function PlanFacts({ workout, minutes }: Props): ReactNode {
  return (
    <Card isTinted>
      <Stack gap="sm">
        <Text variant="figure">{copy.card.minutes(minutes)}</Text>
        <Row gap="md" wraps>
          <Fact icon={Repeat} text={copy.review.rounds(workout.rounds)} />
          <Fact icon={Gauge} text={LEVEL_NAMES[workout.difficulty]} />
        </Row>
        <Fact icon={Armchair} text={describeEquipment(equipmentFor(workout))} />
      </Stack>
    </Card>
  );
}
