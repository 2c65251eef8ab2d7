import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#app/ui/Icon.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { radius, space } from '#app/ui/tokens.ts';
import type { WeekDay } from '#core/training/week.ts';

const MARK_SIZE = 36;
const DOT_SIZE = 6;

export const ACTIVITY_GLYPHS = { strength: Dumbbell, gentle: Leaf };

/** A tick once a workout is done, its kind while it is suggested, and a plain dot for rest. */
export function DayMark({ activity, isDone }: Pick<WeekDay, 'activity' | 'isDone'>): ReactNode {
  const { colors } = useTheme();
  if (activity === 'rest') {
    return (
      <View style={styles.mark}>
        <View style={[styles.dot, { backgroundColor: colors.outline }]} />
      </View>
    );
  }

  const backgroundColor = isDone ? colors.brand : colors.brandTint;
  const borderColor = activity === 'strength' ? colors.brand : backgroundColor;
  return (
    <View style={[styles.mark, styles.disc, { backgroundColor, borderColor }]}>
      <Icon
        glyph={isDone ? Check : ACTIVITY_GLYPHS[activity]}
        color={isDone ? 'onBrand' : 'brand'}
        size={space.lg}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    maxWidth: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { borderRadius: radius.pill, borderWidth: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
});
