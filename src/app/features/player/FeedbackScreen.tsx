import { useAtomValue } from 'jotai';
import Feather from 'lucide-react-native/icons/feather';
import Mountain from 'lucide-react-native/icons/mountain';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { type ReactNode, useMemo } from 'react';
import { Controller } from 'react-hook-form';
import { readLastLoads } from '#app/data/workout/feedback.ts';
import type { Plan } from '#app/data/workout/plans.ts';
import { type ScreenProps, useAppNavigation } from '#app/navigation/routes.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { profileAtom } from '#app/state/profile.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { optionsOf } from '#app/ui/choices.tsx';
import { FormText } from '#app/ui/FormText.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { Tiles } from '#app/ui/Tiles.tsx';
import { UnsavedGuard } from '#app/ui/UnsavedGuard.tsx';
import { RATING_NAMES } from '#app/ui/workout/copy.ts';
import { DoneMoves } from '#app/ui/workout/DoneMoves.tsx';
import { MissingPlan } from '#app/ui/workout/MissingPlan.tsx';
import type { PlanItem } from '#core/plan/workout.ts';
import { MAX_NOTE_LENGTH } from '#core/records/defineKind.ts';
import type { Value } from '#core/records/kinds.ts';
import { RATINGS } from '#core/records/kinds/feedback.ts';
import type { Completion } from '#core/records/kinds/plan.ts';
import { dumbbellUnitOf, formatLoad, type LoadsKg, readLoad } from '#core/session/dumbbells.ts';
import { minutesDone } from '#core/session/workDone.ts';
import { dotted } from '#core/words.ts';
import { Achievement } from './Achievement.tsx';
import { copy } from './copy.ts';
import { useFeedbackForm } from './useFeedbackForm.ts';

const words = copy.feedback;

const RATING_OPTIONS = optionsOf(RATINGS, RATING_NAMES);
const RATING_ICONS = { easy: Feather, right: ThumbsUp, hard: Mountain };

interface FormProps {
  plan: Plan;
  completion: Completion;
  lastLoadsKg: LoadsKg;
  /** Saving again must not wipe out what was said before, here or on another phone. */
  earlier: Value<'feedback'> | null;
}

function FeedbackForm({ plan, completion, lastLoadsKg, earlier }: FormProps): ReactNode {
  const navigation = useAppNavigation();
  const { weightUnit } = useAtomValue(profileAtom);
  const { control, dumbbellMoves, hasChanges, isSaved, save } = useFeedbackForm(
    plan,
    lastLoadsKg,
    earlier,
  );

  function loadHint({ exerciseId, loadKg }: PlanItem): string | undefined {
    const lastKg = lastLoadsKg[exerciseId];
    const planned = loadKg !== undefined && words.planned(formatLoad(loadKg, weightUnit));
    const lastTime = lastKg !== undefined && words.lastTime(formatLoad(lastKg, weightUnit));
    return dotted(planned, lastTime) || undefined;
  }

  return (
    <Screen exit="close" footer={<Button label={words.save} onPress={save.run} />}>
      <Stack gap="xl">
        <Achievement minutes={minutesDone(completion)} />
        <Controller
          control={control}
          name="rating"
          rules={{ required: words.needsRating }}
          render={({ field, fieldState }) => (
            <Tiles
              label={words.question}
              options={RATING_OPTIONS}
              icons={RATING_ICONS}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        {dumbbellMoves.length > 0 && (
          <Card title={words.loads}>
            {dumbbellMoves.map(({ item, exercise }) => (
              <FormText
                key={exercise.id}
                control={control}
                name={`loads.${exercise.id}`}
                label={exercise.name}
                hint={loadHint(item)}
                unit={dumbbellUnitOf(weightUnit)}
                inputMode="decimal"
                problemWith={(text) =>
                  text.trim() === '' ? undefined : readLoad(text, weightUnit).problem
                }
              />
            ))}
          </Card>
        )}
        <FormText
          control={control}
          name="note"
          label={words.note}
          placeholder={words.noteExample}
          lines={2}
          maxLength={MAX_NOTE_LENGTH}
        />
      </Stack>
      <DoneMoves
        items={completion.moves}
        weightUnit={weightUnit}
        onOpen={(exerciseId) => navigation.navigate('Move', { exerciseId })}
      />
      <UnsavedGuard hasChanges={hasChanges} isSaved={isSaved} />
    </Screen>
  );
}

export function FeedbackScreen({ route }: ScreenProps<'Feedback'>): ReactNode {
  const { planId } = route.params;
  const subjectAtom = useMemo(
    () =>
      liveAtom(['plan'], async (records) => ({
        plan: await records.get('plan', planId),
        lastLoadsKg: await readLastLoads(records),
        earlier: await records.get('feedback', planId),
      })),
    [planId],
  );
  const subject = useAtomValue(subjectAtom);
  if (!subject?.plan?.completion) return <MissingPlan isLoading={!subject} />;

  return (
    <FeedbackForm
      key={planId}
      plan={subject.plan}
      completion={subject.plan.completion}
      lastLoadsKg={subject.lastLoadsKg}
      earlier={subject.earlier}
    />
  );
}
