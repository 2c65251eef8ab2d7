import { memo, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Text as NativeText, Platform, StyleSheet } from 'react-native';
import { useFont, useTheme } from './theme.tsx';
import type { ColorName, TextVariant } from './tokens.ts';

const HEADINGS: readonly TextVariant[] = ['title', 'heading', 'cardTitle'];
const COUNTERS: readonly TextVariant[] = ['timer', 'figure'];

interface Props {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Screen readers announce the text when it changes. */
  isLive?: boolean;
  children: ReactNode;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  align,
  isLive,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const font = useFont(variant);

  // iOS has no live regions.
  useEffect(() => {
    if (isLive && Platform.OS === 'ios' && typeof children === 'string') {
      AccessibilityInfo.announceForAccessibility(children);
    }
  }, [isLive, children]);

  return (
    <NativeText
      allowFontScaling={false}
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      // On a phone, only a View understands aria-live.
      accessibilityLiveRegion={isLive ? 'polite' : undefined}
      style={[
        styles.text,
        COUNTERS.includes(variant) && styles.counter,
        font,
        { color: colors[color], textAlign: align },
      ]}
    >
      {children}
    </NativeText>
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  counter: { fontVariant: ['tabular-nums'] },
});
