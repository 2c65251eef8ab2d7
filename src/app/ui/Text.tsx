import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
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

export function Text({
  variant = 'body',
  color = 'ink',
  align,
  isLive,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const font = useFont(variant);
  return (
    <NativeText
      allowFontScaling={false}
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      aria-live={isLive ? 'polite' : undefined}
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
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  counter: { fontVariant: ['tabular-nums'] },
});
