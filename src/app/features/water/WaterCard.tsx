import { useAtomValue } from 'jotai';
import Droplet from 'lucide-react-native/icons/droplet';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { profileAtom } from '#app/state/profile.ts';
import { IconButton } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Fill, Row } from '#app/ui/layout.tsx';
import { Loading } from '#app/ui/states.tsx';
import { Text } from '#app/ui/Text.tsx';
import { copy } from './copy.ts';
import { Glasses } from './Glasses.tsx';
import { useGlasses } from './useGlasses.ts';

function Counter({ goal }: { goal: number }): ReactNode {
  const { count, add, remove } = useGlasses();
  if (count === undefined) return <Loading />;
  return (
    <>
      <Glasses count={count} goal={goal} />
      <Row stacks>
        <Fill>
          <Text variant="button" isLive>
            {copy.count(count, goal)}
          </Text>
        </Fill>
        <Row>
          <IconButton
            label={copy.remove}
            icon={Minus}
            variant="outlined"
            tone="water"
            isDisabled={count === 0}
            onPress={remove}
          />
          <IconButton
            label={copy.add}
            icon={Plus}
            variant="tinted"
            tone="water"
            onPress={add}
            onLongPress={remove}
          />
        </Row>
      </Row>
    </>
  );
}

/** Shows nothing while the water goal is off. */
export function WaterCard(): ReactNode {
  const { waterGoalGlasses } = useAtomValue(profileAtom);
  if (waterGoalGlasses === null) return null;
  return (
    <Card title={copy.title} icon={Droplet} tone="water">
      <Counter goal={waterGoalGlasses} />
    </Card>
  );
}
