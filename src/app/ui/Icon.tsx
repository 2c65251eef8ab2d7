import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme.tsx';
import { type ColorName, size as sizes, type Tone } from './tokens.ts';

/** Import each from `lucide-react-native/icons/<name>`: Metro would bundle the whole index. */
export type Glyph = LucideIcon;

const BADGE_SIZE = 40;
const GLYPH_SHARE = 0.55;
/** Beside large text, an icon of the usual size gets lost. */
const LARGE_TEXT_GROWTH = 1.25;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  glyph: Drawing,
  color = 'ink',
  size = sizes.icon,
}: IconProps): ReactNode {
  const { colors, isStacked } = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={isStacked ? size * LARGE_TEXT_GROWTH : size} />
    </View>
  );
});

interface BadgeProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ glyph, tone = 'brand', size = BADGE_SIZE }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const disc = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.badge, disc, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon glyph={glyph} color={tone} size={size * GLYPH_SHARE} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
