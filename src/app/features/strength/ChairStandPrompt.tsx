import { useAtomValue } from 'jotai';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { servicesAtom } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Fill, Row } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { isCountDueAtom, putOffOnSlot } from './atoms.ts';
import { copy } from './copy.ts';

/** Shows nothing unless a count is due. */
export function ChairStandPrompt(): ReactNode {
  const navigation = useAppNavigation();
  const { database } = useAtomValue(servicesAtom);
  const today = useAtomValue(todayAtom);
  const isDue = useAtomValue(isCountDueAtom);
  const putOff = useAction(() => putOffOnSlot.write(database, today));

  if (!isDue) return null;
  return (
    <Card title={copy.stands.title} icon={Timer}>
      <Text color="inkSoft">{copy.stands.invitation}</Text>
      <Row gap="xs" stacks>
        <Fill>
          <Button
            label={copy.stands.open}
            variant="tinted"
            onPress={() => navigation.navigate('ChairStand')}
          />
        </Fill>
        <Button label={copy.stands.putOff} variant="plain" onPress={putOff.run} />
      </Row>
    </Card>
  );
}
