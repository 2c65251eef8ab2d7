import type { Unsubscribe } from './Watched.ts';

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** The device's IANA zone, read afresh because it changes with travel. */
  zone(): string;
  /** Fires when the time or the zone may have jumped, as on a return to the foreground. */
  subscribe(onJump: () => void): Unsubscribe;
}
