import { expect, test } from 'vitest';
import type { CoachRequest } from '#core/api/coach.ts';
import { CATALOG } from '#core/catalog/catalog.ts';
import { NO_FACTS } from '#core/coach/facts.ts';
import { readLimitations } from '#core/limits/readLimitations.ts';
import { mainMoves } from '#core/plan/plannedMoves.ts';
import { DEFAULT_PREFERENCES } from '#core/plan/preferences.ts';
import { NO_HISTORY } from '#core/training/history.ts';
import { startChat } from './chat.ts';

const member: Partial<CoachRequest> = {
  today: '2026-06-03',
  history: {
    ...NO_HISTORY,
    steps: [
      { date: '2026-06-02', steps: 7200, goal: 6000 },
      { date: '2026-06-03', steps: 1800, goal: 6000 },
    ],
    workouts: [{ date: '2026-06-02', minutes: 12, rating: 'right', groups: [], exerciseIds: [] }],
    lastWorkoutOn: '2026-06-02',
  },
  facts: {
    streakDays: 4,
    stepGoal: 6000,
    weightUnit: 'kg',
    goalWeightKg: 90,
    weighIns: {
      first: { date: '2026-05-04', kg: 104.2 },
      latest: { date: '2026-06-03', kg: 104.6 },
    },
    glassesToday: 3,
    waterGoalGlasses: 8,
    lastInjection: { date: '2026-05-29', site: 'thigh', side: 'left' },
    injectionSlot: { weekday: 5, time: '19:30' },
    gains: [
      {
        exerciseId: 'chair-sit-to-stand',
        first: { date: '2026-05-05', amount: 8 },
        latest: { date: '2026-06-02', amount: 12 },
      },
    ],
    chairStands: {
      first: { date: '2026-05-05', count: 10 },
      latest: { date: '2026-06-02', count: 13 },
    },
  },
};

test.each([
  ['how am I doing', 'done 1 workout and 12 minutes, with a goal of 3 workouts'],
  ['am I getting stronger?', 'went from 8 reps to 12 reps in 28 days.'],
  ['have my reps gone up', 'Your chair-stand count went from 10 to 13.'],
  ['whats my streak', 'Your streak is 4 days.'],
  ['did i hit my steps yesterday', 'Yesterday: 7,200 steps, which met your goal of 6,000.'],
  ['have I lost any weight', 'You logged 104.6 kg today. That is up 0.4 kg over 30 days.'],
  ['how much water have I had', '3 of 8 glasses'],
  [
    'when was my last shot',
    'on Fri 29 May, in your left thigh. Your schedule says Fridays at 7:30 pm.',
  ],
  ['how do I change my step goal', 'in Settings, under Goals'],
  ['how do i cancel', 'Manage subscription'],
  ['are you a real person', 'not a person or a clinician'],
  ['how do I do a burpee', 'not one of my moves'],
])('answers "%s"', async (text, answer) => {
  const { kind, reply } = await startChat(member)(text);
  expect(kind).toBe('talk');
  expect(reply).toContain(answer);
});

test('explains every move of the catalog by its name', async () => {
  for (const { name, steps } of CATALOG) {
    expect((await startChat()(`How do I do the ${name}?`)).reply).toContain(steps.join(' '));
  }
});

test('takes every move of the catalog out by its name', async () => {
  for (const { id, name, tags } of CATALOG) {
    const { understood } = await startChat()(`Swap ${name}`);
    expect(
      understood.without?.some((left) => left === id || tags.includes(left)),
      name,
    ).toBe(true);
    expect(understood.position, name).toBeUndefined();
  }
});

test('explains the plan on the table and its moves', async () => {
  const say = startChat();
  const { plan, reply } = await say('15 minutes, sore knee');
  const [first] = mainMoves(plan?.items ?? []);

  const why = await say('why this plan');
  expect(why.reply).toContain(reply);
  expect(why.reply).toContain('moves that load your knees');
  expect((await say('how do I do the first one')).reply).toContain(`${first?.exercise.name}:`);
});

test('does not repeat itself', async () => {
  const say = startChat();
  const replies = [await say('thanks'), await say('thanks'), await say('thanks')];
  expect(new Set(replies.map(({ reply }) => reply)).size).toBe(3);
});

test('the first plan says back the limits that were just typed', async () => {
  const { limits } = readLimitations('arthritic knees, cannot get on the floor');
  const { reply } = await startChat({ preferences: { ...DEFAULT_PREFERENCES, limits } })(null);
  expect(reply).toMatch(/^Welcome\..*nothing on the floor, easy on your knees\./);
});

test.each([
  [13, /^Yes\./],
  [10, /^Your reps and weights show no rise yet\..* has held at 10\./],
  [8, /^Your reps and weights show no rise yet\..* went from 10 to 8\./],
])(
  'claims strength only where the records show it: 10 chair stands, then %i',
  async (count, answer) => {
    const chairStands = {
      first: { date: '2026-05-05', count: 10 },
      latest: { date: '2026-06-02', count },
    };
    const say = startChat({ ...member, facts: { ...NO_FACTS, chairStands } });
    expect((await say('am I getting stronger?')).reply).toMatch(answer);
  },
);
