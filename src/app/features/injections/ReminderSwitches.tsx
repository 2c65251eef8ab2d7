import type { ReactNode } from 'react';
import { Divider } from '#app/ui/layout.tsx';
import { SwitchRow } from '#app/ui/rows.tsx';
import type { InjectionSchedule } from '#core/records/kinds/injectionSchedule.ts';
import { copy } from './copy.ts';

export type Switches = Pick<InjectionSchedule, 'remindersOn' | 'followUpOn'>;

interface Props {
  value: Switches;
  onChange: (change: Partial<Switches>) => void;
}

export function ReminderSwitches({ value, onChange }: Props): ReactNode {
  const { weekly, followUp, followUpDetail } = copy.reminders;
  return (
    <>
      <SwitchRow
        label={weekly}
        isOn={value.remindersOn}
        onChange={(remindersOn) => onChange({ remindersOn })}
      />
      {value.remindersOn && (
        <>
          <Divider />
          <SwitchRow
            label={followUp}
            detail={followUpDetail}
            isOn={value.followUpOn}
            onChange={(followUpOn) => onChange({ followUpOn })}
          />
        </>
      )}
    </>
  );
}
