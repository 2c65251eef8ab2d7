import { useAtomValue } from 'jotai';
import Droplet from 'lucide-react-native/icons/droplet';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { momentOf } from '#app/data/moment.ts';
import { addGlass, readGlassCount, removeGlass } from '#app/data/water.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { profileAtom } from '#app/state/profile.ts';
import { usePorts, useRecords } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';
import { useToast } from '#app/state/toast.ts';
import { useAction } from '#app/state/useAction.ts';
import { IconButton } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Fill, Row } from '#app/ui/layout.tsx';
import { Loading } from '#app/ui/states.tsx';
import { Text } from '#app/ui/Text.tsx';
import { MAX_GLASSES_A_DAY } from '#core/records/kinds/waterGlass.ts';
import { copy } from './copy.ts';
import { Glasses } from './Glasses.tsx';

const glassCountAtom = liveAtom(['waterGlass'], (records, get) =>
  readGlassCount(records, get(todayAtom)),
);

function GlassButtons({ count }: { count: number }): ReactNode {
  const records = useRecords();
  const { clock, haptics } = usePorts();
  const toast = useToast();

  const add = useAction(
    async () => {
      if (count >= MAX_GLASSES_A_DAY) return toast({ text: copy.full(MAX_GLASSES_A_DAY) });
      haptics.play('tap');
      await addGlass(records, momentOf(clock));
    },
    { allowsRepeats: true },
  );
  const remove = useAction(
    async () => {
      haptics.play('tap');
      await removeGlass(records, momentOf(clock).date);
    },
    { allowsRepeats: true },
  );

  return (
    <Row>
      <IconButton
        label={copy.remove}
        icon={Minus}
        variant="outlined"
        tone="water"
        isDisabled={count === 0}
        onPress={remove.run}
      />
      <IconButton
        label={copy.add}
        icon={Plus}
        variant="tinted"
        tone="water"
        onPress={add.run}
        onLongPress={() => remove.run()}
      />
    </Row>
  );
}

function Counter({ goal }: { goal: number }): ReactNode {
  const count = useAtomValue(glassCountAtom);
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
        <GlassButtons count={count} />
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
