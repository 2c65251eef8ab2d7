import { DateTime } from 'luxon';
import type { DateTimeInputProps } from '#app/ports/DateTimeInput.ts';
import { clockTimeAt, dayAt } from '#core/time/day.ts';

/** A time is picked on a day when no clocks changed, so that every time exists. */
const PLAIN_DAY = '2021-07-14';

interface PickerDates {
  timeZoneName: string;
  value: Date;
  maximumDate: Date | undefined;
  onValueChange: (event: unknown, picked: Date) => void;
}

/** The system's pickers deal in instants, and the app in days and times on the wall clock. */
export function pickerDates(
  { mode, value, max, onChange }: Pick<DateTimeInputProps, 'mode' | 'value' | 'max' | 'onChange'>,
  zone: string,
): PickerDates {
  const isDate = mode === 'date';
  const at = (text: string) =>
    DateTime.fromISO(isDate ? `${text}T12:00` : `${PLAIN_DAY}T${text}`, { zone });
  const textAt = isDate ? dayAt : clockTimeAt;
  const latest = max === undefined ? undefined : at(max).endOf(isDate ? 'day' : 'minute');

  return {
    timeZoneName: zone,
    value: at(value).toJSDate(),
    maximumDate: latest?.toJSDate(),
    onValueChange: (_, picked) => onChange(textAt(picked.getTime(), zone)),
  };
}
