import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { isSignedInAtom } from '#app/state/account/account.ts';
import { useToast } from '#app/state/toast.ts';
import { copy } from './copy.ts';
import { Paywall } from './Paywall.tsx';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const isSignedIn = useAtomValue(isSignedInAtom);
  const toast = useToast();

  function moveOn() {
    // The store can answer after the member has closed this screen.
    const isOpen = navigation.isFocused();
    if (isOpen && !isSignedIn) {
      navigation.replace('CreateAccount');
      return;
    }
    toast({ text: copy.active.title });
    if (isOpen) navigation.goBack();
  }

  return <Paywall onClose={() => navigation.goBack()} onActive={moveOn} />;
}
