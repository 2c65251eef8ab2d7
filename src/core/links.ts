export const APP_SCHEME = 'glp1coach://';

/** The links that arrive from outside the app: icon shortcuts, reminders and sign-in mail. */
export const LINK_PATHS = {
  logInjection: 'log-injection',
  startWorkout: 'start-workout',
  addWeight: 'add-weight',
  signIn: 'sign-in',
} as const;
export type LinkName = keyof typeof LINK_PATHS;

export interface IncomingLink {
  name: LinkName;
  fragment: string;
}

const LINK_NAMES = Object.keys(LINK_PATHS) as LinkName[];

export function appLink(name: LinkName): string {
  return APP_SCHEME + LINK_PATHS[name];
}

/** Reads both the app's own scheme and the server's web addresses. */
export function readLink(url: string): IncomingLink | null {
  const [address = '', fragment = ''] = url.split('#');
  const path = address.split('?')[0]?.split('/').filter(Boolean).at(-1);
  const name = LINK_NAMES.find((candidate) => LINK_PATHS[candidate] === path);
  return name ? { name, fragment } : null;
}
