import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useGutter } from '#app/ui/Screen.tsx';
import { useFont } from '#app/ui/theme.tsx';
import { size, space } from '#app/ui/tokens.ts';
import type { Workout } from '#core/plan/workout.ts';
import type { Scene } from '#core/session/scene.ts';
import { NextUp } from './NextUp.tsx';
import { Readout, titleVariant } from './Readout.tsx';
import { Stage } from './Stage.tsx';

/** However large the text, the video keeps this share of the room, and the rest scrolls. */
const MIN_VIDEO_SHARE = 0.4;

/** The room kept under the video, so that it stays one size from move to move. */
function useReadoutHeight(isCompact: boolean): number {
  const title = useFont(titleVariant(isCompact)).lineHeight;
  const hint = useFont('body').lineHeight;
  const counter = useFont('timer').lineHeight;
  const essentials = space.xs + 2 * title + counter;
  return isCompact ? essentials : essentials + hint + space.sm + size.playerControl;
}

interface Props {
  scene: Scene;
  workout: Workout;
  isCompact: boolean;
}

export function PlayerBody({ scene, workout, isCompact }: Props): ReactNode {
  const gutter = useGutter();
  const keptHeight = useReadoutHeight(isCompact);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [wordsHeight, setWordsHeight] = useState(0);

  const freeHeight = room.height - Math.max(keptHeight, isCompact ? wordsHeight : 0);
  const side = Math.min(
    room.width - 2 * gutter.paddingHorizontal,
    Math.max(freeHeight, room.height * MIN_VIDEO_SHARE),
  );

  return (
    <ScrollView
      tabIndex={0}
      style={styles.body}
      contentContainerStyle={[styles.grows, gutter]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <Stage scene={scene} height={Math.max(0, side)} />
      <View
        style={!isCompact && styles.grows}
        onLayout={({ nativeEvent }) => setWordsHeight(nativeEvent.layout.height)}
      >
        <Readout scene={scene} workout={workout} isCompact={isCompact} />
      </View>
      <NextUp work={scene.nextWork} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  grows: { flexGrow: 1 },
});
