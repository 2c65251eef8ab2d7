import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { type ColorName, radius, size, space, type Tone } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type Variant = 'filled' | 'tinted' | 'outlined' | 'plain';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  tone?: Tone;
  isDisabled?: boolean;
}

function useButtonColors(variant: Variant, tone: Tone) {
  const { colors } = useTheme();
  const fills = {
    filled: colors[tone],
    tinted: colors[`${tone}Tint`],
    outlined: 'transparent',
    plain: 'transparent',
  };
  const content: ColorName = variant === 'filled' ? 'onBrand' : tone;
  const borderColor = variant === 'outlined' ? colors[tone] : 'transparent';
  return {
    content,
    spinner: colors[content],
    surface: { backgroundColor: fills[variant], borderColor },
  };
}

interface ButtonProps extends Props {
  icon?: Glyph;
  /** A fuller name for screen readers, which starts with the label. */
  spokenLabel?: string;
  isBusy?: boolean;
  isLarge?: boolean;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = 'filled',
  tone = 'brand',
  icon,
  isDisabled,
  isBusy,
  isLarge,
}: ButtonProps): ReactNode {
  const { isStacked } = useTheme();
  const { content, spinner, surface } = useButtonColors(variant, tone);
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.shape, styles.button, isLarge && styles.large, surface]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={spinner} />}
      {icon && !isBusy && !isStacked && <Icon glyph={icon} color={content} />}
      <Text variant="button" color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Props {
  icon: Glyph;
  onLongPress?: () => void;
}

export function IconButton({
  label,
  icon,
  onPress,
  onLongPress,
  variant = 'plain',
  tone = 'brand',
  isDisabled,
}: IconButtonProps): ReactNode {
  const { content, surface } = useButtonColors(variant, tone);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      disabled={isDisabled}
      style={[styles.shape, surface]}
    >
      <Icon glyph={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shape: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  button: {
    flexDirection: 'row',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  large: { minHeight: size.playerControl },
});
