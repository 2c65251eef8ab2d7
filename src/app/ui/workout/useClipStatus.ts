import { useCallback, useEffect, useState } from 'react';
import { SECOND_MS } from '#core/time/day.ts';
import type { VideoStatus } from './LoopingVideo.tsx';

const PATIENCE_MS = 3 * SECOND_MS;
const RETRY_MS = 5 * SECOND_MS;

/** What fills a clip's square. */
type Picture = 'poster' | 'video' | 'steps';

interface ClipStatus {
  picture: Picture;
  /** False between a load that went wrong and the next try. */
  isVideoMounted: boolean;
  onStatus: (status: VideoStatus) => void;
}

/** A clip that is missing or slow gives way to its written steps, and comes back when it can. */
export function useClipStatus(): ClipStatus {
  const [status, setStatus] = useState<VideoStatus>('waiting');
  const [picture, setPicture] = useState<Picture>('poster');

  useEffect(() => {
    if (status === 'ready') return;
    const timer =
      status === 'broken'
        ? setTimeout(() => setStatus('waiting'), RETRY_MS)
        : setTimeout(() => setPicture('steps'), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const onStatus = useCallback((next: VideoStatus) => {
    setStatus(next);
    if (next !== 'waiting') setPicture(next === 'ready' ? 'video' : 'steps');
  }, []);

  return { picture, isVideoMounted: status !== 'broken', onStatus };
}
