import { useStore } from 'jotai';
import { useState } from 'react';
import { saveSchedule } from '#app/data/profile.ts';
import { useRemoval } from '#app/state/entries/useRemoval.ts';
import { usePorts, useRecords } from '#app/state/services.ts';
import { useToast } from '#app/state/toast.ts';
import { reminderObstacleAtom, useNotificationAccess } from '#app/state/tracking/reminders.ts';
import { useAction } from '#app/state/useAction.ts';
import type { WeeklySlot } from '#core/records/kinds/injectionSchedule.ts';
import { copy } from './copy.ts';
import type { Switches } from './ReminderSwitches.tsx';

export interface ScheduleForm {
  slot: WeeklySlot | null;
  switches: Switches;
}

interface ScheduleEditor {
  isDone: boolean;
  save: (form: ScheduleForm) => void;
  clear: (slot: WeeklySlot) => void;
}

export function useScheduleEditor(): ScheduleEditor {
  const state = useStore();
  const records = useRecords();
  const { clock, crashes } = usePorts();
  const { access, request } = useNotificationAccess();
  const toast = useToast();
  const [isDone, setIsDone] = useState(false);

  const saving = useAction(async ({ slot, switches }: ScheduleForm) => {
    await saveSchedule(records, { slot, ...switches, timezone: clock.zone() });
    if (switches.remindersOn && access?.permission !== 'granted') {
      // The schedule is saved whatever becomes of the question.
      await request().catch((error: unknown) => crashes.report(error));
    }

    const obstacle = switches.remindersOn ? state.get(reminderObstacleAtom) : null;
    const { saved } = copy.schedule;
    toast({ text: obstacle ? `${saved}. ${copy.obstacles[obstacle].title}.` : saved });
    setIsDone(true);
  });

  const clear = useRemoval<WeeklySlot>({
    message: copy.schedule.cleared,
    remove: () => saveSchedule(records, { slot: null }),
    restore: (slot) => saveSchedule(records, { slot }),
    onRemoved: () => setIsDone(true),
  });

  return { isDone, save: saving.run, clear };
}
