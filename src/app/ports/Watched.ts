export type Unsubscribe = () => void;

/** A value that the device changes by itself. */
export interface Watched<T> {
  get: () => T;
  subscribe: (onChange: () => void) => Unsubscribe;
}
