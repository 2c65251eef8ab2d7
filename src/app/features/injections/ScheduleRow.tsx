import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { LinkRow } from '#app/ui/rows.tsx';
import type { InjectionSchedule } from '#core/records/kinds/injectionSchedule.ts';
import { copy } from './copy.ts';
import { describeSlot } from './describe.ts';

export function ScheduleRow({ slot }: Pick<InjectionSchedule, 'slot'>): ReactNode {
  const navigation = useAppNavigation();
  return (
    <LinkRow
      icon={CalendarClock}
      tone="injection"
      label={slot ? copy.schedule.title : copy.schedule.set}
      detail={slot ? describeSlot(slot) : copy.schedule.unset}
      onPress={() => navigation.navigate('InjectionSchedule')}
    />
  );
}
