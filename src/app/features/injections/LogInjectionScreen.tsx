import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { type Control, Controller, useController, useForm } from 'react-hook-form';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { todayAtom } from '#app/state/time.ts';
import { useToast } from '#app/state/toast.ts';
import { Button } from '#app/ui/Button.tsx';
import { Chip } from '#app/ui/Chip.tsx';
import { FormText } from '#app/ui/FormText.tsx';
import { Row } from '#app/ui/layout.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { TextField } from '#app/ui/TextField.tsx';
import { DeleteButton } from '#app/ui/tracking/DeleteButton.tsx';
import { LoadingForm } from '#app/ui/tracking/LoadingForm.tsx';
import { UnsavedGuard } from '#app/ui/UnsavedGuard.tsx';
import { MAX_NOTE_LENGTH } from '#core/records/defineKind.ts';
import { MAX_DOSE_LENGTH } from '#core/records/kinds/injection.ts';
import { lastInjectionAtom } from './atoms.ts';
import { copy } from './copy.ts';
import { describeInjection } from './describe.ts';
import { DuplicateWarning } from './DuplicateWarning.tsx';
import { PlaceField } from './PlaceField.tsx';
import { TakenField } from './TakenField.tsx';
import {
  type InjectionEditor,
  type InjectionForm,
  useInjectionEditor,
} from './useInjectionEditor.ts';

/** The last dose is offered and never filled in, so the log holds only what the member chose. */
function DoseField({
  control,
  lastDose,
}: {
  control: Control<InjectionForm>;
  lastDose?: string | null;
}): ReactNode {
  const { value, onChange } = useController({ control, name: 'dose' }).field;
  return (
    <>
      <TextField
        label={copy.form.dose}
        hint={copy.form.doseHint}
        maxLength={MAX_DOSE_LENGTH}
        value={value}
        onChange={onChange}
      />
      {lastDose && value === '' ? (
        <Row>
          <Chip label={copy.form.sameDose(lastDose)} onPress={() => onChange(lastDose)} />
        </Row>
      ) : null}
    </>
  );
}

function Form({ editor }: { editor: InjectionEditor }): ReactNode {
  const { entry, remove } = editor;
  const today = useAtomValue(todayAtom);
  const last = useAtomValue(lastInjectionAtom);
  const toast = useToast();
  const { control, handleSubmit, formState } = useForm<InjectionForm>({
    defaultValues: {
      when: { date: null, time: null },
      place: { site: entry?.site ?? null, side: entry?.side ?? null },
      dose: entry?.dose ?? '',
      note: entry?.note ?? '',
    },
  });

  const submit = handleSubmit(
    (form) => editor.submit(form),
    // Neither field takes the focus, and from the note they are out of sight.
    ({ when }) => toast({ text: when ? copy.form.checkTime : copy.form.checkSite }),
  );
  const previous = entry ? null : last;

  return (
    <Screen
      title={entry ? copy.edit : copy.log}
      subtitle={
        last === null ? copy.last.none : last && copy.last.line(describeInjection(last, today))
      }
      exit="close"
      footer={<Button label={copy.save} onPress={() => void submit()} />}
    >
      <Controller
        control={control}
        name="when"
        rules={{ validate: editor.problemWithTime }}
        render={({ field, fieldState }) => (
          <TakenField
            value={field.value}
            stored={entry?.taken ?? null}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="place"
        // An imported entry that named no site can stay without one.
        rules={{ validate: ({ site }) => site !== null || Boolean(entry) || copy.form.chooseSite }}
        render={({ field, fieldState }) => (
          <PlaceField
            value={field.value}
            last={previous}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <DoseField control={control} lastDose={previous?.dose} />
      <FormText
        control={control}
        name="note"
        label={copy.form.note}
        lines={2}
        maxLength={MAX_NOTE_LENGTH}
      />
      {remove && <DeleteButton onPress={remove} />}
      <DuplicateWarning editor={editor} />
      <UnsavedGuard hasChanges={formState.isDirty} isSaved={editor.isDone} />
    </Screen>
  );
}

export function LogInjectionScreen({ route }: ScreenProps<'LogInjection'>): ReactNode {
  const editor = useInjectionEditor(route.params?.id);
  return editor.entry === undefined ? (
    <LoadingForm />
  ) : (
    <Form key={editor.entry?.id} editor={editor} />
  );
}
