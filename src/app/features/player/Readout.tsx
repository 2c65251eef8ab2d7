import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { profileAtom } from '#app/state/profile.ts';
import { Text } from '#app/ui/Text.tsx';
import { type ColorName, space, type TextVariant } from '#app/ui/tokens.ts';
import type { Segment } from '#core/plan/timeline.ts';
import type { Workout } from '#core/plan/workout.ts';
import { formatLoad } from '#core/session/dumbbells.ts';
import type { Scene } from '#core/session/scene.ts';
import { dotted } from '#core/words.ts';
import { hintOf, titleOf } from './captions.ts';
import { copy } from './copy.ts';
import { type Fit, READOUT_TYPE } from './fit.ts';

/** The clip also plays in a rest, so colour tells the two apart from across the room. */
function colorOf({ kind }: Segment): ColorName {
  return kind === 'work' ? 'ink' : 'brand';
}

function Counter({ scene, variant }: { scene: Scene; variant: TextVariant }): ReactNode {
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
        <Text variant={variant} color={colorOf(segment)}>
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

interface Props {
  scene: Scene;
  workout: Workout;
  fit: Fit;
}

/** Where room is short the count comes before the cue, so that it never needs a scroll. */
export function Readout({ scene, workout, fit }: Props): ReactNode {
  const { segment, isPaused } = scene;
  const isCompact = fit !== 'roomy';
  const type = READOUT_TYPE[fit];
  // On a small screen the card that names the next move may be out of sight.
  const namesNext = isCompact && segment.kind === 'rest';
  const hint = isPaused ? (
    <Text variant="button" color="streak" align="center" isLive>
      {copy.paused}
    </Text>
  ) : (
    <Text variant={type.hint} color="inkSoft" align="center">
      {namesNext ? copy.next(segment.exercise.name) : hintOf(scene, workout)}
    </Text>
  );

  return (
    <>
      <View style={styles.title}>
        <Text variant={type.title} color={colorOf(segment)} align="center" isLive>
          {titleOf(segment)}
        </Text>
        {!isCompact && hint}
      </View>
      <Counter scene={scene} variant={type.count} />
      {isCompact && hint}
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
});
