import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip.tsx';
import { Field, type FieldProps } from './Field.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { radius, space } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

export interface Option<T> {
  value: T;
  label: string;
  spokenLabel?: string;
}

export function optionsOf<T extends PropertyKey>(
  values: readonly T[],
  names: Record<NoInfer<T>, string>,
): Option<T>[] {
  return values.map((value) => ({ value, label: names[value] }));
}

export interface OneOfProps<T> extends FieldProps {
  options: readonly Option<T>[];
  value: NoInfer<T> | null;
  onChange: (value: NoInfer<T>) => void;
}

/** One of a few short options, side by side. They wrap when the text is large. */
export function Segments<T>({ options, value, onChange, ...field }: OneOfProps<T>): ReactNode {
  const { colors } = useTheme();
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.track, { backgroundColor: colors.sunken }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              label={option.spokenLabel ?? option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && { backgroundColor: colors.brand }]}
            >
              <Text variant="caption" align="center" color={isSelected ? 'onBrand' : 'ink'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

/** One of many options, as chips that wrap. */
export function OneOf<T>({ options, value, onChange, ...field }: OneOfProps<T>): ReactNode {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.chips}>
        {options.map(({ value: option, ...names }) => (
          <Chip
            key={names.label}
            {...names}
            role="radio"
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}

interface AnyOfProps<T> extends FieldProps {
  options: readonly Option<T>[];
  values: readonly NoInfer<T>[];
  onChange: (values: NoInfer<T>[]) => void;
}

/** Any number of options, as chips that wrap. */
export function AnyOf<T>({ options, values, onChange, ...field }: AnyOfProps<T>): ReactNode {
  const toggle = (option: T) =>
    onChange(
      values.includes(option) ? values.filter((value) => value !== option) : [...values, option],
    );
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.chips}>
        {options.map(({ value: option, ...names }) => (
          <Chip
            key={names.label}
            {...names}
            role="checkbox"
            isSelected={values.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radius.field + space.xxs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.xxs,
    borderRadius: radius.field,
  },
});
