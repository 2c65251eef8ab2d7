import { useSetAtom } from 'jotai';
import MailOpen from 'lucide-react-native/icons/mail-open';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useEffect } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { IconBadge } from '#app/ui/Icon.tsx';
import { Screen, ScreenTitle } from '#app/ui/Screen.tsx';
import { size } from '#app/ui/tokens.ts';
import { CodeForm } from './CodeForm.tsx';
import { signInCopy as copy } from './copy.ts';
import { EmailForm } from './EmailForm.tsx';
import { NoHistory } from './NoHistory.tsx';
import { ProviderButtons } from './ProviderButtons.tsx';
import { useSignInStage } from './signInStage.ts';
import { forgetProblemAtom } from './signInSteps.ts';

interface Props {
  title: string;
  intro: string;
  /** Stands above the title, in place of the picture. */
  news?: ReactNode;
  /** Stands under the ways to sign in. */
  children?: ReactNode;
}

/** Signing in and creating an account are one flow: the server makes the account if it is new. */
export function SignInFlow({ title, intro, news, children }: Props): ReactNode {
  const navigation = useAppNavigation();
  const stage = useSignInStage();
  const forgetProblem = useSetAtom(forgetProblemAtom);
  const isSignedIn = stage?.name === 'signedIn';

  useEffect(() => forgetProblem(), [forgetProblem]);
  useEffect(() => {
    // Over onboarding, the navigator closes this screen itself when the profile arrives.
    const isOverTabs = navigation.getState().routes[0]?.name === 'Tabs';
    if (isSignedIn && isOverTabs && navigation.isFocused()) navigation.goBack();
  }, [isSignedIn, navigation]);

  return (
    <Screen isLoading={stage === undefined || isSignedIn}>
      {stage?.name === 'choose' && (
        <>
          {news ?? <IconBadge glyph={UserRound} size={size.playerControl} />}
          <ScreenTitle title={title} subtitle={intro} />
          <EmailForm />
          <ProviderButtons />
          {children}
        </>
      )}
      {stage?.name === 'code' && (
        <>
          <IconBadge glyph={MailOpen} size={size.playerControl} />
          <ScreenTitle title={copy.checkMail} subtitle={copy.mailSent(stage.email)} />
          <CodeForm email={stage.email} />
        </>
      )}
      {stage?.name === 'noHistory' && <NoHistory />}
    </Screen>
  );
}
