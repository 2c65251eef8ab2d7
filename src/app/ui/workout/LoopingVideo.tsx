import { memo, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type OnProgressData, Video, type VideoRef } from 'react-native-video';
import type { Clock } from '#app/ports/Clock.ts';
import { clipSecondsAt, hasDrifted } from '#core/session/clipTime.ts';
import { SECOND_MS } from '#core/time/day.ts';

/** Room for the whole library several times over. iOS has a fixed cache of the same size. */
const ANDROID_CACHE_MB = 100;
/** On a slow phone a seek itself causes drift, which must not lead to seek after seek. */
const MIN_MS_BETWEEN_SEEKS = 2 * SECOND_MS;

export type VideoStatus = 'waiting' | 'ready' | 'broken';

interface Props {
  uri: string;
  loopSeconds: number;
  isPaused: boolean;
  clock: Clock;
  /** When the first loop began by the clock. With null the clip runs freely. */
  startedAtMs: number | null;
  onStatus: (status: VideoStatus) => void;
}

/** A silent loop that leaves the member's own music playing, and keeps in step with the clock. */
export const LoopingVideo = memo(function LoopingVideo({
  uri,
  loopSeconds,
  isPaused,
  clock,
  startedAtMs,
  onStatus,
}: Props): ReactNode {
  const video = useRef<VideoRef>(null);
  const lastSeekMs = useRef(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const source = useMemo(
    () => ({ uri, shouldCache: true, bufferConfig: { cacheSizeMB: ANDROID_CACHE_MB } }),
    [uri],
  );

  useEffect(() => {
    if (!isLoaded || startedAtMs === null) return;
    video.current?.seek(clipSecondsAt(clock.now() - startedAtMs, loopSeconds), 0);
  }, [isLoaded, startedAtMs, loopSeconds, clock]);

  function keepInStep({ currentTime }: OnProgressData) {
    const nowMs = clock.now();
    if (startedAtMs === null || Math.abs(nowMs - lastSeekMs.current) < MIN_MS_BETWEEN_SEEKS) return;

    const dueSeconds = clipSecondsAt(nowMs - startedAtMs, loopSeconds);
    if (!hasDrifted(currentTime, dueSeconds, loopSeconds)) return;
    lastSeekMs.current = nowMs;
    video.current?.seek(dueSeconds, 0);
  }

  return (
    <Video
      ref={video}
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      repeat
      paused={isPaused || !isLoaded}
      muted
      disableFocus
      mixWithOthers="mix"
      ignoreSilentSwitch="ignore"
      preventsDisplaySleepDuringVideoPlayback={false}
      onLoad={() => setIsLoaded(true)}
      onReadyForDisplay={() => onStatus('ready')}
      onBuffer={({ isBuffering }) => {
        if (isLoaded) onStatus(isBuffering ? 'waiting' : 'ready');
      }}
      onProgress={keepInStep}
      onError={() => onStatus('broken')}
    />
  );
});
