import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type { Day } from '#core/time/day.ts';
import { problemWithLoggedDay } from '#core/time/loggedDay.ts';
import { DateTimeField } from '../DateTimeField.tsx';
import { copy } from './copy.ts';

interface Props<Form extends FieldValues> {
  control: Control<Form>;
  /** Null stands for today, so that a form left open overnight moves on with the date. */
  name: FieldPathByValue<Form, Day | null>;
  today: Day;
  /** An entry's own date stays allowed, though after a flight west it may be tomorrow. */
  stored?: Day;
}

/** The date of an entry, which cannot be in the future. */
export function FormDay<Form extends FieldValues>({
  control,
  name,
  today,
  stored = today,
}: Props<Form>): ReactNode {
  const max = stored > today ? stored : today;
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { validate: (day: Day | null) => problemWithLoggedDay(day ?? today, max) },
  });
  const chosen: Day | null = value;

  return (
    <DateTimeField
      mode="date"
      label={copy.date}
      value={chosen ?? today}
      max={max}
      error={error?.message}
      onChange={onChange}
    />
  );
}
