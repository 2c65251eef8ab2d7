import { useAtomValue, useSetAtom } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { usePorts } from '#app/state/services.ts';
import { reconcileRemindersAtom, useNotificationAccess } from '#app/state/tracking/reminders.ts';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { obstacleAtom } from './atoms.ts';
import { copy } from './copy.ts';

/** Says why a reminder that is wanted may not arrive, with the way to fix it. */
export function ReminderNotice(): ReactNode {
  const { notifier } = usePorts();
  const { request } = useNotificationAccess();
  const reconcile = useSetAtom(reconcileRemindersAtom);
  const obstacle = useAtomValue(obstacleAtom);

  const fixing = useAction(
    async () => {
      if (obstacle === 'unasked') await request();
      if (obstacle === 'denied') await notifier.openSettings('notifications');
      if (obstacle === 'inexact') await notifier.openSettings('exactAlarms');
      await reconcile();
    },
    { problem: copy.reminders.notOpened },
  );

  if (!obstacle) return null;
  const { title, message, fix } = copy.obstacles[obstacle];
  return (
    <Notice
      tone="injection"
      icon={obstacle === 'inexact' ? Clock : BellOff}
      title={title}
      message={message}
    >
      <Button label={fix} variant="outlined" tone="injection" onPress={fixing.run} />
    </Notice>
  );
}
