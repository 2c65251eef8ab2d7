import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePorts } from '#app/state/services.ts';
import { Fill, Row } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { radius, space } from '#app/ui/tokens.ts';
import { copy } from '#app/ui/workout/copy.ts';
import { MoveClip } from '#app/ui/workout/MoveClip.tsx';
import { MovePoster, THUMBNAIL_SIZE } from '#app/ui/workout/MovePoster.tsx';
import { MoveSteps } from '#app/ui/workout/MoveSteps.tsx';
import { stepsFor, videoUrlFor } from '#core/catalog/sides.ts';
import type { Segment } from '#core/plan/timeline.ts';
import type { Scene } from '#core/session/scene.ts';

function Panel({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.canvas }]}>
      <ScrollView
        tabIndex={0}
        nestedScrollEnabled
        style={[styles.panel, { backgroundColor: colors.card }]}
        contentContainerStyle={styles.words}
      >
        {children}
      </ScrollView>
    </View>
  );
}

function WrittenSteps({ segment }: { segment: Segment }): ReactNode {
  const { exercise, side } = segment;
  const { isStacked } = useTheme();
  const poster = (
    <Row stacks>
      <MovePoster exerciseId={exercise.id} size={THUMBNAIL_SIZE} />
      <Fill>
        <Text variant="caption" color="inkSoft">
          {copy.clip.missing}
        </Text>
      </Fill>
    </Row>
  );
  return (
    <Panel>
      {!isStacked && poster}
      <MoveSteps steps={stepsFor(exercise, side)} variant="caption" />
      {isStacked && poster}
    </Panel>
  );
}

export function Stage({ scene, height }: { scene: Scene; height: number }): ReactNode {
  const ports = usePorts();
  const { segment, nextClip, isPaused, startedAtMs } = scene;
  const isGettingReady = segment.kind === 'getReady';

  return (
    <View style={{ height }}>
      {/* The next clip loads out of sight. It keeps its key, so it is ready when its turn comes. */}
      {[segment, nextClip].map((each) => {
        if (!each) return null;
        const isShown = each === segment && !isGettingReady;
        return (
          <View
            key={videoUrlFor(each.exercise, each.side)}
            aria-hidden={!isShown}
            style={isShown ? styles.shown : styles.waiting}
          >
            <MoveClip
              exercise={each.exercise}
              ports={ports}
              isPaused={isPaused || !isShown}
              side={each.side}
              startedAtMs={isShown && segment.kind === 'work' ? startedAtMs : null}
              fallback={isShown && <WrittenSteps segment={each} />}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { height: '100%' },
  waiting: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
  panel: { borderRadius: radius.card },
  words: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.md },
});
