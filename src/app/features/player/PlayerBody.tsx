import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useGutter } from '#app/ui/Screen.tsx';
import { useFont } from '#app/ui/theme.tsx';
import { size, space } from '#app/ui/tokens.ts';
import type { Workout } from '#core/plan/workout.ts';
import type { Scene } from '#core/session/scene.ts';
import { Readout, titleVariant } from './Readout.tsx';
import { Stage } from './Stage.tsx';

/** The room kept under the video. It is the same for every move, so the video never changes size. */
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
  const readoutHeight = useReadoutHeight(isCompact);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const side = Math.min(room.width - 2 * gutter.paddingHorizontal, room.height - readoutHeight);

  return (
    <ScrollView
      tabIndex={0}
      style={styles.body}
      contentContainerStyle={[styles.content, gutter]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <Stage scene={scene} height={Math.max(0, side)} />
      <Readout scene={scene} workout={workout} isCompact={isCompact} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1 },
});
