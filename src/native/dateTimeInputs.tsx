import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, Text, View } from 'react-native';
import type { DateTimeInputProps } from '#app/ports/DateTimeInput.ts';
import { pickerDates } from './pickerDates.ts';
import { systemClock } from './system.ts';

/** iOS draws the value itself, and opens its calendar or wheels over the form. */
export function InlineDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, label, look } = props;
  return (
    <View style={styles.field}>
      <DateTimePicker
        mode={mode}
        display="compact"
        accessibilityLabel={label}
        themeVariant={look.scheme}
        accentColor={look.accent}
        {...pickerDates(props, systemClock.zone())}
      />
    </View>
  );
}

/** Android's pickers are dialogs, which take their colours from the app's theme. */
export function DialogDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, label, text, look } = props;
  const { color, fontFamily, fontSize } = look;

  function open() {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({ mode, ...pickerDates(props, systemClock.zone()) });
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
