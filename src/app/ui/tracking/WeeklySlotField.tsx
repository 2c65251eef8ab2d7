import type { ReactNode } from 'react';
import type { WeeklySlot } from '#core/records/kinds/injectionSchedule.ts';
import { type Weekday, WEEKDAYS } from '#core/time/day.ts';
import { shortWeekday, WEEKDAY_NAMES } from '#core/time/format.ts';
import { OneOf, type Option } from '../choices.tsx';
import { DateTimeField } from '../DateTimeField.tsx';
import { Stack } from '../layout.tsx';
import { copy } from './copy.ts';

const FIRST_TIME = '09:00';

const DAYS: Option<Weekday | 'none'>[] = WEEKDAYS.map((weekday) => ({
  value: weekday,
  label: shortWeekday(weekday),
  spokenLabel: WEEKDAY_NAMES[weekday],
}));
const DAYS_OR_NONE: typeof DAYS = [...DAYS, { value: 'none', label: copy.noWeekday }];

interface Props {
  value: WeeklySlot | null;
  onChange: (slot: WeeklySlot | null) => void;
  /** Offers "Not now" beside the days. */
  isOptional?: boolean;
  error?: string;
}

/** The injection's weekday, and its time once a day is chosen. */
export function WeeklySlotField({ value, onChange, isOptional, error }: Props): ReactNode {
  return (
    <Stack>
      <OneOf
        label={copy.weekday}
        options={isOptional ? DAYS_OR_NONE : DAYS}
        value={value?.weekday ?? 'none'}
        error={error}
        onChange={(weekday) =>
          onChange(weekday === 'none' ? null : { weekday, time: value?.time ?? FIRST_TIME })
        }
      />
      {value && (
        <DateTimeField
          mode="time"
          label={copy.time}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      )}
    </Stack>
  );
}
