import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { accountAtom, useAccountActions } from '#app/state/account/account.ts';
import { useManageSubscription } from '#app/state/account/useManageSubscription.ts';
import { useToast } from '#app/state/toast.ts';
import { useSlowAction } from '#app/state/useAction.ts';
import { useIsOnline } from '#app/state/useIsOnline.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { type Glyph, Icon } from '#app/ui/Icon.tsx';
import { Row } from '#app/ui/layout.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { ConfirmSheet } from '#app/ui/Sheet.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { deletionCopy as copy, signInCopy } from './copy.ts';

function Item({ glyph, text }: { glyph: Glyph; text: string }): ReactNode {
  const { isStacked } = useTheme();
  return (
    <Row align="flex-start">
      {!isStacked && <Icon glyph={glyph} color="inkSoft" />}
      <Text>{text}</Text>
    </Row>
  );
}

export function DeleteDataScreen({ navigation }: ScreenProps<'DeleteData'>): ReactNode {
  const account = useAtomValue(accountAtom);
  const isOnline = useIsOnline();
  const toast = useToast();
  const manage = useManageSubscription();
  const { deleteData } = useAccountActions();
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useSlowAction(
    async () => {
      setIsConfirming(false);
      const outcome = await deleteData();
      if (outcome === 'done') toast({ text: copy.done });
      // A toast with a button stays long enough for this one to be read.
      if (outcome === 'pending') {
        toast({ text: copy.pending, action: { label: copy.understood, onPress: () => undefined } });
      }
    },
    { problem: copy.problem },
  );

  const mainAction = account?.hasLapsed ? (
    <Button label={signInCopy.signIn} onPress={() => navigation.navigate('SignIn')} />
  ) : (
    <Button
      label={copy.delete}
      tone="danger"
      isBusy={deletion.isRunning}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen title={copy.title} subtitle={copy.intro} footer={mainAction}>
      {account?.hasLapsed && <Notice tone="streak" {...copy.signInNeeded} />}
      {!isOnline && <Notice icon={CloudOff} {...copy.offline} />}
      <Notice tone="streak" icon={CreditCard} {...copy.billing}>
        <Button label={copy.manage} variant="outlined" onPress={manage} />
      </Notice>
      <Card title={copy.whatGoes}>
        <Item glyph={ChartLine} text={copy.logs} />
        <Item glyph={MessageCircle} text={copy.workouts} />
        <Item glyph={Bell} text={copy.settings} />
        {account?.signedInAs && <Item glyph={UserRound} text={copy.account} />}
        <Button
          label={copy.exportFirst}
          icon={Download}
          variant="tinted"
          onPress={() => navigation.navigate('Export')}
        />
      </Card>
      {isConfirming && (
        <ConfirmSheet
          title={copy.confirmTitle}
          message={copy.confirmMessage}
          confirmLabel={copy.confirm}
          tone="danger"
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
