import { useAtomValue } from 'jotai';
import { type ReactNode, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { readStepTotals, saveManualSteps } from '#app/data/tracking/steps.ts';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { servicesAtom } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';
import { useToast } from '#app/state/toast.ts';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { FormText } from '#app/ui/FormText.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { DeleteButton } from '#app/ui/tracking/DeleteButton.tsx';
import { FormDay } from '#app/ui/tracking/FormDay.tsx';
import { LoadingForm } from '#app/ui/tracking/LoadingForm.tsx';
import { UnsavedGuard } from '#app/ui/UnsavedGuard.tsx';
import { STEPS } from '#core/records/kinds/stepDay.ts';
import type { StepTotal } from '#core/steps/stepTotals.ts';
import { type Day, oneDay } from '#core/time/day.ts';
import { formatFullDate } from '#core/time/format.ts';
import { readCount } from '#core/units/readNumber.ts';
import { copy } from './copy.ts';
import { useManualRemoval } from './useManualRemoval.ts';

interface Form {
  steps: string;
  date: Day | null;
}

const readSteps = (text: string) => readCount(text, STEPS, copy.form.outOfRange);

/** Opened on a day of the history, it corrects that day. Otherwise it asks for the date. */
function StepsForm({ total }: { total?: StepTotal }): ReactNode {
  const services = useAtomValue(servicesAtom);
  const today = useAtomValue(todayAtom);
  const toast = useToast();
  const [isDone, setIsDone] = useState(false);
  const remove = useManualRemoval(() => setIsDone(true));
  const { control, handleSubmit, formState } = useForm<Form>({
    defaultValues: { steps: total ? String(total.steps) : '', date: total?.date ?? null },
  });

  const save = useAction(() =>
    handleSubmit(async (form) => {
      const { value: steps } = readSteps(form.steps);
      // Saving a measured count unchanged must not freeze it as a manual one.
      if (steps !== undefined && steps !== total?.steps) {
        await saveManualSteps(services, { date: form.date ?? today, steps }, today);
        toast({ text: copy.form.saved });
      }
      setIsDone(true);
    })(),
  );

  return (
    <Screen
      title={copy.enter}
      subtitle={total && formatFullDate(total.date)}
      exit="close"
      footer={<Button label={copy.form.save} onPress={save.run} />}
    >
      <FormText
        control={control}
        name="steps"
        label={copy.title}
        hint={copy.form.hint}
        isFigure
        inputMode="numeric"
        autoFocus={!total}
        problemWith={(text) => readSteps(text).problem}
        onSubmitEditing={() => save.run()}
      />
      {!total && <FormDay control={control} name="date" today={today} />}
      {total?.source === 'manual' && (
        <DeleteButton label={copy.form.remove} onPress={() => remove(total)} />
      )}
      <UnsavedGuard hasChanges={formState.isDirty} isSaved={isDone} />
    </Screen>
  );
}

/** Read once, so that a new reading does not change the form under the member's hands. */
function openedTotalsAtom(date: Day | undefined) {
  return liveAtom([], async (records) =>
    date === undefined ? [] : readStepTotals(records, oneDay(date)),
  );
}

export function AddStepsScreen({ route }: ScreenProps<'AddSteps'>): ReactNode {
  const date = route.params?.date;
  const totals = useAtomValue(useMemo(() => openedTotalsAtom(date), [date]));
  return totals ? <StepsForm total={totals[0]} /> : <LoadingForm />;
}
