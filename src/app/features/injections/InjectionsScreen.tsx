import { useAtomValue } from 'jotai';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type ScreenProps, useAppNavigation } from '#app/navigation/routes.ts';
import { usePagedEntries } from '#app/state/entries/usePagedEntries.ts';
import { useEntryRemoval } from '#app/state/entries/useRemoval.ts';
import { scheduleAtom } from '#app/state/profile.ts';
import { todayAtom } from '#app/state/time.ts';
import { Button } from '#app/ui/Button.tsx';
import { RowGroup } from '#app/ui/rows.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { EntryRow } from '#app/ui/tracking/EntryRow.tsx';
import { LogScreen } from '#app/ui/tracking/LogScreen.tsx';
import type { Entry } from '#core/records/kinds.ts';
import { dotted } from '#core/words.ts';
import { copy } from './copy.ts';
import { describePlace, describeTime } from './describe.ts';
import { LastInjectionCard } from './LastInjectionCard.tsx';
import { ReminderNotice } from './ReminderNotice.tsx';
import { ScheduleRow } from './ScheduleRow.tsx';

function InjectionRow({ entry }: { entry: Entry<'injection'> }): ReactNode {
  const navigation = useAppNavigation();
  const today = useAtomValue(todayAtom);
  const remove = useEntryRemoval('injection', copy.deleted);
  const facts = dotted(describePlace(entry), entry.dose);
  return (
    <EntryRow
      label={describeTime(entry.taken, today)}
      detail={entry.note ? `${facts}\n${entry.note}` : facts}
      onEdit={() => navigation.navigate('LogInjection', { id: entry.id })}
      onDelete={() => remove(entry)}
    />
  );
}

export function InjectionsScreen({ navigation }: ScreenProps<'Injections'>): ReactNode {
  const schedule = useAtomValue(scheduleAtom);
  const { entries, loadMore } = usePagedEntries('injection');
  const last = entries?.[0];
  return (
    <LogScreen
      title={copy.title}
      listTitle={copy.entries}
      entries={entries}
      renderEntry={(entry) => <InjectionRow entry={entry} />}
      onEndReached={loadMore}
      empty={<EmptyState icon={CalendarCheck} tone="injection" {...copy.empty} />}
      footer={
        <Button label={copy.log} icon={Plus} onPress={() => navigation.navigate('LogInjection')} />
      }
    >
      {schedule && (
        <RowGroup>
          <ScheduleRow slot={schedule.slot} />
        </RowGroup>
      )}
      <ReminderNotice />
      {last && <LastInjectionCard last={last} />}
    </LogScreen>
  );
}
