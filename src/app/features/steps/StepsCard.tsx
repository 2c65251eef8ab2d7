import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { readStepTotals } from '#app/data/tracking/steps.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { profileAtom } from '#app/state/profile.ts';
import { todayAtom } from '#app/state/time.ts';
import { Button, IconButton } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Ring } from '#app/ui/charts/Ring.tsx';
import { Icon } from '#app/ui/Icon.tsx';
import { Fill, Row } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { space } from '#app/ui/tokens.ts';
import { isGoalMet } from '#core/steps/stepTotals.ts';
import { oneDay } from '#core/time/day.ts';
import { formatCount } from '#core/words.ts';
import { ConnectBanner } from './ConnectBanner.tsx';
import { copy } from './copy.ts';

const todaysTotalsAtom = liveAtom(['stepDay'], (records, get) =>
  readStepTotals(records, oneDay(get(todayAtom))),
);

function TodaysSteps(): ReactNode {
  const totals = useAtomValue(todaysTotalsAtom);
  const { stepGoal: goal } = useAtomValue(profileAtom);
  const { steps = 0, source } = totals?.[0] ?? {};
  const isMet = isGoalMet({ steps, goal });

  return (
    <Row gap="lg" stacks>
      <Ring label={copy.ring(steps, goal)} share={steps / goal} tone="steps">
        <Icon
          glyph={isMet ? Check : Footprints}
          color="steps"
          size={isMet ? space.xxxl : space.xxl}
        />
      </Ring>
      {totals && (
        <Fill>
          <Text variant="figure">{formatCount(steps)}</Text>
          <Text color="inkSoft">{copy.ofGoal(goal)}</Text>
          {isMet && (
            <Text variant="caption" color="steps">
              {copy.goalMet}
            </Text>
          )}
          {source === 'manual' && (
            <Text variant="caption" color="inkSoft">
              {copy.byHand}
            </Text>
          )}
        </Fill>
      )}
    </Row>
  );
}

export function StepsCard(): ReactNode {
  const navigation = useAppNavigation();
  const history = (
    <IconButton
      label={copy.history}
      icon={ChevronRight}
      tone="steps"
      onPress={() => navigation.navigate('Steps')}
    />
  );
  return (
    <Card title={copy.title} icon={Footprints} tone="steps" accessory={history}>
      <TodaysSteps />
      <ConnectBanner />
      <Button
        label={copy.enter}
        variant="tinted"
        tone="steps"
        onPress={() => navigation.navigate('AddSteps')}
      />
    </Card>
  );
}
