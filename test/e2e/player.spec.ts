import { findExercise } from '#core/catalog/catalog.ts';
import { timed } from '#core/plan/timeline.ts';
import { SAFETY_REPLY, STOP_SIGNS } from '#core/safety/wording.ts';
import { DAY_MS } from '#core/time/day.ts';
import { SAMPLE_WORKOUT } from '#test/support/sampleWorkout.ts';
import { expect, test } from './support/fixtures.ts';
import {
  approve,
  completedRecords,
  finishWorkout,
  planRecord,
  playToEnd,
  WORKOUT_TIME,
} from './support/workout.ts';

const [MARCH, STAND, CALF_RAISE, PRESS] = [
  'seated-march',
  'chair-sit-to-stand',
  'single-leg-calf-raise',
  'seated-dumbbell-shoulder-press',
].map(findExercise);

const clipOf = (phone, { id }) => phone.page.locator(`video[src$="/${id}.mp4"]`);
const timerOf = (phone) => phone.page.getByRole('timer');
const secondsLeft = async (phone) => parseInt(await timerOf(phone).getAttribute('aria-label'));
const lastSaid = (phone) => phone.page.evaluate(() => window.phone.speech.lastSaid());
const isKeptAwake = (phone) => phone.page.evaluate(() => window.phone.screenLock.isKeptAwake());

async function startPlaying(phone, { changes = [planRecord()], ...member } = {}) {
  await phone.openAsMember({ at: WORKOUT_TIME, changes, path: '/plans/plan', ...member });
  await approve(phone);
}

async function skip(phone, times) {
  for (let count = 0; count < times; count++) await phone.tap('Skip');
}

function savedPlayback(phone) {
  return phone.page.evaluate(async () => {
    const sql = await window.phone.openSql();
    const [row] = await sql.execute("SELECT value FROM device_state WHERE name = 'playback'");
    return row && JSON.parse(row.value).playback;
  });
}

