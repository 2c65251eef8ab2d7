import type Bugsnag from '@bugsnag/react-native';
import type { Crashes } from '#app/ports/Crashes.ts';
import { scrubEvent } from './scrubEvent.ts';

/**
 * CrashReports.swift and CrashReports.kt send only reports whose user starts with this. The
 * pseudonym comes from the server, so nothing leaves the phone before the member has consented.
 */
export const MEMBER_PREFIX = 'member-';

const ROUTE_NAME = /^[A-Z][A-Za-z]*$/;

/** For a build that was given no Bugsnag key. */
export const NO_CRASH_REPORTS: Crashes = {
  report: () => undefined,
  visit: () => undefined,
  identify: () => undefined,
};

export function bugsnagCrashes(bugsnag: Pick<typeof Bugsnag, 'start'>): Crashes {
  const client = bugsnag.start({
    onError: scrubEvent,
    // The native settings turn automatic breadcrumbs off. This holds even if they are changed.
    onBreadcrumb: ({ type, message }) => type === 'manual' && ROUTE_NAME.test(message),
    logger: null,
  });

  return {
    report: (error) => client.notify(error instanceof Error ? error : new Error('Not an error')),
    visit: (screen) => client.leaveBreadcrumb(screen),
    identify: (pseudonym) =>
      client.setUser(pseudonym === null ? undefined : MEMBER_PREFIX + pseudonym),
  };
}
