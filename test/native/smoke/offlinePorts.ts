import { jest } from '@jest/globals';
import { Platform } from 'react-native';
import { bannerNotifier } from '#dev/stand-ins/bannerNotifier.ts';
import { localAccountPorts } from '#dev/stand-ins/localAccountPorts.ts';
import { openableLinks } from '#dev/stand-ins/openableLinks.ts';
import { scriptedSteps } from '#dev/stand-ins/scriptedSteps.ts';
import { NO_CRASH_REPORTS } from '#native/crashes/bugsnagCrashes.ts';
import { randomIds } from '#native/randomIds.ts';
import { memorySetting } from '#test/support/memorySetting.ts';

const nothing = () => undefined;
const fixed = (value) => ({ get: () => value, subscribe: () => nothing });

/** Android's picker cannot be imported without its native module, and has no test set-up for that. */
function dateTimeInput(clock) {
  if (Platform.OS === 'android') return () => null;
  return jest.requireActual('#native/systemDateTimeInput.tsx').systemDateTimeInput(clock);
}

/** A phone with a real database and no connection. */
export function offlinePorts() {
  const sql = globalThis.memorySql();
  const keychain = new Map();
  const reported = [];
  const clock = {
    now: () => Date.parse('2026-06-17T09:00:00Z'),
    zone: () => 'Europe/London',
    subscribe: () => nothing,
  };
  const http = {
    baseUrl: 'https://coach.test',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
  };

  return {
    ...localAccountPorts({ http, openSql: async () => globalThis.memorySql() }),
    reported,
    clock,
    http,
    openSql: async () => sql,
    ids: randomIds(),
    secrets: {
      get: async (name) => keychain.get(name) ?? null,
      set: async (name, value) => keychain.set(name, value),
    },
    isOnline: fixed(false),
    textScale: fixed(1),
    links: openableLinks(null),
    notifier: bannerNotifier(clock, memorySetting),
    steps: scriptedSteps(memorySetting),
    speech: { say: nothing, stop: nothing },
    screenLock: { keepAwake: () => nothing },
    haptics: { play: nothing },
    crashes: { ...NO_CRASH_REPORTS, report: (error) => reported.push(error) },
    DateTimeInput: dateTimeInput(clock),
  };
}
