import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { saveSchedule } from '#app/data/profile.ts';
import { scheduleAtom } from '#app/state/profile.ts';
import { useRecords } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';
import { RowGroup } from '#app/ui/rows.tsx';
import { copy } from './copy.ts';
import { ReminderNotice } from './ReminderNotice.tsx';
import { ReminderSwitches, type Switches } from './ReminderSwitches.tsx';
import { ScheduleRow } from './ScheduleRow.tsx';

/** A whole section of Settings, with its own heading. */
export function ReminderSettings(): ReactNode {
  const records = useRecords();
  const schedule = useAtomValue(scheduleAtom);
  const switching = useAction((change: Partial<Switches>) => saveSchedule(records, change), {
    allowsRepeats: true,
  });
  if (!schedule) return null;

  return (
    <>
      <RowGroup title={copy.reminders.title}>
        <ScheduleRow slot={schedule.slot} />
        <ReminderSwitches value={schedule} onChange={switching.run} />
      </RowGroup>
      <ReminderNotice />
    </>
  );
}
