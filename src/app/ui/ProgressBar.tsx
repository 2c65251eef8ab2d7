import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { progressProps } from './progressProps.ts';
import { useTheme } from './theme.tsx';
import { radius, space, type Tone } from './tokens.ts';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function ProgressBar({ label, share, tone = 'brand' }: Props): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(share, 1) * 100);
  return (
    <View
      {...progressProps(label, percent)}
      style={[styles.track, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.xs, borderRadius: radius.pill },
});
