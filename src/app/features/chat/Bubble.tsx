import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '#app/ui/theme.tsx';
import { radius, space } from '#app/ui/tokens.ts';

interface Props {
  from: 'user' | 'coach';
  children: ReactNode;
}

export function Bubble({ from, children }: Props): ReactNode {
  const { colors } = useTheme();
  const surfaces = {
    user: { backgroundColor: colors.brandTint, borderColor: colors.brandTint },
    coach: { backgroundColor: colors.card, borderColor: colors.sunken },
  };
  return <View style={[styles.bubble, styles[from], surfaces[from]]}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '92%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs },
  coach: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs },
});
