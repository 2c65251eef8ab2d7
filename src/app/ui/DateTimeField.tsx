import { createContext, type ReactNode, use } from 'react';
import type { DateTimeInputProps } from '#app/ports/DateTimeInput.ts';
import type { Ports } from '#app/ports/Ports.ts';
import { formatClockTime, formatFullDate } from '#core/time/format.ts';
import { Field, FieldBox, type FieldProps } from './Field.tsx';
import { useFont, useTheme } from './theme.tsx';

export const PickerContext = createContext<Pick<Ports, 'DateTimeInput'> | null>(null);

type Props = FieldProps & Pick<DateTimeInputProps, 'mode' | 'value' | 'max' | 'onChange'>;

export function DateTimeField({ mode, value, max, onChange, ...field }: Props): ReactNode {
  const platform = use(PickerContext);
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = useFont('body');
  if (!platform) throw new Error('No date picker was handed in');

  return (
    <Field {...field}>
      <FieldBox edge={field.error === undefined ? 'outline' : 'danger'}>
        <platform.DateTimeInput
          mode={mode}
          label={field.label}
          value={value}
          text={mode === 'date' ? formatFullDate(value) : formatClockTime(value)}
          max={max}
          onChange={onChange}
          look={{ scheme, color: colors.ink, accent: colors.brand, fontFamily, fontSize }}
        />
      </FieldBox>
    </Field>
  );
}
