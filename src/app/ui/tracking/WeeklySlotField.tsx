import type { ReactNode } from 'react';
import type { WeeklySlot } from '#core/records/kinds/injectionSchedule.ts';
import type { Weekday } from '#core/time/day.ts';
import { OneOf, type Option } from '../choices.tsx';
import { DateTimeField } from '../DateTimeField.tsx';
import { Stack } from '../layout.tsx';
import { WEEKDAY_OPTIONS } from '../weekdayOptions.ts';
import { copy } from './copy.ts';

const FIRST_TIME = '09:00';

const DAYS_OR_NONE: Option<Weekday | 'none'>[] = [
  ...WEEKDAY_OPTIONS,
  { value: 'none', label: copy.noWeekday },
];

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
        options={isOptional ? DAYS_OR_NONE : WEEKDAY_OPTIONS}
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
