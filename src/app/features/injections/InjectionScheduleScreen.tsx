import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { scheduleAtom } from '#app/state/profile.ts';
import { Button } from '#app/ui/Button.tsx';
import { RowGroup } from '#app/ui/rows.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { Text } from '#app/ui/Text.tsx';
import { DeleteButton } from '#app/ui/tracking/DeleteButton.tsx';
import { LoadingForm } from '#app/ui/tracking/LoadingForm.tsx';
import { WeeklySlotField } from '#app/ui/tracking/WeeklySlotField.tsx';
import { UnsavedGuard } from '#app/ui/UnsavedGuard.tsx';
import type { InjectionSchedule } from '#core/records/kinds/injectionSchedule.ts';
import { copy } from './copy.ts';
import { ReminderNotice } from './ReminderNotice.tsx';
import { ReminderSwitches } from './ReminderSwitches.tsx';
import { type ScheduleForm, useScheduleEditor } from './useScheduleEditor.ts';

function Form({ schedule }: { schedule: InjectionSchedule }): ReactNode {
  const { slot, remindersOn, followUpOn } = schedule;
  const { isDone, save, clear } = useScheduleEditor();
  const { control, handleSubmit, formState } = useForm<ScheduleForm>({
    defaultValues: { slot, switches: { remindersOn, followUpOn } },
  });
  const submit = handleSubmit((form) => save(form));

  return (
    <Screen
      title={copy.schedule.title}
      subtitle={copy.schedule.subtitle}
      exit="close"
      footer={<Button label={copy.save} onPress={() => void submit()} />}
    >
      <Controller
        control={control}
        name="slot"
        rules={{ required: copy.schedule.chooseDay }}
        render={({ field, fieldState }) => (
          <WeeklySlotField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <RowGroup>
        <Controller
          control={control}
          name="switches"
          render={({ field }) => (
            <ReminderSwitches
              value={field.value}
              onChange={(change) => field.onChange({ ...field.value, ...change })}
            />
          )}
        />
      </RowGroup>
      <Text variant="caption" color="inkSoft">
        {copy.schedule.zoneHint}
      </Text>
      <ReminderNotice />
      {slot && <DeleteButton label={copy.schedule.clear} onPress={() => clear(slot)} />}
      <UnsavedGuard hasChanges={formState.isDirty} isSaved={isDone} />
    </Screen>
  );
}

export function InjectionScheduleScreen(): ReactNode {
  const schedule = useAtomValue(scheduleAtom);
  return schedule ? <Form schedule={schedule} /> : <LoadingForm />;
}
