import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { FormText } from '#app/ui/FormText.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { readCode } from '#core/access/signIn.ts';
import { signInCopy as copy } from './copy.ts';
import { SignInNotice } from './SignInNotice.tsx';
import { startOverAtom, takeStepAtom, workingOnAtom } from './signInSteps.ts';

export function CodeForm({ email }: { email: string }): ReactNode {
  const { control, handleSubmit, reset } = useForm({ defaultValues: { typed: '' } });
  const workingOn = useAtomValue(workingOnAtom);
  const takeStep = useSetAtom(takeStepAtom);
  const startOver = useAction(useSetAtom(startOverAtom));

  const submit = handleSubmit(async ({ typed }) => {
    const code = readCode(typed);
    if (code) await takeStep({ kind: 'email', proof: { code } });
  });

  function resend() {
    reset();
    void takeStep({ kind: 'mail', email });
  }

  return (
    <>
      <FormText
        control={control}
        name="typed"
        label={copy.code}
        hint={copy.codeHint}
        problemWith={(typed) => (readCode(typed) ? undefined : copy.codeLength)}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <SignInNotice />
      <Stack gap="xs">
        <Button label={copy.useCode} isBusy={workingOn === 'email'} onPress={() => void submit()} />
        <Button
          label={copy.resend}
          variant="tinted"
          isBusy={workingOn === 'mail'}
          onPress={resend}
        />
        <Button label={copy.startOver} variant="plain" onPress={startOver.run} />
      </Stack>
    </>
  );
}
