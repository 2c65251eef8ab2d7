import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OneOfProps } from './choices.tsx';
import { Field } from './Field.tsx';
import { type Glyph, Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { radius, space } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface Props<T extends string> extends OneOfProps<T> {
  icons: Record<NoInfer<T>, Glyph>;
}

/** One of about three options, each a large tile with an icon. */
export function Tiles<T extends string>({
  options,
  icons,
  value,
  onChange,
  ...field
}: Props<T>): ReactNode {
  const { colors, isStacked } = useTheme();
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.tiles, !isStacked && styles.sideBySide]}
      >
        {options.map(({ value: option, label }) => {
          const isSelected = option === value;
          const surface = isSelected
            ? { backgroundColor: colors.brand, borderColor: colors.brand }
            : { backgroundColor: colors.card, borderColor: colors.outline };
          return (
            <Touchable
              key={option}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              style={[styles.tile, isStacked ? styles.wide : styles.upright, surface]}
            >
              <Icon
                glyph={icons[option]}
                color={isSelected ? 'onBrand' : 'brand'}
                size={space.xxl}
              />
              <Text
                variant="caption"
                color={isSelected ? 'onBrand' : 'ink'}
                align={isStacked ? 'left' : 'center'}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.xs },
  sideBySide: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  upright: { flex: 1, gap: space.xs, paddingHorizontal: space.xs },
  wide: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
});
