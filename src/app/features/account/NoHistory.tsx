import { useAtomValue } from 'jotai';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { saveProfile } from '#app/data/profile.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { useAccountActions } from '#app/state/account/account.ts';
import { profileAtom } from '#app/state/profile.ts';
import { useRecords } from '#app/state/services.ts';
import { useSlowAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { signInCopy } from './copy.ts';

const copy = signInCopy.noHistory;

/** Signing in makes the account if it is new, so a newcomer who picked the wrong way needs a way back. */
export function NoHistory(): ReactNode {
  const navigation = useAppNavigation();
  const records = useRecords();
  const { signOut } = useAccountActions();
  const { disclaimerAcceptedAt } = useAtomValue(profileAtom);

  const tryAnother = useSlowAction(async () => {
    await signOut();
    // Signing out wipes the consent that this same person gave a moment ago.
    await saveProfile(records, { disclaimerAcceptedAt });
  });

  return (
    <>
      <EmptyState icon={UserRound} title={copy.title} message={copy.message} />
      <Stack gap="xs">
        <Button label={copy.setUp} onPress={() => navigation.goBack()} />
        <Button
          label={copy.other}
          variant="tinted"
          isBusy={tryAnother.isRunning}
          onPress={tryAnother.run}
        />
      </Stack>
    </>
  );
}
