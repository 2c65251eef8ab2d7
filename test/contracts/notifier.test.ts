import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '#core/time/day.ts';
import { bannerNotifier } from '#dev/stand-ins/bannerNotifier.ts';
import { notifeeNotifier } from '#native/notifeeNotifier.ts';
import { fakeNotifee } from '#test/native/libraries/fakeNotifee.ts';
import { memorySetting } from '#test/support/memorySetting.ts';
import { memorySecrets } from '#test/support/testPhone.ts';
import { testClock } from '#test/support/testStore.ts';

const START = testClock().now();

function reminder(id: string, hoursAhead: number) {
  const at = START + hoursAhead * HOUR_MS;
  return {
    id,
    at,
    title: 'Injection day',
    body: 'Log it here.',
    link: 'glp1coach://log-injection',
  };
}

function onPhone(system: 'ios' | 'android', clock = testClock()) {
  const { phone, library } = fakeNotifee(system, clock);
  const linking = { openSettings: async () => phone.opened.push('app') };
  const secrets = memorySecrets();
  const startApp = () => notifeeNotifier({ library, system, linking, secrets, clock });
  return { phone, startApp, notifier: startApp() };
}

describe.each([
  ['the stand-in', (clock) => bannerNotifier(clock, memorySetting)],
  ['Notifee on iOS', (clock) => onPhone('ios', clock).notifier],
  ['Notifee on Android', (clock) => onPhone('android', clock).notifier],
])('%s', (_, create) => {
  test('is unasked until it asks', async () => {
    const notifier = create(testClock());
    expect(await notifier.access()).toEqual({ permission: 'unasked', isExact: true });
    expect(await notifier.requestAccess()).toEqual({ permission: 'granted', isExact: true });
  });

  test('gives a reminder back as it was scheduled, until it is due', async () => {
    const clock = testClock();
    const notifier = create(clock);
    await notifier.schedule(reminder('weekly', 1));
    expect(await notifier.pending()).toEqual([reminder('weekly', 1)]);

    clock.advance(HOUR_MS);
    expect(await notifier.pending()).toEqual([]);
  });

  test('replaces a reminder with the same id', async () => {
    const notifier = create(testClock());
    await notifier.schedule(reminder('weekly', 1));
    await notifier.schedule(reminder('weekly', 2));
    expect(await notifier.pending()).toEqual([reminder('weekly', 2)]);
  });

  test('cancels only the ids that it is given', async () => {
    const notifier = create(testClock());
    await notifier.schedule(reminder('weekly', 1));
    await notifier.schedule(reminder('follow-up', 4));
    await notifier.cancel([]);
    await notifier.cancel(['follow-up', 'unknown']);
    expect(await notifier.pending()).toEqual([reminder('weekly', 1)]);
  });
});

test.each(['ios', 'android'])('%s remembers a refusal after a restart', async (system) => {
  const { phone, notifier, startApp } = onPhone(system);
  phone.agrees = false;
  await notifier.requestAccess();
  expect(await startApp().access()).toMatchObject({ permission: 'denied' });
});

test.each([
  ['ios', ['app', 'app']],
  ['android', ['notifications', 'alarms']],
])('%s opens the settings that it has', async (system, pages) => {
  const { phone, notifier } = onPhone(system);
  await notifier.openSettings('notifications');
  await notifier.openSettings('exactAlarms');
  expect(phone.opened).toEqual(pages);
});

test('a reminder whose time has just passed does not stop the others', async () => {
  const { notifier } = onPhone('ios');
  await notifier.schedule(reminder('weekly', 0));
  await notifier.schedule(reminder('follow-up', 3));
  expect(await notifier.pending()).toEqual([reminder('follow-up', 3)]);
});

describe('on Android', () => {
  test('a blocked channel counts as a refusal', async () => {
    const { phone, notifier } = onPhone('android');
    phone.isChannelBlocked = true;
    expect(await notifier.requestAccess()).toMatchObject({ permission: 'denied' });
  });

  test('an alarm is inexact until exact ones are allowed', async () => {
    const { phone, notifier } = onPhone('android');
    phone.allowsExactAlarms = false;
    await notifier.pending();
    await notifier.schedule(reminder('weekly', 1));
    expect(await notifier.access()).toMatchObject({ isExact: false });
    expect(phone.alarms.get('weekly')).toEqual({ at: START + HOUR_MS, isExact: false });

    phone.allowsExactAlarms = true;
    await notifier.pending();
    expect(phone.alarms.get('weekly')).toEqual({ at: START + HOUR_MS, isExact: true });
  });

  test('alarms lost to a force stop are set again at the next start', async () => {
    const { phone, notifier, startApp } = onPhone('android');
    await notifier.schedule(reminder('weekly', 1));
    phone.alarms.clear();

    await startApp().pending();
    expect([...phone.alarms.keys()]).toEqual(['weekly']);
  });
});
