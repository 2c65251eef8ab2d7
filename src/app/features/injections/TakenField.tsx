import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nowAtom, todayAtom, zoneAtom } from '#app/state/time.ts';
import { DateTimeField } from '#app/ui/DateTimeField.tsx';
import { Field } from '#app/ui/Field.tsx';
import { Row } from '#app/ui/layout.tsx';
import type { Taken } from '#core/injections/nearby.ts';
import { type ChosenTime, takenFrom, UNKNOWN_TIME } from '#core/injections/taken.ts';
import { copy } from './copy.ts';

interface Props {
  value: ChosenTime;
  stored: Taken | null;
  error?: string;
  onChange: (chosen: ChosenTime) => void;
}

export function TakenField({ value, stored, error, onChange }: Props): ReactNode {
  const now = useAtomValue(nowAtom);
  const zone = useAtomValue(zoneAtom);
  const today = useAtomValue(todayAtom);
  const shown = takenFrom(value, stored, { now, zone });
  const max = stored && stored.date > today ? stored.date : today;

  return (
    <Field label={copy.form.when} isLabelHidden error={error}>
      <Row wraps stacks>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            label={copy.form.date}
            value={shown.date}
            max={max}
            onChange={(date) => onChange({ ...value, date })}
          />
        </View>
        <View style={styles.time}>
          <DateTimeField
            mode="time"
            label={copy.form.time}
            value={shown.time ?? UNKNOWN_TIME}
            onChange={(time) => onChange({ ...value, time })}
          />
        </View>
      </Row>
    </Field>
  );
}

// The two share a line where both fit whole, which on the smallest phones they do not.
const styles = StyleSheet.create({
  date: { flexGrow: 1, minWidth: 180 },
  time: { flexGrow: 1, minWidth: 130 },
});
