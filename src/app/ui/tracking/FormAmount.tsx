import { type ReactNode, useRef } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type { TextInput } from 'react-native';
import { type AmountParts, amountParts } from '#core/units/formatAmount.ts';
import {
  type AmountDraft,
  isBlankAmount,
  isFirstPartFull,
  readAmount,
} from '#core/units/readAmount.ts';
import { type Quantity, type Unit, UNITS } from '#core/units/units.ts';
import { Field } from '../Field.tsx';
import { Fill, Row } from '../layout.tsx';
import { TextField, type TextFieldProps } from '../TextField.tsx';

const MAX_LENGTH = 16;

interface Props<Form extends FieldValues> extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'isFigure' | 'autoFocus' | 'onSubmitEditing'
> {
  control: Control<Form>;
  name: FieldPathByValue<Form, AmountDraft>;
  quantity: Quantity;
  unit: Unit;
  isOptional?: boolean;
}

function partsOf(draft: AmountDraft, unit: Unit): AmountParts {
  if (draft === null) return { first: '', second: '' };
  return typeof draft === 'number' ? amountParts(draft, unit) : draft;
}

/**
 * A weight or a length in a react-hook-form form, with two boxes for stones and pounds or feet and
 * inches. Start it with the stored kilograms or centimetres, or null, and save what `readAmount`
 * gives. A change of unit converts a stored amount and leaves typed digits as they are.
 */
export function FormAmount<Form extends FieldValues>({
  control,
  name,
  quantity,
  unit,
  isOptional,
  label,
  hint,
  isFigure,
  autoFocus,
  onSubmitEditing,
}: Props<Form>): ReactNode {
  const problemWith = (draft: AmountDraft) =>
    isOptional && isBlankAmount(draft, unit)
      ? undefined
      : readAmount(draft, quantity, unit).problem;
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { invalid },
  } = useController({ control, name, rules: { validate: problemWith } });

  const secondBox = useRef<TextInput>(null);
  const { symbol, name: unitName, larger } = UNITS[unit];
  const parts = partsOf(value, unit);
  // Worked out afresh, because the unit may have changed since the form last checked.
  const error = invalid ? problemWith(value) : undefined;

  const boxFor = (part: keyof AmountParts) =>
    ({
      value: parts[part],
      onChange: (text: string) => onChange({ ...parts, [part]: text }),
      onBlur,
      onSubmitEditing,
      isFigure,
      inputMode: 'decimal',
      autoComplete: 'off',
      maxLength: MAX_LENGTH,
    }) as const;

  function typeFirstOfTwo(first: string) {
    onChange({ ...parts, first });
    const isOneMoreDigit = first.length === parts.first.length + 1;
    if (isOneMoreDigit && isFirstPartFull(first, quantity, unit)) secondBox.current?.focus();
  }

  if (!larger) {
    return (
      <TextField
        {...boxFor('first')}
        ref={ref}
        label={label}
        hint={hint}
        error={error}
        unit={symbol}
        autoFocus={autoFocus}
      />
    );
  }
  return (
    <Field label={label} hint={hint} error={error}>
      <Row stacks>
        <Fill>
          <TextField
            {...boxFor('first')}
            ref={ref}
            label={`${label}, ${larger.name}`}
            isLabelHidden
            unit={larger.symbol}
            inputMode="numeric"
            onChange={typeFirstOfTwo}
            autoFocus={autoFocus}
          />
        </Fill>
        <Fill>
          <TextField
            {...boxFor('second')}
            ref={secondBox}
            label={`${label}, ${unitName}`}
            isLabelHidden
            unit={symbol}
          />
        </Fill>
      </Row>
    </Field>
  );
}