function setVisibility(phone, state) {
  return phone.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('the clip really plays, the next one is ready, and leaving the app pauses', async ({
  phone,
}) => {
  await startPlaying(phone);
  await phone.sees(STOP_SIGNS[0]);
  await phone.sees('You need: chair and wall');
  expect(await isKeptAwake(phone)).toBe(true);

  await phone.tap('Skip');
  const playedSeconds = () =>
    clipOf(phone, MARCH).evaluate(({ played }) =>
      Math.max(
        0,
        ...Array.from(
          { length: played.length },
          (_, range) => played.end(range) - played.start(range),
        ),
      ),
    );
  await expect.poll(playedSeconds).toBeGreaterThan(0.5);
  await expect(clipOf(phone, MARCH)).toHaveJSProperty('muted', true);
  await expect
    .poll(() => clipOf(phone, STAND).evaluate((clip) => clip.readyState >= clip.HAVE_CURRENT_DATA))
    .toBe(true);
  expect(await lastSaid(phone)).toBe(`Begin. ${MARCH.cues[0]}`);

  await setVisibility(phone, 'hidden');
  await phone.sees(/^Paused$/);
  const whenLeft = await secondsLeft(phone);
  await phone.advanceClock(20_000);
  await setVisibility(phone, 'visible');
  await expect(clipOf(phone, MARCH)).toHaveJSProperty('paused', true);
  expect(await secondsLeft(phone)).toBe(whenLeft);

  await phone.tap('Skip');
  const rest = await secondsLeft(phone);
  await phone.tap('More rest');
  expect(await secondsLeft(phone)).toBe(rest + 15);

  await phone.tap('Mute voice');
  await expect(phone.button('Unmute voice')).toBeVisible();
  const beforeMute = await lastSaid(phone);
  await phone.tap('Skip');
  await expect(timerOf(phone)).toHaveAccessibleName('Rep 1 of 8');

  await test.step('a clip that is out of step with the count is put back on resuming', async () => {
    await clipOf(phone, STAND).evaluate(async (clip) => {
      clip.currentTime = clip.duration - 0.1;
      await new Promise((seeked) => (clip.onseeked = seeked));
      clip.onseeking = () => (clip.soughtTo ??= clip.currentTime);
    });
    await phone.tap('Resume');
    await expect
      .poll(() => clipOf(phone, STAND).evaluate((clip) => clip.soughtTo ?? Infinity))
      .toBeLessThan(STAND.durationSec / 2);
  });
  expect(await lastSaid(phone)).toBe(beforeMute);

  await phone.tap('Quit workout');
  await phone.tap('Keep going');
  await expect(phone.button('Pause')).toBeVisible();
  await phone.tap('Quit workout');
  await phone.tap('End workout');
  await phone.sees("Stopping is fine. Come back when you're ready.");
  expect(await phone.stored('plan')).toMatchObject([{ status: 'abandoned' }]);
  await expect.poll(() => isKeptAwake(phone)).toBe(false);
});

test('the second side of a move plays its own clip, loaded during the first', async ({ phone }) => {
  const rightClip = clipOf(phone, { id: `${CALF_RAISE.id}-right` });
  await startPlaying(phone);
  await phone.tap('Pause');
  await skip(phone, 7);
  await expect
    .poll(() => rightClip.evaluate((clip) => clip.readyState >= clip.HAVE_CURRENT_DATA))
    .toBe(true);
  await rightClip.evaluate((clip) => (clip.wasPreloaded = true));

  await skip(phone, 2);
  await phone.tap('Resume');
  await expect(rightClip).toHaveJSProperty('paused', false);
  await expect(rightClip).toHaveJSProperty('wasPreloaded', true);
  await expect(clipOf(phone, CALF_RAISE)).toHaveCount(0);
});

test('with videos unreachable or slow, the steps show and the timer runs on', async ({ phone }) => {
  await phone.page.route(`**/${MARCH.id}.mp4`, (route) => route.abort());
  await phone.page.route(`**/${STAND.id}.mp4`, () => undefined);
  await startPlaying(phone);

  await phone.tap('Skip');
  for (const step of MARCH.steps) await phone.sees(step);
  const before = await secondsLeft(phone);
  await expect.poll(() => secondsLeft(phone)).toBeLessThan(before);

  await skip(phone, 2);
  for (const step of STAND.steps) await phone.sees(step);
  await playToEnd(phone);
});

test('an app ended in round 2, move 3 resumes there, and finishes after the trial has run out', async ({
  phone,
}) => {
  await startPlaying(phone);
  await phone.tap('Pause');
  await skip(phone, 15);
  await phone.tap('Resume');
  await expect.poll(() => savedPlayback(phone)).toMatchObject({ index: 15 });

  await phone.open('/');
  await phone.advanceClock(8 * DAY_MS);
  await phone.sees('Round 2 of 2');
  await expect(phone.button("Get today's plan")).toBeVisible();
  await phone.tap('Resume workout');
  await expect(phone.page.getByRole('heading', { name: CALF_RAISE.name })).toBeVisible();

  await phone.tap('Swap');
  await phone.page.getByRole('dialog').getByRole('button', { name: /·/ }).first().click();
  await finishWorkout(phone);
  const [{ completion }] = await phone.stored('plan');
  expect(completion.moves.map(({ exerciseId }) => findExercise(exerciseId).pattern)).toEqual([
    'calf',
    'mobility',
  ]);
  expect(completion.moves[0].exerciseId).not.toBe(CALF_RAISE.id);

  await phone.tap('Extra workout');
  await expect(phone.page).toHaveURL(/\/pro$/);
});

test('Feedback waits after a restart, prefills the dumbbell and screens the note', async ({
  phone,
}) => {
  const workout = timed({
    ...SAMPLE_WORKOUT,
    items: [...SAMPLE_WORKOUT.items, { exerciseId: PRESS.id, phase: 'main', reps: 8 }],
  });
  const lastTime = completedRecords('2027-03-08', { workout, loadsKg: { [PRESS.id]: 4.5359237 } });
  await startPlaying(phone, {
    profile: { gear: ['dumbbells'], weightUnit: 'st' },
    changes: [...lastTime, planRecord({ workout })],
  });
  await playToEnd(phone);

  await phone.open('/');
  await phone.tap('Rate workout');
  await phone.sees(`That's ${workout.totalMinutes} minutes of movement.`);
  await expect(phone.field(PRESS.name)).toHaveValue('10');

  await phone.field(PRESS.name).fill('900');
  await phone.tap('Save');
  await phone.sees('Choose how it felt.');
  await phone.sees('Enter a weight from 0.25 to 220 lb.');

  await phone.field(PRESS.name).fill('12,5');
  await phone.field('Note (optional)').fill('Had chest pain near the end');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.choose('Too hard');
  await phone.tap('Save');
  await phone.sees(SAFETY_REPLY);
  expect((await phone.stored('feedback')).at(-1)).toMatchObject({
    rating: 'hard',
    note: 'Had chest pain near the end',
    loadsKg: { [PRESS.id]: expect.closeTo(5.67) },
  });
});

test('on the smallest phone at 200% text, the video, name, count, cue and controls are all in view', async ({
  phone,
}) => {
  const workout = timed({
    ...SAMPLE_WORKOUT,
    items: SAMPLE_WORKOUT.items.with(0, { exerciseId: PRESS.id, phase: 'main', reps: 12 }),
  });
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await startPlaying(phone, {
    profile: { gear: ['dumbbells'] },
    changes: [planRecord({ workout })],
  });
  await phone.setTextScale(2);
  await phone.tap('Skip');

  const name = phone.page.getByRole('heading', { name: PRESS.name });
  const cue = phone.text(new RegExp(PRESS.cues.join('|')));
  const controls = ['Quit workout', 'Swap', 'Back', 'Pause', 'Skip', 'More rest'].map((label) =>
    phone.button(label),
  );
  for (const part of [clipOf(phone, PRESS), name, timerOf(phone), cue, ...controls]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
});
