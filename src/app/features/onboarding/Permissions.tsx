import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useNotificationAccess } from '#app/state/tracking/reminders.ts';
import { useHealthAccess } from '#app/state/tracking/steps.ts';
import { useSlowAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Pill } from '#app/ui/Pill.tsx';
import { Text } from '#app/ui/Text.tsx';
import { copy } from './copy.ts';

export function NotificationsCard(): ReactNode {
  const { access, request } = useNotificationAccess();
  const ask = useSlowAction(request);
  const permission = access?.permission ?? 'unasked';
  return (
    <Card title={copy.notifications} icon={Bell} tone="injection">
      <Text isLive>{permission === 'denied' ? copy.notificationsOff : copy.notificationsWhy}</Text>
      {permission === 'granted' && (
        <Pill text={copy.notificationsOn} icon={Check} tone="injection" />
      )}
      {permission === 'unasked' && (
        <Button
          label={copy.allowNotifications}
          variant="tinted"
          tone="injection"
          onPress={ask.run}
        />
      )}
    </Card>
  );
}

export function HealthCard(): ReactNode {
  const { link = 'unasked', request } = useHealthAccess();
  const ask = useSlowAction(request);
  const cameUpEmpty = link !== 'unasked' && link !== 'connected';
  return (
    <Card title={copy.health} icon={Footprints} tone="steps">
      <Text isLive>{cameUpEmpty ? copy.healthOff : copy.healthWhy}</Text>
      {link === 'connected' && <Pill text={copy.healthOn} icon={Check} tone="steps" />}
      {link === 'unasked' && (
        <Button
          label={copy.allowHealth}
          variant="tinted"
          tone="steps"
          isBusy={ask.isRunning}
          onPress={ask.run}
        />
      )}
    </Card>
  );
}
