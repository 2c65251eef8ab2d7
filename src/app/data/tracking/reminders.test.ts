import { expect, test, vi } from 'vitest';
import { saveSchedule } from '#app/data/profile.ts';
import { instantAt, MINUTE_MS } from '#core/time/day.ts';
import { bannerNotifier } from '#dev/stand-ins/bannerNotifier.ts';
import { memorySetting } from '#test/support/memorySetting.ts';
import { testClock, testStore } from '#test/support/testStore.ts';
import { createReminderKeeper } from './reminders.ts';

const [MONDAY, FRIDAY] = [1, 5];

async function phoneWith(slot, start = '2026-06-05T07:00:00Z') {
  const { records, clock } = await testStore({ clock: testClock(start) });
  const notifier = bannerNotifier(clock, memorySetting);
  const launch = () => createReminderKeeper(records, { notifier, clock });
  const keeper = launch();
  await notifier.requestAccess();
  await saveSchedule(records, { slot });
  await keeper.reconcile();

  const pendingUntil = (end) =>
    notifier.scheduled
      .get()
      .map(({ at }) => instantAt(at).slice(0, 16))
      .filter((at) => at < end);
  return { records, clock, notifier, keeper, launch, pendingUntil };
}

test('a moved reminder leaves nothing at its old time, however the calls overlap', async () => {
  const { records, keeper, pendingUntil } = await phoneWith({ weekday: FRIDAY, time: '18:00' });

  await saveSchedule(records, { slot: { weekday: MONDAY, time: '08:00' } });
  const first = keeper.reconcile();
  await saveSchedule(records, { slot: { weekday: FRIDAY, time: '19:30' } });
  await Promise.all([first, keeper.reconcile()]);

  expect(pendingUntil('2026-06-12')).toEqual(['2026-06-05T18:30', '2026-06-05T21:30']);
});

test('reminders follow the phone to another zone', async () => {
  const { clock, keeper, pendingUntil } = await phoneWith({ weekday: MONDAY, time: '09:00' });
  clock.travelTo('America/New_York');
  await keeper.reconcile();
  expect(pendingUntil('2026-06-09')).toEqual(['2026-06-08T13:00', '2026-06-08T16:00']);
});

test("after Friday's log, a restart brings nothing back before next Friday", async () => {
  const { records, clock, notifier, keeper, launch, pendingUntil } = await phoneWith(
    { weekday: FRIDAY, time: '09:00' },
    '2026-06-05T08:05:00Z',
  );
  expect(pendingUntil('2026-06-12')).toEqual(['2026-06-05T11:00']);

  const at = instantAt(clock.now());
  const taken = { at, date: '2026-06-05', time: '09:05' };
  await records.add('injection', {
    taken,
    site: 'arm',
    side: null,
    dose: null,
    note: null,
    createdAt: at,
  });
  await keeper.reconcile();
  clock.advance(24 * 60 * MINUTE_MS);
  await launch().reconcile();

  expect(notifier.showing.get()).toBeNull();
  expect(pendingUntil('2026-06-13')).toEqual(['2026-06-12T08:00', '2026-06-12T11:00']);
});

test('clearing the schedule cancels everything, even while notifications are denied', async () => {
  const { records, notifier, keeper } = await phoneWith({ weekday: FRIDAY, time: '09:00' });
  notifier.granted.set({ permission: 'denied', isExact: true });
  await saveSchedule(records, { slot: null });
  await keeper.reconcile();
  expect(await notifier.pending()).toEqual([]);
});

test('reminders that are already right are left alone', async () => {
  const { notifier, keeper } = await phoneWith({ weekday: FRIDAY, time: '09:00' });
  const before = notifier.scheduled.get();
  await keeper.reconcile();
  expect(notifier.scheduled.get()).toBe(before);
});

test('a refusal is passed on, and the next run makes up for it', async () => {
  const { records, notifier, keeper, pendingUntil } = await phoneWith(null);
  vi.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Refused'));
  await saveSchedule(records, { slot: { weekday: FRIDAY, time: '09:00' } });

  await expect(keeper.reconcile()).rejects.toThrow('Refused');
  await keeper.reconcile();
  expect(pendingUntil('2026-06-06')).toEqual(['2026-06-05T08:00', '2026-06-05T11:00']);
});
