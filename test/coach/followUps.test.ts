import { describe, expect, test } from 'vitest';
import type { CoachReply } from '#core/api/coach.ts';
import { mainMoves } from '#core/plan/plannedMoves.ts';
import { DEFAULT_PREFERENCES, type Preferences } from '#core/plan/preferences.ts';
import { startChat } from './chat.ts';

const preferences: Preferences = {
  ...DEFAULT_PREFERENCES,
  activityLevel: 'regular',
  sessionMinutes: 20,
};

const movesOf = ({ plan }: CoachReply) => mainMoves(plan?.items ?? []).map((move) => move.exercise);
const idsOf = (reply: CoachReply) => movesOf(reply).map(({ id }) => id);

describe('a follow-up', () => {
  test('keeps the earlier wishes and says them all back', async () => {
    const say = startChat({ preferences });
    await say('30 minutes of arms, mind my knee');
    const reply = await say('same but seated');

    expect(reply.understood).toEqual({
      minutes: 30,
      focus: 'upper',
      protect: ['knee'],
      position: 'seated',
    });
    expect(new Set(movesOf(reply).map(({ position }) => position))).toEqual(new Set(['seated']));
    expect(reply.reply).toMatch(/minutes of upper body work, all seated, easy on your knees\./);
  });

  test.each([
    ['shorter', 2 / 3],
    ['a bit longer please', 1.5],
    ['cut it in half', 0.5],
  ])('"%s" scales the plan on the table', async (text, factor) => {
    const say = startChat({ preferences });
    const minutes = (await say('30 minutes')).plan?.totalMinutes ?? 0;
    expect((await say(text)).understood.minutes).toBe(Math.round(minutes * factor));
  });

  test.each([
    ['5 minutes shorter', -5],
    ['add 10 minutes', 10],
  ])('"%s" is a difference, not a length', async (text, difference) => {
    const say = startChat({ preferences });
    const minutes = (await say('30 minutes')).plan?.totalMinutes ?? 0;
    expect((await say(text)).understood.minutes).toBe(minutes + difference);
  });

  test('can ask for different moves', async () => {
    const say = startChat({ preferences });
    const first = await say(null);
    expect(idsOf(await say('can i get a different one'))).not.toEqual(idsOf(first));
  });
});

describe('the chips', () => {
  test('Lighter lowers the difficulty, and a later change does not lower it again', async () => {
    const say = startChat({ preferences });
    const first = await say(null);
    const lighter = await say('Lighter');
    const changed = await say('no planks');

    expect(lighter.plan?.difficulty).toBe((first.plan?.difficulty ?? 0) - 1);
    expect(changed.plan?.rounds).toBe(lighter.plan?.rounds);
  });

  test('Swap a move asks which, and each answer swaps that move', async () => {
    const ask = startChat({ preferences });
    const moves = idsOf(await ask(null));
    const { answers } = await ask('Swap a move');
    expect(answers).toHaveLength(moves.length);

    for (const [at, answer] of answers.entries()) {
      const say = startChat({ preferences });
      await say(null);
      const swapped = await say(answer);
      expect(swapped.kind).toBe('plan');
      expect(idsOf(swapped)).not.toContain(moves[at]);
    }
  });

  test('a move can be swapped by its place', async () => {
    const say = startChat({ preferences });
    const before = idsOf(await say(null));
    const after = idsOf(await say('swap the second one'));
    expect(after.flatMap((id, at) => (id === before[at] ? [] : at))).toEqual([1]);
  });

  test("Extra workout keeps the day's sore joints, but not the last plan's length", async () => {
    const say = startChat({ preferences });
    await say('45 minutes, my back is sore');
    expect((await say('Extra workout')).understood).toEqual({ extra: true, protect: ['back'] });
  });
});

test('a length out of range gets the nearest plan, and is told so', async () => {
  const reply = await startChat()('90 minutes');
  expect(reply.understood.minutes).toBe(60);
  expect(reply.reply).toContain('Plans run from 3 to 60 minutes.');
});

test('a wish that the saved limits rule out is not claimed', async () => {
  const limits = { ...preferences.limits, position: 'seated' as const };
  const { reply } = await startChat({ preferences: { ...preferences, limits } })('standing only');
  expect(reply).not.toContain('all standing');
  expect(reply).toContain('keep to your limits');
});

test.each<[string, Partial<Preferences> | undefined]>([
  ['I never want planks', { hiddenMoves: ['plank'] }],
  ['I bought dumbbells', { gear: ['dumbbells'] }],
  ["I can't do Tuesdays", { busyDays: [2] }],
  ['I am always wiped out on Saturdays and Sundays', { lowDays: [6, 7] }],
  ['I want to train 4 times a week', { weeklyWorkoutGoal: 4 }],
  ['from now on give me 15 minutes', { sessionMinutes: 15 }],
  ['my knee always hurts', { limits: { ...preferences.limits, protect: ['knee'] } }],
  ['no planks today', undefined],
  ["I can't do Tuesday", undefined],
])('"%s" is offered as a preference only if it lasts', async (text, change) => {
  expect((await startChat({ preferences })(text)).offer?.change).toEqual(change);
});
