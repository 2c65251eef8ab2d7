import { useAtomValue } from 'jotai';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { saveProfile } from '#app/data/profile.ts';
import { useLimitationsScreening } from '#app/state/coach/safety.ts';
import { profileAtom } from '#app/state/profile.ts';
import { useRecords } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { draftOf, type ProfileFieldsProps, profileOf } from '#app/ui/profile/profileDraft.ts';
import { Screen } from '#app/ui/Screen.tsx';
import { UnsavedGuard } from '#app/ui/UnsavedGuard.tsx';
import { changedFields } from '#core/sameValue.ts';
import { copy } from './copy.ts';

interface Props {
  title: string;
  subtitle?: string;
  Fields: ComponentType<ProfileFieldsProps>;
}

export function ProfileForm({ title, subtitle, Fields }: Props): ReactNode {
  const records = useRecords();
  const screenLimitations = useLimitationsScreening();
  const [opened] = useState(useAtomValue(profileAtom));
  const { control, handleSubmit, formState } = useForm({ defaultValues: draftOf(opened) });

  const save = useAction(
    handleSubmit(async (draft) => {
      const changes = changedFields(opened, profileOf(draft));
      await saveProfile(records, changes);
      await screenLimitations(changes.limitations ?? null);
    }),
  );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={<Button label={copy.save} onPress={save.run} />}
    >
      <Stack gap="xl">
        <Fields control={control} />
      </Stack>
      <UnsavedGuard hasChanges={formState.isDirty} isSaved={formState.isSubmitSuccessful} />
    </Screen>
  );
}
