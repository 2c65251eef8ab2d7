import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { radius, space } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  spokenLabel?: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  spokenLabel,
  onPress,
  role = 'button',
  isSelected,
  isDisabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  const surface = isSelected
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <Touchable
      label={spokenLabel ?? label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.chip, surface]}
    >
      {isSelected && <Icon glyph={Check} color="onBrand" size={space.md} />}
      <Text variant="caption" color={isSelected ? 'onBrand' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
