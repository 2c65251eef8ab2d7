import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field, FieldBox, type FieldProps } from './Field.tsx';
import { Text } from './Text.tsx';
import { useFont, useTheme } from './theme.tsx';
import { size, space } from './tokens.ts';

/** Three whole lines at the largest text size. */
const MAX_HEIGHT = 180;

type InputProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'inputMode'
  | 'maxLength'
  | 'autoFocus'
  | 'autoComplete'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'enterKeyHint'
  | 'onSubmitEditing'
>;

export interface TextFieldProps extends FieldProps, InputProps {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** Shown after the text, such as "kg". */
  unit?: string;
  /** Makes the field wrap, starting this many lines high. */
  lines?: number;
  /** Large numerals, for the one number that a screen is about. */
  isFigure?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  unit,
  lines,
  isFigure,
  onChange,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { lineHeight, ...font } = useFont(isFigure ? 'figure' : 'body');
  const [isFocused, setIsFocused] = useState(false);
  const restingEdge = isFocused ? 'brand' : 'outline';
  const wrapping = lines !== undefined && {
    lineHeight,
    minHeight: Math.min(lines * lineHeight + 2 * space.sm, MAX_HEIGHT),
  };

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <FieldBox edge={error === undefined ? restingEdge : 'danger'}>
        <TextInput
          {...input}
          aria-label={label}
          allowFontScaling={false}
          multiline={lines !== undefined}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.inkSoft}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            font,
            wrapping && [styles.wrapping, wrapping],
            { color: colors.ink },
          ]}
        />
        {unit !== undefined && <Text color="inkSoft">{unit}</Text>}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box's edge shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  wrapping: { maxHeight: MAX_HEIGHT, verticalAlign: 'top' },
});
