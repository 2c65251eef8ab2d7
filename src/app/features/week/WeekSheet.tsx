import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { saveProfile } from '#app/data/profile.ts';
import { profileAtom, scheduleAtom } from '#app/state/profile.ts';
import { useRecords } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { AnyOf } from '#app/ui/choices.tsx';
import { Sheet } from '#app/ui/Sheet.tsx';
import { Stepper, wholeNumbers } from '#app/ui/Stepper.tsx';
import { WEEKDAY_OPTIONS } from '#app/ui/weekdayOptions.ts';
import type { Preferences } from '#core/plan/preferences.ts';
import { WEEKDAYS } from '#core/time/day.ts';
import { copy } from './copy.ts';

const GOALS = wholeNumbers({ min: 1, max: WEEKDAYS.length });

/** Each change is saved as it is made. */
export function WeekSheet({ onClose }: { onClose: () => void }): ReactNode {
  const records = useRecords();
  const profile = useAtomValue(profileAtom);
  const injectionDay = useAtomValue(scheduleAtom)?.slot?.weekday;
  // A second tap can land before the first is read back, and has to build on it.
  const [changes, setChanges] = useState<Partial<Preferences>>({});
  const week = { ...profile, ...changes };

  const save = useAction(
    async (change: Partial<Preferences>) => {
      setChanges({ ...changes, ...change });
      await saveProfile(records, change).catch((error: unknown) => {
        // The sheet would cover the message, and go on showing a choice that was not kept.
        onClose();
        throw error;
      });
    },
    { allowsRepeats: true },
  );

  return (
    <Sheet title={copy.settings.title} onClose={onClose}>
      <Stepper
        label={copy.settings.goal}
        value={week.weeklyWorkoutGoal}
        stops={GOALS}
        describe={copy.settings.goalValue}
        onChange={(weeklyWorkoutGoal) => save.run({ weeklyWorkoutGoal })}
      />
      <AnyOf
        label={copy.settings.lowDays}
        hint={copy.settings.lowDaysHint(injectionDay)}
        options={WEEKDAY_OPTIONS}
        values={week.lowDays}
        onChange={(lowDays) => save.run({ lowDays })}
      />
      <AnyOf
        label={copy.settings.busyDays}
        hint={copy.settings.busyDaysHint}
        options={WEEKDAY_OPTIONS}
        values={week.busyDays}
        onChange={(busyDays) => save.run({ busyDays })}
      />
      <Button label={copy.settings.done} onPress={onClose} />
    </Sheet>
  );
}
