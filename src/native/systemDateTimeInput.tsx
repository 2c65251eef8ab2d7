import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import type { Clock } from '#app/ports/Clock.ts';
import type { DateTimeInput, DateTimeInputProps } from '#app/ports/DateTimeInput.ts';
import { pickerDates } from './pickerDates.ts';

interface Props extends DateTimeInputProps {
  zone: string;
}

export function systemDateTimeInput(clock: Pick<Clock, 'zone'>): DateTimeInput {
  const Picker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
  return function SystemDateTimeInput(props: DateTimeInputProps) {
    return <Picker {...props} zone={clock.zone()} />;
  };
}

/** iOS draws the value itself, and opens its calendar or wheels over the form. */
function InlinePicker(props: Props): ReactNode {
  const { mode, label, look } = props;
  return (
    <View style={styles.field}>
      <DateTimePicker
        mode={mode}
        display="compact"
        accessibilityLabel={label}
        themeVariant={look.scheme}
        accentColor={look.accent}
        {...pickerDates(props, props.zone)}
      />
    </View>
  );
}

/** Android's pickers are dialogs, which take their colours from the app's theme. */
function DialogPicker(props: Props): ReactNode {
  const { mode, label, text, look } = props;
  const { color, fontFamily, fontSize } = look;

  function open() {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({ mode, ...pickerDates(props, props.zone) });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={open}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
    >
      <Text allowFontScaling={false} style={{ color, fontFamily, fontSize }}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: 48, alignItems: 'flex-start', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
