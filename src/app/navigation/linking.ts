import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { APP_SCHEME } from '#core/links.ts';
import type { Routes } from './routes.ts';
import { STACK_SCREENS } from './screens/all.ts';

/**
 * Gives each screen its address. Links from outside come through the `Links` port instead of the
 * container's own listener, so that they can wait for onboarding.
 */
export function linkingFor(isOnboarded: boolean): LinkingOptions<Routes> {
  return {
    prefixes: [APP_SCHEME],
    getInitialURL: () => null,
    subscribe: () => undefined,
    getStateFromPath: isOnboarded ? getStateFromPath : () => undefined,
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Onboarding: 'welcome',
        Tabs: {
          screens: { Today: '', Coach: 'coach', Progress: 'progress', Settings: 'settings' },
        },
        ...Object.fromEntries(STACK_SCREENS.map(({ name, path }) => [name, path])),
      },
    },
  };
}
