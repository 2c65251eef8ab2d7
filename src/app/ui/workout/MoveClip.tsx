import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ports } from '#app/ports/Ports.ts';
import type { Exercise } from '#core/catalog/exercise.ts';
import { type Side, videoUrlFor } from '#core/catalog/sides.ts';
import { radius, VIDEO_BACKDROP } from '../tokens.ts';
import { copy } from './copy.ts';
import { LoopingVideo } from './LoopingVideo.tsx';
import { MovePoster } from './MovePoster.tsx';
import { useClipStatus } from './useClipStatus.ts';

interface Props {
  exercise: Exercise;
  ports: Pick<Ports, 'http' | 'clock'>;
  isPaused: boolean;
  side?: Side | null;
  /** When the first repetition began by the clock, if repetitions are being counted. */
  startedAtMs?: number | null;
  /** Drawn over the poster while the clip is missing or slow. */
  fallback: ReactNode;
}

/** A move's looping clip, in a square as high as its parent. */
export function MoveClip({
  exercise,
  ports,
  isPaused,
  side = null,
  startedAtMs = null,
  fallback,
}: Props): ReactNode {
  const { picture, isVideoMounted, onStatus } = useClipStatus();
  return (
    <>
      <View accessible role="img" aria-label={copy.clip.label(exercise.name)} style={styles.square}>
        {isVideoMounted && (
          <LoopingVideo
            uri={ports.http.baseUrl + videoUrlFor(exercise, side)}
            loopSeconds={exercise.durationSec}
            isPaused={isPaused}
            clock={ports.clock}
            startedAtMs={startedAtMs}
            onStatus={onStatus}
          />
        )}
        {picture !== 'video' && (
          <View style={side === 'right' && styles.mirrored}>
            <MovePoster exerciseId={exercise.id} />
          </View>
        )}
      </View>
      {picture === 'steps' && fallback}
    </>
  );
}

const styles = StyleSheet.create({
  square: {
    alignSelf: 'center',
    height: '100%',
    aspectRatio: 1,
    borderRadius: radius.card,
    backgroundColor: VIDEO_BACKDROP,
    overflow: 'hidden',
  },
  // Only for the poster: the right side has a clip of its own.
  mirrored: { transform: [{ scaleX: -1 }] },
});
