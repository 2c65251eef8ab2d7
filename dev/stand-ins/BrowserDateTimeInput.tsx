import type { ReactNode } from 'react';
import type { DateTimeInputProps } from '#app/ports/DateTimeInput.ts';

export function BrowserDateTimeInput({
  mode,
  label,
  value,
  max,
  onChange,
  look,
}: DateTimeInputProps): ReactNode {
  const { scheme, color, fontFamily, fontSize } = look;
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={max}
      onChange={({ target }) => {
        // A half-typed date reads as empty, which a phone's picker never gives.
        if (target.value) onChange(target.value);
      }}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        padding: 0,
        border: 0,
        background: 'none',
        colorScheme: scheme,
        color,
        fontFamily,
        fontSize,
      }}
    />
  );
}
