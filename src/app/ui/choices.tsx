import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip.tsx';
import { Field, type FieldProps } from './Field.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { radius, size, space } from './tokens.ts';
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

/**
 * One of a few short options, side by side. As a form's question it has a field's edges, so that
 * it reads as a choice before one is made. With no label it switches a view, and is quieter.
 */
export function Segments<T>({ options, value, onChange, ...field }: OneOfProps<T>): ReactNode {
  const { colors, isStacked } = useTheme();
  // Large text wraps the options, and then only edges keep them apart.
  const isQuiet = field.isLabelHidden && !isStacked;
  const track = isQuiet ? styles.quietTrack : styles.edgedTrack;
  const resting = isQuiet ? colors.sunken : colors.card;
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[
          styles.track,
          track,
          {
            backgroundColor: isQuiet ? colors.sunken : colors.outline,
            borderColor: colors.outline,
          },
        ]}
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
              style={[
                styles.segment,
                isQuiet ? styles.quietSegment : styles.edgedSegment,
                { backgroundColor: isSelected ? colors.brand : resting },
              ]}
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
  track: { flexDirection: 'row', flexWrap: 'wrap' },
  quietTrack: { padding: space.xxs, borderRadius: radius.field + space.xxs },
  // The track shows through the gaps, as lines between the options.
  edgedTrack: { gap: 1, borderRadius: radius.field, borderWidth: 1.5, overflow: 'hidden' },
  segment: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%' },
  quietSegment: { paddingHorizontal: space.xxs, borderRadius: radius.field },
  edgedSegment: { minHeight: size.button, paddingHorizontal: space.sm },
});
