import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Day } from '#core/time/day.ts';
import { type AmountDraft, readAmount } from '#core/units/readAmount.ts';
import { type Quantity, type Unit, UNITS } from '#core/units/units.ts';
import { Button } from '../Button.tsx';
import { type Option, Segments } from '../choices.tsx';
import { Screen } from '../Screen.tsx';
import { UnsavedGuard } from '../UnsavedGuard.tsx';
import { copy } from './copy.ts';
import { DeleteButton } from './DeleteButton.tsx';
import { FormAmount } from './FormAmount.tsx';
import { FormDay } from './FormDay.tsx';

export interface DatedAmount<U extends Unit> {
  date: Day;
  /** In kilograms or centimetres. */
  amount: number;
  typedIn?: U;
}

interface Form {
  amount: AmountDraft;
  date: Day | null;
}

interface Props<U extends Unit> {
  title: string;
  label: string;
  hint?: string;
  quantity: Quantity;
  units: readonly U[];
  usualUnit: U;
  today: Day;
  /** Null for a new entry. */
  stored: DatedAmount<U> | null;
  /** Closes the screen. */
  isDone: boolean;
  onSave: (entered: DatedAmount<U>) => void;
  onDelete?: () => void;
  /** Fields that come before the amount. */
  children?: ReactNode;
}

function unitOption<U extends Unit>(unit: U): Option<U> {
  const { symbol, larger } = UNITS[unit];
  return { value: unit, label: larger ? `${larger.symbol} and ${symbol}` : symbol };
}

/** The screen that adds or edits a weight or a measurement: a value, its unit and a date. */
export function AmountForm<U extends Unit>({
  title,
  label,
  hint,
  quantity,
  units,
  usualUnit,
  today,
  stored,
  isDone,
  onSave,
  onDelete,
  children,
}: Props<U>): ReactNode {
  const [unit, setUnit] = useState(stored?.typedIn ?? usualUnit);
  const { control, handleSubmit, formState } = useForm<Form>({
    defaultValues: { amount: stored?.amount ?? null, date: stored?.date ?? null },
  });

  const submit = handleSubmit(({ amount, date }) => {
    const { value } = readAmount(amount, quantity, unit);
    const typedIn = amount === stored?.amount ? stored.typedIn : unit;
    if (value !== undefined && !isDone) onSave({ date: date ?? today, amount: value, typedIn });
  });
  const save = () => void submit();

  return (
    <Screen title={title} exit="close" footer={<Button label={copy.save} onPress={save} />}>
      {children}
      <FormAmount
        control={control}
        name="amount"
        label={label}
        hint={hint}
        quantity={quantity}
        unit={unit}
        isFigure
        autoFocus={!stored}
        onSubmitEditing={save}
      />
      <Segments label={copy.unit} options={units.map(unitOption)} value={unit} onChange={setUnit} />
      <FormDay control={control} name="date" today={today} stored={stored?.date} />
      {onDelete && <DeleteButton onPress={onDelete} />}
      <UnsavedGuard hasChanges={formState.isDirty} isSaved={isDone} />
    </Screen>
  );
}
