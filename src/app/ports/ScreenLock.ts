export interface ScreenLock {
  /** Keeps the screen lit until the returned function is called. */
  keepAwake(): () => void;
}
