import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { Button } from '#app/ui/Button.tsx';
import { TextField } from '#app/ui/TextField.tsx';
import { readEmail } from '#core/access/signIn.ts';
import { signInCopy as copy } from './copy.ts';
import { SignInNotice } from './SignInNotice.tsx';
import { takeStepAtom, typedEmailAtom, workingOnAtom } from './signInSteps.ts';

export function EmailForm(): ReactNode {
  const [typed, setTyped] = useAtom(typedEmailAtom);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const workingOn = useAtomValue(workingOnAtom);
  const takeStep = useSetAtom(takeStepAtom);
  const email = readEmail(typed);

  function submit() {
    setWasSubmitted(true);
    if (email) void takeStep({ kind: 'mail', email });
  }

  return (
    <>
      <TextField
        label={copy.email}
        value={typed}
        onChange={setTyped}
        error={wasSubmitted && !email ? copy.emailExample : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label={copy.sendMail} icon={Mail} isBusy={workingOn === 'mail'} onPress={submit} />
      <SignInNotice />
    </>
  );
}
