import { useAtomValue } from 'jotai';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { entitlementAtom } from '#app/state/account/access.ts';
import { Button } from '#app/ui/Button.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { signInCopy as copy } from './copy.ts';
import { SignInFlow } from './SignInFlow.tsx';

export function SignInScreen(): ReactNode {
  return <SignInFlow title={copy.signIn} intro={copy.signInIntro} />;
}

export function CreateAccountScreen({ navigation }: ScreenProps<'CreateAccount'>): ReactNode {
  const hasPro = useAtomValue(entitlementAtom)?.pro;
  const news = hasPro ? (
    <Notice tone="brand" icon={BadgeCheck} title={copy.proIsActive} />
  ) : undefined;
  return (
    <SignInFlow title={copy.create} intro={copy.createIntro} news={news}>
      <Button label={copy.skip} variant="plain" onPress={() => navigation.goBack()} />
    </SignInFlow>
  );
}
