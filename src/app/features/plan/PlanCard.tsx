import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { Plan } from '#app/data/workout/plans.ts';
import { readWorkoutDay } from '#app/data/workout/workoutDay.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { coachLockAtom } from '#app/state/account/access.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { todayAtom } from '#app/state/time.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Icon } from '#app/ui/Icon.tsx';
import { Fill, Row, Stack } from '#app/ui/layout.tsx';
import { Loading } from '#app/ui/states.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { MovePoster } from '#app/ui/workout/MovePoster.tsx';
import { minutesDoneIn } from '#core/session/workDone.ts';
import { copy } from './copy.ts';
import { FittedSummary } from './FittedSummary.tsx';
import { PausedWorkoutCard } from './PausedWorkoutCard.tsx';
import { usePlanNavigation } from './usePlanNavigation.ts';

const words = copy.card;

const INVITING_POSTER = { exerciseId: 'seated-march', size: 104 };

const workoutDayAtom = liveAtom(['plan', 'feedback'], (records, get) =>
  readWorkoutDay(records, get(todayAtom)),
);

function MinutesDone({ plans, caption }: { plans: Plan[]; caption: string }): ReactNode {
  return (
    <Stack gap="none">
      <Text variant="figure">{words.minutes(minutesDoneIn(plans))}</Text>
      <Text color="inkSoft">{caption}</Text>
    </Stack>
  );
}

/** Today's one next step. */
export function PlanCard(): ReactNode {
  const navigation = useAppNavigation();
  const { askCoach } = usePlanNavigation();
  const { isStacked } = useTheme();
  const lock = useAtomValue(coachLockAtom);
  const day = useAtomValue(workoutDayAtom);

  if (!day) {
    return (
      <Card isTinted title={copy.title}>
        <Loading />
      </Card>
    );
  }

  const { next, unrated, doneToday } = day;
  if (next?.status === 'in_progress') return <PausedWorkoutCard plan={next} />;
  if (next) {
    return (
      <Card isTinted title={next.source === 'extra' ? copy.extra : copy.title}>
        <FittedSummary plan={next} />
        <Button
          label={words.review}
          onPress={() => navigation.navigate('PlanReview', { planId: next.id })}
        />
      </Card>
    );
  }
  if (unrated) {
    return (
      <Card isTinted title={words.rateTitle}>
        <MinutesDone plans={[unrated]} caption={words.rateReason} />
        <Stack gap="xxs">
          <Button
            label={copy.rate}
            onPress={() => navigation.navigate('Feedback', { planId: unrated.id })}
          />
          {doneToday.length === 0 && (
            <Button label={copy.getPlan} variant="plain" onPress={askCoach} />
          )}
        </Stack>
      </Card>
    );
  }
  if (doneToday.length > 0) {
    return (
      <Card isTinted title={words.doneTitle} accessory={<Icon glyph={CircleCheck} color="brand" />}>
        <MinutesDone plans={doneToday} caption={words.movedToday(doneToday.length)} />
        <Button label={copy.extra} variant="outlined" onPress={() => askCoach(copy.extra)} />
      </Card>
    );
  }

  const { message, action } = lock
    ? words.locks[lock]
    : { message: words.invitation, action: copy.getPlan };
  return (
    <Card isTinted title={copy.title}>
      <Row gap="md">
        <Fill>
          <Text color="inkSoft">{message}</Text>
        </Fill>
        {!isStacked && <MovePoster {...INVITING_POSTER} />}
      </Row>
      <Button label={action} onPress={askCoach} />
    </Card>
  );
}
