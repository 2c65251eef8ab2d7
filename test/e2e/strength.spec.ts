import { timed } from '#core/plan/timeline.ts';
import { addDays } from '#core/time/day.ts';
import { KG_PER_LB } from '#core/units/units.ts';
import { member, MONDAY, storedAsCompleted } from '#test/simulation/requests.ts';
import { expect, test } from './support/fixtures.ts';

const noonOn = (index: number) => `${addDays(MONDAY, index)}T12:00:00Z`;

function squatted(index: number, reps: number, pounds: number) {
  const item = {
    exerciseId: 'goblet-squat',
    phase: 'main',
    reps,
    loadKg: pounds * KG_PER_LB,
  } as const;
  return storedAsCompleted(
    timed({ rounds: 3, difficulty: 2, items: [item] }),
    addDays(MONDAY, index),
  );
}

test('a chair-stand count is timed, saved, charted and asked for again in four weeks', async ({
  phone,
}) => {
  const earlier = { date: '2025-12-01', count: 9, createdAt: '2025-12-01T12:00:00.000Z' };
  await phone.openAsMember({
    at: noonOn(0),
    changes: [...squatted(-3, 8, 10), { kind: 'chairStand', id: 'earlier', values: earlier }],
  });

  await phone.tap('Do a count');
  await phone.tap('Start the timer');
  await phone.advanceClock(8000);
  await phone.sees('Stand up, sit down, and count');
  await phone.advanceClock(30_000);

  await phone.field('Stands').fill('120');
  await phone.tap('Save');
  await phone.sees('Enter a count from 0 to 60.');
  await phone.field('Stands').fill('12');
  await phone.tap('Save');
  await phone.sees('12 stands saved.');
  await expect(phone.button('Do a count')).toBeHidden();

  await phone.openTab('Progress');
  await phone.choose('Chair stands');
  await phone.sees('Up 3 stands since 1 Dec 2025.');

  await phone.openTab('Today');
  await phone.moveClockTo(noonOn(28));
  await phone.tap('Not now');
  await expect(phone.button('Do a count')).toBeHidden();
});

test('sore knees are offered no count, and still see their reps and weights', async ({ phone }) => {
  await phone.openAsMember({
    at: noonOn(0),
    profile: { ...member({}, { protect: ['knee'] }), weightUnit: 'st' },
    changes: [...squatted(-10, 12, 10), ...squatted(-3, 8, 15)],
  });
  await phone.sees('0 of 3 this week');
  await expect(phone.button('Do a count')).toBeHidden();

  await phone.openTab('Progress');
  await phone.tap(/^Goblet squat/);
  await phone.sees(/From 12 reps · 10\slb on 26 Dec to 8 reps · 15\slb on 2 Jan\./);

  await phone.open('/chair-stand');
  await phone.sees('This count is left out for you');
  await expect(phone.button('Start the timer')).toBeHidden();
});
