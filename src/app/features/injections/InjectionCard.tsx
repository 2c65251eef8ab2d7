import { useAtomValue } from 'jotai';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { todayAtom } from '#app/state/time.ts';
import { Button, IconButton } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { Loading } from '#app/ui/states.tsx';
import { Text } from '#app/ui/Text.tsx';
import type { Injection } from '#core/injections/nearby.ts';
import type { InjectionStatus } from '#core/injections/status.ts';
import { type Day, daysBetween } from '#core/time/day.ts';
import { formatClockTime, formatLongDate } from '#core/time/format.ts';
import { lastInjectionAtom, obstacleAtom, statusAtom } from './atoms.ts';
import { copy } from './copy.ts';
import { describeInjection } from './describe.ts';

function headline(status: InjectionStatus, today: Day): string {
  return status.name === 'upcoming'
    ? copy.status.upcoming(daysBetween(today, status.day))
    : copy.status[status.name];
}

function detail(
  status: InjectionStatus,
  last: Injection | null | undefined,
  today: Day,
): string | undefined {
  if (status.name === 'scheduledToday') {
    return copy.status.nothingToday(formatClockTime(status.time));
  }
  if (status.name === 'upcoming') {
    return copy.status.next(formatLongDate(status.day), formatClockTime(status.time));
  }
  if (!last) return undefined;

  const summary = describeInjection(last, today);
  return status.name === 'unscheduled' ? copy.last.line(summary) : summary;
}

function Status({ status }: { status: InjectionStatus }): ReactNode {
  const today = useAtomValue(todayAtom);
  const last = useAtomValue(lastInjectionAtom);
  const obstacle = useAtomValue(obstacleAtom);
  const fact = detail(status, last, today);
  return (
    <Stack gap="xxs">
      <Text variant="heading">{headline(status, today)}</Text>
      {fact !== undefined && <Text color="inkSoft">{fact}</Text>}
      {obstacle && (
        <Text variant="caption" color="injection">
          {copy.obstacles[obstacle].title}
        </Text>
      )}
    </Stack>
  );
}

export function InjectionCard(): ReactNode {
  const navigation = useAppNavigation();
  const status = useAtomValue(statusAtom);
  const isLogged = status?.name === 'loggedToday' || status?.name === 'loggedEarly';
  const openLog = (
    <IconButton
      label={copy.open}
      icon={ChevronRight}
      tone="injection"
      onPress={() => navigation.navigate('Injections')}
    />
  );

  return (
    <Card
      title={copy.card}
      icon={isLogged ? CalendarCheck : CalendarClock}
      tone="injection"
      accessory={openLog}
    >
      {status ? <Status status={status} /> : <Loading />}
      <Button
        label={copy.log}
        variant="tinted"
        tone="injection"
        onPress={() => navigation.navigate('LogInjection')}
      />
      {status?.name === 'unscheduled' && (
        <Button
          label={copy.schedule.set}
          variant="plain"
          tone="injection"
          onPress={() => navigation.navigate('InjectionSchedule')}
        />
      )}
    </Card>
  );
}
