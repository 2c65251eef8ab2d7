import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, IconBadge } from './Icon.tsx';
import { Fill, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { radius, space, type Tone } from './tokens.ts';

interface Props {
  title?: string;
  icon?: Glyph;
  tone?: Tone;
  isTinted?: boolean;
  /** A small control at the end of the title's line. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Card({
  title,
  icon,
  tone = 'brand',
  isTinted,
  accessory,
  children,
}: Props): ReactNode {
  const { colors, isStacked } = useTheme();
  const tint = colors[`${tone}Tint`];
  const surface = isTinted
    ? { backgroundColor: tint, borderColor: tint }
    : { backgroundColor: colors.card, borderColor: colors.sunken };
  return (
    <View style={[styles.card, isStacked && styles.narrow, surface]}>
      {title !== undefined && (
        <Row>
          {icon && !isStacked && <IconBadge glyph={icon} tone={tone} />}
          <Fill>
            <Text variant="cardTitle">{title}</Text>
          </Fill>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card, borderWidth: 1 },
  narrow: { paddingHorizontal: space.sm },
});
