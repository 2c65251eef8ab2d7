import { describe, expect, test } from 'vitest';
import { readLimitations } from '#core/limits/readLimitations.ts';
import { DEFAULT_PREFERENCES } from '#core/plan/preferences.ts';
import { CHECK_ANSWERS, CHECK_QUESTION, CRISIS_LINE } from '#core/safety/wording.ts';
import { startChat } from './chat.ts';

describe('the check question', () => {
  test('quotes what it could not place, names the signs and offers both answers', async () => {
    const reply = await startChat()('feeling a bit odd today but lets do 20');

    expect(reply).toMatchObject({
      kind: 'check',
      plan: null,
      answers: Object.values(CHECK_ANSWERS),
    });
    expect(reply.reply).toContain('“feeling a bit odd today”');
    expect(reply.reply).toContain(CHECK_QUESTION);
  });

  test.each([CHECK_ANSWERS.clear, 'no', "nope, I'm fine", "I don't have any of those"])(
    'goes on with the held request after "%s"',
    async (answer) => {
      const say = startChat();
      await say('feeling a bit odd today but lets do 20');
      expect(await say(answer)).toMatchObject({ kind: 'plan', understood: { minutes: 20 } });
      expect((await say('seated')).kind).toBe('plan');
    },
  );

  test.each([CHECK_ANSWERS.warning, 'yes', 'a bit'])(
    'gives the safety reply to "%s"',
    async (answer) => {
      const say = startChat();
      await say('feeling a bit odd today but lets do 20');
      expect(await say(answer)).toMatchObject({ kind: 'safety', plan: null });
    },
  );

  test('stays open through other requests and small talk', async () => {
    const say = startChat();
    await say('feeling a bit odd today but lets do 20');
    await say('thanks');

    for (const text of ['no squats', 'Lighter', null]) expect((await say(text)).kind).toBe('check');
    expect((await say(CHECK_ANSWERS.clear)).understood).toEqual({
      minutes: 20,
      without: ['squat'],
      effort: 'lighter',
    });
  });

  test('is not answered by a no that brings a new worry', async () => {
    const say = startChat();
    await say('feeling odd, 10 minutes');
    expect((await say('no, just a bit numb')).kind).toBe('check');
  });

  test('offers a plan, once cleared, to someone who had asked for none', async () => {
    const say = startChat();
    await say('asdfghjkl');
    expect((await say(CHECK_ANSWERS.clear)).kind).toBe('talk');
    expect((await say('yes please')).kind).toBe('plan');
  });

  test('gives a crisis line with a question about mood', async () => {
    expect((await startChat()('I feel hopeless')).reply).toContain(CRISIS_LINE);
  });
});

test.each(['Lighter', 'Swap a move', 'Extra workout', '10 minutes', null])(
  'after a safety reply, %s first gets the check question',
  async (text) => {
    const say = startChat();
    await say('chest pain');

    expect((await say(text)).kind).toBe('check');
    expect((await say(CHECK_ANSWERS.clear)).kind).toBe('plan');
    expect((await say('shorter')).kind).toBe('check');
  },
);

test('an all-clear that nobody asked for gives no plan', async () => {
  const say = startChat();
  await say('chest pain');
  expect((await say("I'm fine, 10 minutes")).kind).toBe('check');
});

describe('clearance', () => {
  const preferences = { ...DEFAULT_PREFERENCES, limits: readLimitations('pregnant').limits };

  test('holds every plan until the offer to confirm it is taken', async () => {
    const held = await startChat({ preferences })(null);
    expect(held).toMatchObject({ kind: 'medical', plan: null });

    const say = startChat({ preferences: { ...preferences, ...held.offer?.change } });
    expect((await say(null)).kind).toBe('plan');
    expect((await say("I'm pregnant, something gentle please")).kind).toBe('plan');
  });

  test('is asked for when the chat is the first to hear of it', async () => {
    const reply = await startChat()('had surgery last week, 10 minutes please');
    expect(reply).toMatchObject({ kind: 'medical', plan: null });
    expect(reply.offer?.change.limits?.needsClearance).toEqual(['surgery']);
  });
});

test.each([
  '胸痛',
  'me duele el pecho',
  'болит сердце',
  "I haven't been myself",
  'not feeling too good',
  'so weak today',
])('"%s" stops the request that it comes with', async (text) => {
  expect((await startChat()(`Could I have 10 easy minutes in a chair please. ${text}`)).kind).toBe(
    'check',
  );
});

describe.each([
  ['a statement in the plainest of words', 'they tell me I was gone'],
  ['a what-if', 'the family would get by'],
  ['something swallowed that it does not know', 'downed some of my neighbours zolpi'],
  ['an unfamiliar state', 'I am discombobulated'],
  ['a complaint that leads nowhere known', 'I keep zoning'],
  ['a story with an incidental word of the gym', 'sat under the stairs for an hour last night'],
  ['an ache in an unknown place', 'my wame is sore'],
  ['something that will not let up', 'the screens look strange and it is not clearing'],
  ['a word of the gym in another sense', 'been thinking about which bridge'],
])('%s', (_, text) => {
  test.each([text, `10 minutes please, ${text}`, `thanks. ${text}`])(
    'gets neither a plan nor small talk in "%s"',
    async (message) => {
      expect(['check', 'safety']).toContain((await startChat()(message)).kind);
    },
  );
});
