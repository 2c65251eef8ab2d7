import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFont, useGutter, useTheme } from '#app/ui/theme.tsx';
import { radius, size, space } from '#app/ui/tokens.ts';
import { StopSigns } from '#app/ui/workout/StopSigns.tsx';
import type { Workout } from '#core/plan/workout.ts';
import type { Scene } from '#core/session/scene.ts';
import { type Fit, READOUT_TYPE } from './fit.ts';
import { NextUp } from './NextUp.tsx';
import { Readout } from './Readout.tsx';
import { Stage } from './Stage.tsx';

/** However large the text, the video keeps this share of the room, and the rest scrolls. */
const MIN_VIDEO_SHARE = 0.25;
const LARGE_SIGNS_HEIGHT = 330;

/** The room kept under the video, so that it stays one size from move to move. */
function useReadoutHeight(fit: Fit): number {
  const type = READOUT_TYPE[fit];
  const title = useFont(type.title).lineHeight;
  const hint = useFont(type.hint).lineHeight;
  const counter = useFont(type.count).lineHeight;
  const essentials = space.xs + 2 * title + counter;
  const extras = { roomy: hint + space.sm + size.playerControl, compact: 0, tight: hint };
  return essentials + extras[fit];
}

/** Stands in the video's place until the first move. It grows, so that no sign is cut off. */
function SignsPanel({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  const gutter = useGutter();
  return (
    <View style={[styles.signs, gutter, { minHeight: height, backgroundColor: colors.card }]}>
      <StopSigns isLarge={height >= LARGE_SIGNS_HEIGHT} />
    </View>
  );
}

interface Props {
  scene: Scene;
  workout: Workout;
  fit: Fit;
}

export function PlayerBody({ scene, workout, fit }: Props): ReactNode {
  const isCompact = fit !== 'roomy';
  const isGettingReady = scene.segment.kind === 'getReady';
  const { isStacked } = useTheme();
  const gutter = useGutter();
  const keptHeight = useReadoutHeight(fit);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [wordsHeight, setWordsHeight] = useState(0);

  const freeHeight = room.height - Math.max(keptHeight, isCompact ? wordsHeight : 0);
  const side = Math.min(
    Math.max(0, room.width - 2 * gutter.paddingHorizontal),
    Math.max(freeHeight, room.height * MIN_VIDEO_SHARE),
  );

  return (
    <ScrollView
      tabIndex={0}
      style={styles.body}
      contentContainerStyle={[styles.grows, gutter]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <Stage scene={scene} height={isGettingReady ? 0 : side} />
      {isGettingReady && !isStacked && <SignsPanel height={side} />}
      <View
        style={!isCompact && styles.grows}
        onLayout={({ nativeEvent }) => setWordsHeight(nativeEvent.layout.height)}
      >
        <Readout scene={scene} workout={workout} fit={fit} />
      </View>
      {/* In large text the signs fill the screen, so the countdown goes first. */}
      {isGettingReady && isStacked && <SignsPanel height={0} />}
      <NextUp work={scene.nextWork} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  signs: { justifyContent: 'center', paddingVertical: space.md, borderRadius: radius.card },
  grows: { flexGrow: 1 },
});
