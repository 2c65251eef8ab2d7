import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField.tsx';

interface Props<Form extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
  /** Gives the message to show beside the field, or undefined when the text is fine. */
  problemWith?: (text: string) => string | undefined;
}

/** A text field of a react-hook-form form. Submitting moves the focus to the first with an error. */
export function FormText<Form extends FieldValues>({
  control,
  name,
  problemWith,
  ...props
}: Props<Form>): ReactNode {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: problemWith } });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
