import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { isSignedInAtom } from '#app/state/account/account.ts';
import { Button } from '#app/ui/Button.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { copy, type Setback } from './copy.ts';

export function SetbackNotice({ setback }: { setback: Setback }): ReactNode {
  const navigation = useAppNavigation();
  const isSignedIn = useAtomValue(isSignedInAtom);
  const { title, message } = copy.setbacks[setback];
  const isWaiting = setback === 'pending' || setback === 'unconfirmed';
  const needsAccount = setback === 'ownedElsewhere' || setback === 'nothing';

  return (
    <Notice
      isAnnounced
      tone={isWaiting ? 'brand' : 'streak'}
      icon={isWaiting ? Clock : undefined}
      title={title}
      message={needsAccount && isSignedIn ? `${message} ${copy.signOutFirst}` : message}
    >
      {needsAccount && !isSignedIn && (
        <Button
          label={copy.signIn}
          variant="outlined"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Notice>
  );
}
