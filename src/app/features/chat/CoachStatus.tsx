import { atom, useAtomValue, useSetAtom } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { readLastApprovedPlan } from '#app/data/workout/plans.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import {
  askAtom,
  awaitedQuestionsAtom,
  type CoachSetback,
  coachSetbackAtom,
  proposeStarterAtom,
} from '#app/state/coach/questions.ts';
import { safetyHoldAtom } from '#app/state/coach/safety.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { profileAtom } from '#app/state/profile.ts';
import { useAction } from '#app/state/useAction.ts';
import { useIsOnline } from '#app/state/useIsOnline.ts';
import { planOnTableAtom } from '#app/state/workout/plans.ts';
import { Button } from '#app/ui/Button.tsx';
import { Row } from '#app/ui/layout.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { awaitsClearance } from '#core/plan/preferences.ts';
import { Bubble } from './Bubble.tsx';
import { copy } from './copy.ts';

const lastApprovedPlanAtom = liveAtom(['plan'], readLastApprovedPlan);

/** The starter neither takes the place of a waiting plan nor gets round a question of safety. */
const offersStarterAtom = atom(
  (get) =>
    get(planOnTableAtom) === null &&
    get(safetyHoldAtom) === false &&
    !awaitsClearance(get(profileAtom)),
);

function PlanWithoutCoach(): ReactNode {
  const navigation = useAppNavigation();
  const lastPlan = useAtomValue(lastApprovedPlanAtom);
  const offersStarter = useAtomValue(offersStarterAtom);
  const proposeStarter = useAction(useSetAtom(proposeStarterAtom));

  if (lastPlan === undefined) return null;
  return (
    <>
      {lastPlan && (
        <Button
          label={copy.lastPlan}
          variant="outlined"
          onPress={() => navigation.navigate('PlanReview', { planId: lastPlan.id })}
        />
      )}
      {offersStarter && (
        <Button label={copy.starterPlan} variant="outlined" onPress={proposeStarter.run} />
      )}
    </>
  );
}

export function Setback({ problem, question }: CoachSetback): ReactNode {
  const retry = useAction(useSetAtom(askAtom));
  const isOnline = useIsOnline();
  const isOffline = problem === 'offline';
  return (
    <Notice
      message={isOffline && question ? copy.messagesWait : undefined}
      {...copy.problems[problem]}
      icon={isOffline ? WifiOff : undefined}
    >
      {/* A message that was not sent has its own button. */}
      {!question && isOnline && (
        <Button label={copy.retry} variant="outlined" onPress={() => retry.run(null)} />
      )}
      {problem !== 'locked' && <PlanWithoutCoach />}
    </Notice>
  );
}

export function Waiting(): ReactNode {
  const { colors } = useTheme();
  return (
    <Bubble from="coach">
      <Row>
        <ActivityIndicator aria-hidden color={colors.brand} />
        <Text color="inkSoft" isLive>
          {copy.waiting}
        </Text>
      </Row>
    </Bubble>
  );
}

/** The end of the thread: a reply on its way, or why there is none. */
export function CoachStatus(): ReactNode {
  const isOnline = useIsOnline();
  const isWaiting = useAtomValue(awaitedQuestionsAtom).length > 0;
  const setback = useAtomValue(coachSetbackAtom);

  if (isWaiting) return <Waiting />;
  if (setback) return <Setback {...setback} />;
  return isOnline ? null : <Notice title={copy.problems.offline.title} icon={WifiOff} />;
}
