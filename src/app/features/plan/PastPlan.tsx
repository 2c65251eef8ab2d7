import { useAtomValue } from 'jotai';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { momentOf } from '#app/data/moment.ts';
import { type Plan, proposePlan } from '#app/data/workout/plans.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { useEntry } from '#app/state/entries/useEntry.ts';
import { profileAtom } from '#app/state/profile.ts';
import { usePorts, useRecords } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';
import { useAction } from '#app/state/useAction.ts';
import { useConstraints } from '#app/state/workout/plans.ts';
import type { WorkoutGate } from '#app/state/workout/useWorkoutGate.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Pill } from '#app/ui/Pill.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { Text } from '#app/ui/Text.tsx';
import { RATING_NAMES, STATUS_NAMES } from '#app/ui/workout/copy.ts';
import { DoneMoves } from '#app/ui/workout/DoneMoves.tsx';
import type { Workout } from '#core/plan/workout.ts';
import { withLoads } from '#core/session/dumbbells.ts';
import { fitted } from '#core/session/fitted.ts';
import { minutesDone } from '#core/session/workDone.ts';
import { formatDay, formatFullDate } from '#core/time/format.ts';
import { dotted } from '#core/words.ts';
import { copy } from './copy.ts';
import { PlanFacts } from './PlanFacts.tsx';
import { PlanMoves } from './PlanMoves.tsx';
import { UnfitPlan } from './UnfitPlan.tsx';
import { usePlanNavigation } from './usePlanNavigation.ts';

/** Any plan that is no longer on the table. Reading it is free; repeating it makes a new plan. */
export function PastPlan({ plan, gate }: { plan: Plan; gate: WorkoutGate }): ReactNode {
  const navigation = useAppNavigation();
  const records = useRecords();
  const { clock } = usePorts();
  const { withPro, play } = usePlanNavigation();
  const today = useAtomValue(todayAtom);
  const { weightUnit } = useAtomValue(profileAtom);
  const feedback = useEntry('feedback', plan.id);

  const { id: planId, workout, completion, wishes, status } = plan;
  const date = completion?.date ?? plan.date;
  const wasStarted = status === 'completed' || status === 'abandoned';
  const loadsKg = feedback?.loadsKg ?? {};
  const again = fitted(
    { ...workout, items: withLoads(workout.items, loadsKg) },
    useConstraints(plan),
  );

  const repeat = useAction(async (repeated: Workout) => {
    const reason = copy.past[wasStarted ? 'repeatReason' : 'takeUpReason'](formatFullDate(date));
    const proposal = {
      source: 'chat',
      workout: repeated,
      wishes,
      reason,
      ...momentOf(clock),
    } as const;
    navigation.setParams({ planId: await proposePlan(records, proposal) });
  });

  const footer =
    again &&
    (status === 'in_progress' ? (
      <Button label={copy.resume} onPress={() => gate.pass(() => play(planId))} />
    ) : (
      <Button
        label={wasStarted ? copy.past.repeat : copy.past.takeUp}
        icon={RotateCcw}
        onPress={() => withPro(() => gate.pass(() => repeat.run(again)))}
      />
    ));

  return (
    <Screen
      title={copy.past.title}
      subtitle={dotted(formatDay(date, today), STATUS_NAMES[status])}
      footer={footer}
    >
      <PlanFacts
        workout={workout}
        minutes={completion ? minutesDone(completion) : workout.totalMinutes}
      />
      {!again && <UnfitPlan />}
      {feedback && (
        <Card title={copy.past.felt}>
          <Pill text={RATING_NAMES[feedback.rating]} tone="brand" />
          {feedback.note !== null && <Text>{feedback.note}</Text>}
        </Card>
      )}
      {completion && feedback === null && (
        <Button
          label={copy.rate}
          variant="outlined"
          onPress={() => navigation.navigate('Feedback', { planId })}
        />
      )}
      {completion ? (
        <DoneMoves
          items={withLoads(completion.moves, loadsKg)}
          weightUnit={weightUnit}
          onOpen={(exerciseId) => navigation.navigate('Move', { exerciseId })}
        />
      ) : (
        <PlanMoves workout={workout} />
      )}
    </Screen>
  );
}
