import { useAtomValue } from 'jotai';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactNode, useState } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { accountAtom } from '#app/state/account/account.ts';
import { InfoRow, LinkRow, RowGroup } from '#app/ui/rows.tsx';
import type { SignedInAs } from '#core/api/account.ts';
import { accountCopy as copy, signInCopy } from './copy.ts';
import { SignOutSheet } from './SignOutSheet.tsx';
import { SyncSection } from './SyncSection.tsx';

function GuestRows(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <RowGroup title={copy.section}>
      <InfoRow icon={UserRound} label={copy.guest} detail={copy.guestDetail} />
      <LinkRow
        icon={UserRoundPlus}
        label={signInCopy.create}
        onPress={() => navigation.navigate('CreateAccount')}
      />
      <LinkRow
        icon={LogIn}
        label={signInCopy.signIn}
        onPress={() => navigation.navigate('SignIn')}
      />
    </RowGroup>
  );
}

function MemberRows({ method, email, hasLapsed }: SignedInAs & { hasLapsed: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <>
      <RowGroup title={copy.section}>
        <InfoRow icon={UserRound} label={copy.signedInWith(method)} detail={email ?? undefined} />
        {hasLapsed && (
          <LinkRow
            icon={LogIn}
            tone="streak"
            label={copy.signInAgain}
            detail={copy.lapsed}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <LinkRow icon={LogOut} label={copy.signOut} onPress={() => setIsLeaving(true)} />
      </RowGroup>
      {isLeaving && <SignOutSheet onClose={() => setIsLeaving(false)} />}
    </>
  );
}

export function AccountSection(): ReactNode {
  const account = useAtomValue(accountAtom);
  if (account === undefined) return null;
  return (
    <>
      {account?.signedInAs ? (
        <MemberRows {...account.signedInAs} hasLapsed={account.hasLapsed} />
      ) : (
        <GuestRows />
      )}
      <SyncSection />
    </>
  );
}
