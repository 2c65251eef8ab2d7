import { useAtomValue } from 'jotai';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { profileAtom } from '#app/state/profile.ts';
import { IconBadge } from '#app/ui/Icon.tsx';
import { Fill } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { type ColorName, radius, size, space, type TextVariant } from '#app/ui/tokens.ts';
import { describeSet, dotted } from '#app/ui/workout/copy.ts';
import { MovePoster } from '#app/ui/workout/MovePoster.tsx';
import type { Segment } from '#core/plan/timeline.ts';
import type { Workout } from '#core/plan/workout.ts';
import { formatLoad } from '#core/session/dumbbells.ts';
import type { Scene } from '#core/session/scene.ts';
import { hintOf, titleOf } from './captions.ts';
import { copy } from './copy.ts';

export function titleVariant(isCompact: boolean): TextVariant {
  return isCompact ? 'heading' : 'title';
}

/** The clip also plays in a rest, so colour tells the two apart from across the room. */
function colorOf({ kind }: Segment): ColorName {
  return kind === 'work' ? 'ink' : 'brand';
}

function Counter({ scene }: { scene: Scene }): ReactNode {
  const { weightUnit } = useAtomValue(profileAtom);
  const { segment, rep, secondsLeft } = scene;
  const { kind, reps, side, item } = segment;
  const isWork = kind === 'work';
  const isCounted = rep !== null && reps !== null;
  const detail = dotted(
    side && copy.sides[side],
    item.loadKg !== undefined && formatLoad(item.loadKg, weightUnit),
  );

  return (
    <View style={styles.counter}>
      <View
        accessible
        role="timer"
        aria-label={isCounted ? copy.rep(rep, reps) : copy.timeLeft(secondsLeft)}
        style={styles.counter}
      >
        <Text variant="timer" color={colorOf(segment)}>
          {isCounted ? rep : copy.clock(secondsLeft)}
        </Text>
        {isCounted && (
          <Text variant="figure" color="inkSoft">
            {copy.ofReps(reps)}
          </Text>
        )}
      </View>
      {isWork && detail !== '' && (
        <Text variant="button" color="brand" align="center">
          {detail}
        </Text>
      )}
    </View>
  );
}

function NextUp({ work }: { work: Segment | null }): ReactNode {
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

interface Props {
  scene: Scene;
  workout: Workout;
  /** The count then comes before the cue, so that it is never the part that needs a scroll. */
  isCompact: boolean;
}

export function Readout({ scene, workout, isCompact }: Props): ReactNode {
  const hint = scene.isPaused ? (
    <Text variant="button" color="streak" align="center" isLive>
      {copy.paused}
    </Text>
  ) : (
    <Text color="inkSoft" align="center">
      {hintOf(scene, workout)}
    </Text>
  );

  return (
    <>
      <View style={styles.title}>
        <Text
          variant={titleVariant(isCompact)}
          color={colorOf(scene.segment)}
          align="center"
          isLive
        >
          {titleOf(scene.segment)}
        </Text>
        {!isCompact && hint}
      </View>
      <Counter scene={scene} />
      {isCompact && hint}
      <NextUp work={scene.nextWork} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, justifyContent: 'center', paddingTop: space.xs },
  counter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.sm,
    padding: space.xs,
    borderRadius: radius.field + space.xs,
  },
});
