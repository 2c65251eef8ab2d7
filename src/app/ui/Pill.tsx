import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { radius, space, type Tone } from './tokens.ts';

interface Props {
  text: string;
  icon?: Glyph;
  tone?: Tone;
}

/** A short fact. It cannot be tapped: that is a `Chip`. */
export function Pill({ text, icon, tone }: Props): ReactNode {
  const { colors, isStacked } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tone ? colors[`${tone}Tint`] : colors.sunken }]}>
      {icon && !isStacked && <Icon glyph={icon} color={tone ?? 'inkSoft'} size={space.lg} />}
      <Text variant="caption" color={tone ?? 'inkSoft'}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
