import { useAtomValue } from 'jotai';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { isSignedInAtom } from '#app/state/account/account.ts';
import { useToast } from '#app/state/toast.ts';
import { Icon } from '#app/ui/Icon.tsx';
import { Row } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { copy } from './copy.ts';
import { Paywall } from './Paywall.tsx';

/** The Coach tab without the trial or Pro. Someone who came to report a symptom is still told what to do. */
export function LockedCoach(): ReactNode {
  const navigation = useAppNavigation();
  const isSignedIn = useAtomValue(isSignedInAtom);
  const toast = useToast();

  function moveOn() {
    if (isSignedIn) toast({ text: copy.active.title });
    else navigation.navigate('CreateAccount');
  }

  return (
    <Paywall onClose={() => navigation.navigate('Tabs', { screen: 'Today' })} onActive={moveOn}>
      <Row align="flex-start" stacks>
        <Icon glyph={Stethoscope} color="inkSoft" />
        <Text variant="caption" color="inkSoft">
          {copy.warningSigns}
        </Text>
      </Row>
    </Paywall>
  );
}
