import { useAtomValue } from 'jotai';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { profileAtom } from '#app/state/profile.ts';
import { IconBadge } from '#app/ui/Icon.tsx';
import { Fill } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { radius, size, space } from '#app/ui/tokens.ts';
import { describeSet } from '#app/ui/workout/describe.ts';
import { MovePoster } from '#app/ui/workout/MovePoster.tsx';
import type { Segment } from '#core/plan/timeline.ts';
import { copy } from './copy.ts';

export function NextUp({ work }: { work: Segment | null }): ReactNode {
  const { colors, isStacked } = useTheme();
  const { weightUnit } = useAtomValue(profileAtom);
  const picture = work ? (
    <MovePoster exerciseId={work.exercise.id} size={size.target} />
  ) : (
    <IconBadge glyph={Flag} size={size.target} />
  );

  return (
    <View style={[styles.next, { backgroundColor: colors.card }]}>
      {!isStacked && picture}
      <Fill>
        <Text variant="caption">{work ? copy.next(work.exercise.name) : copy.lastMove}</Text>
        {work && (
          <Text variant="caption" color="inkSoft">
            {work.side === 'right' ? copy.sides.right : describeSet(work, weightUnit)}
          </Text>
        )}
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.sm,
    padding: space.xs,
    borderRadius: radius.field + space.xs,
  },
});
