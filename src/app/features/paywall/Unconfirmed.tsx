import { useAtomValue, useSetAtom } from 'jotai';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { missedChecksAtom, refreshEntitlementAtom } from '#app/state/account/access.ts';
import { useSlowAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { EmptyState, Loading } from '#app/ui/states.tsx';
import { copy } from './copy.ts';

/** Someone who may well have paid is asked to connect, never to pay again. */
export function Unconfirmed({ needsSignIn }: { needsSignIn: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const hasMissedCheck = useAtomValue(missedChecksAtom) > 0;
  const check = useSlowAction(useSetAtom(refreshEntitlementAtom));
  const { message, signInMessage } = copy.unconfirmed;

  if (!needsSignIn && !hasMissedCheck) return <Loading />;
  return (
    <EmptyState
      icon={RefreshCw}
      title={copy.unconfirmed.title}
      message={`${needsSignIn ? signInMessage : message} ${copy.staysFree}`}
    >
      {needsSignIn ? (
        <Button label={copy.signIn} onPress={() => navigation.navigate('SignIn')} />
      ) : (
        <Button label={copy.unconfirmed.check} isBusy={check.isRunning} onPress={check.run} />
      )}
    </EmptyState>
  );
}
