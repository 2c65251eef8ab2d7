import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, use, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IsOnCardContext } from './Card.tsx';
import { type Glyph, Icon } from './Icon.tsx';
import { Fill, Row, Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { radius, space, type Tone } from './tokens.ts';

interface Props {
  /** `danger` is for input errors, deletion and the safety reply. With no tone it is neutral. */
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  message?: string;
  /** Screen readers speak it as it appears. By default, only a `danger` notice is spoken. */
  isAnnounced?: boolean;
  /** What to do about it. */
  children?: ReactNode;
}

export function Notice({
  tone,
  icon,
  title,
  message,
  isAnnounced = tone === 'danger',
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isDanger = tone === 'danger';
  const backgroundColor = tone ? colors[`${tone}Tint`] : colors.sunken;
  const borderColor = isDanger ? colors.danger : backgroundColor;
  const borderRadius = use(IsOnCardContext) ? radius.field : radius.card;

  // The roles below speak only in a browser.
  const spoken = isAnnounced ? [title, message].filter(Boolean).join('. ') : '';
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  return (
    <View
      role={isDanger ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor, borderColor, borderRadius }]}
    >
      <Row align="flex-start" stacks>
        <Icon glyph={icon ?? (isDanger ? TriangleAlert : Info)} color={tone ?? 'inkSoft'} />
        <Fill>
          <Stack gap="xxs">
            {title !== undefined && <Text variant="button">{title}</Text>}
            {message !== undefined && <Text>{message}</Text>}
          </Stack>
        </Fill>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderWidth: 2 },
});
