import type { Unsubscribe } from './Watched.ts';

/** Every way in from outside, as a URL: opened links, icon shortcuts and taps on reminders. */
export interface Links {
  /** The link that started the app, if one did. */
  initial(): Promise<string | null>;
  subscribe(onLink: (url: string) => void): Unsubscribe;
}
