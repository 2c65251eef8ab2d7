import { useAtomValue } from 'jotai';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { entitlementAtom } from '#app/state/account/access.ts';
import { accountAtom } from '#app/state/account/account.ts';
import { Button } from '#app/ui/Button.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { copy } from './copy.ts';
import { type PaywallProps, Plans } from './Plans.tsx';
import { Unconfirmed } from './Unconfirmed.tsx';

export function Paywall(props: PaywallProps): ReactNode {
  const access = useAtomValue(entitlementAtom);
  const needsSignIn = useAtomValue(accountAtom)?.hasLapsed ?? false;
  const mayBuy = access?.status === 'trial' || access?.status === 'ended';
  if (mayBuy && !needsSignIn) return <Plans {...props} access={access} />;

  return (
    <Screen exit="close" onExit={props.onClose} isLoading={access === undefined}>
      {access?.status === 'pro' ? (
        <EmptyState icon={BadgeCheck} title={copy.active.title} message={copy.active.message}>
          <Button label={copy.active.done} onPress={props.onActive} />
        </EmptyState>
      ) : (
        <Unconfirmed needsSignIn={needsSignIn} />
      )}
      {props.children}
    </Screen>
  );
}
