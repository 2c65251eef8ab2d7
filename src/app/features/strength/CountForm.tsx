import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { momentOf } from '#app/data/moment.ts';
import { usePorts, useRecords } from '#app/state/services.ts';
import { useToast } from '#app/state/toast.ts';
import { useSlowAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { FormText } from '#app/ui/FormText.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { UnsavedGuard } from '#app/ui/UnsavedGuard.tsx';
import { CHAIR_STANDS } from '#core/records/kinds/chairStand.ts';
import { readCount } from '#core/units/readNumber.ts';
import { copy } from './copy.ts';

const readStands = (text: string) => readCount(text, CHAIR_STANDS, copy.form.problem);

export function CountForm(): ReactNode {
  const { clock } = usePorts();
  const records = useRecords();
  const toast = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { stands: '' } });

  const save = useSlowAction(
    handleSubmit(async ({ stands }) => {
      const count = readStands(stands).value;
      if (count === undefined) return;
      await records.add('chairStand', { ...momentOf(clock), count });
      toast({ text: copy.form.saved(count) });
      setIsSaved(true);
    }),
  );

  return (
    <Screen
      title={copy.form.question}
      subtitle={copy.form.hint}
      footer={<Button label={copy.form.save} isBusy={save.isRunning} onPress={save.run} />}
    >
      <FormText
        control={control}
        name="stands"
        label={copy.form.label}
        inputMode="numeric"
        autoFocus
        isFigure
        problemWith={(text) => readStands(text).problem}
        onSubmitEditing={() => save.run()}
      />
      <UnsavedGuard hasChanges={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
