import type { ReactNode } from 'react';
import type { ClockTime, Day } from '#core/time/day.ts';
import { formatClockTime, formatDay } from '#core/time/format.ts';
import { formatAmount } from '#core/units/formatAmount.ts';
import type { Unit } from '#core/units/units.ts';
import { dotted } from '#core/words.ts';
import type { DatedAmount } from './AmountForm.tsx';
import { copy } from './copy.ts';
import { EntryRow } from './EntryRow.tsx';

interface Props {
  entry: DatedAmount<Unit> & { time?: ClockTime | null };
  unit: Unit;
  today: Day;
  onEdit: () => void;
  onDelete: () => void;
}

/** A weight or a measurement in the member's unit, and also as it was typed where that differs. */
export function AmountRow({ entry, unit, today, ...actions }: Props): ReactNode {
  const { date, time, amount, typedIn = unit } = entry;
  const detail = dotted(
    formatDay(date, today),
    time && formatClockTime(time),
    typedIn !== unit && copy.enteredAs(formatAmount(amount, typedIn)),
  );
  return (
    <EntryRow
      {...actions}

      label={formatAmount(amount, unit)}
      detail={detail}
    />
  );
}
