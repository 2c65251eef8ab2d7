import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import type { Plan } from '#app/data/workout/plans.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { useEntry } from '#app/state/entries/useEntry.ts';
import { todayAtom } from '#app/state/time.ts';
import { RATING_NAMES } from '#app/ui/workout/copy.ts';
import { describeMinutes } from '#app/ui/workout/describe.ts';
import { MoveRow } from '#app/ui/workout/MoveRow.tsx';
import { mainMoves } from '#core/plan/plannedMoves.ts';
import { minutesDoneIn } from '#core/session/workDone.ts';
import { formatDay } from '#core/time/format.ts';
import { capitalised, dotted } from '#core/words.ts';

export function WorkoutRow({ plan }: { plan: Plan }): ReactNode {
  const navigation = useAppNavigation();
  const today = useAtomValue(todayAtom);
  const feedback = useEntry('feedback', plan.id);
  const [firstMove] = mainMoves(plan.workout.items);
  const minutes = capitalised(describeMinutes(minutesDoneIn([plan])));

  return (
    <MoveRow
      exerciseId={firstMove?.exercise.id ?? ''}
      label={formatDay(plan.completion?.date ?? plan.date, today)}
      detail={dotted(minutes, feedback && RATING_NAMES[feedback.rating])}
      onPress={() => navigation.navigate('PlanReview', { planId: plan.id })}
    />
  );
}
