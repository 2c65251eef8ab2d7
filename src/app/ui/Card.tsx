import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, IconBadge } from './Icon.tsx';
import { Fill, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { radius, space, type Tone } from './tokens.ts';

/** For parts that take a quieter form on a card. */
export const IsOnCardContext = createContext(false);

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
  const { colors, isStacked, gutter } = useTheme();
  const tint = colors[`${tone}Tint`];
  const surface = isTinted
    ? { backgroundColor: tint, borderColor: tint }
    : { backgroundColor: colors.card, borderColor: colors.sunken };
  return (
    <View style={[styles.card, surface, { paddingHorizontal: gutter }]}>
      {title !== undefined && (
        <Row>
          {icon && !isStacked && <IconBadge glyph={icon} tone={tone} />}
          <Fill>
            <Text variant="cardTitle">{title}</Text>
          </Fill>
          {accessory}
        </Row>
      )}
      <IsOnCardContext value>{children}</IsOnCardContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingVertical: space.lg, borderRadius: radius.card, borderWidth: 1 },
});
