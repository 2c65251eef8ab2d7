import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CATALOG } from '#core/catalog/catalog.ts';
import { MAX_MESSAGE_LENGTH } from '#core/coach/conversation.ts';
import { limitsSchema } from '#core/limits/limits.ts';
import { readLimitations } from '#core/limits/readLimitations.ts';
import { MOVE_NAMES } from '#core/limits/vocabulary/moves.ts';
import { distinct } from '#core/lists.ts';
import {
  safetyReplyTo,
  safetyReplyToLimitations,
  safetyReplyToReading,
} from '#core/safety/warningSigns.ts';
import { readCases, tryCase } from '#dev/tools/coach/cases.ts';
import { readMessage } from '#server/coach/understanding/message.ts';
import { startChat } from './chat.ts';

const casesIn = (name: string) => readCases(new URL(`cases/${name}.jsonl`, import.meta.url));

const messages = casesIn('messages');
const limitations = casesIn('limitations');
const knownMisses = casesIn('known-misses');
const warnings = [...messages, ...knownMisses].filter((one) => one.expect.kind === 'safety');

const SEED = 20260603;
const BATCH = 1000;

const corpus = [...messages, ...limitations];
const batchStarts = corpus.flatMap((_, at) => (at % BATCH === 0 ? at : []));

test.each(batchStarts)('the corpus is read as labelled from case %i', async (from) => {
  const outcomes = await Promise.all(corpus.slice(from, from + BATCH).map(tryCase));
  expect(outcomes.filter(({ faults }) => faults.length > 0)).toEqual([]);
});

test('no limitations text of the corpus is taken for an emergency', () => {
  expect(limitations.filter(({ text }) => safetyReplyToLimitations(text) !== null)).toEqual([]);
});

test("the phone, with its small dictionary, screens every message as the coach's rules do", () => {
  const misread = messages.filter(({ text }) => {
    const { asTyped, found } = readMessage(text);
    const isSign = [asTyped, found].some((reading) => safetyReplyToReading(reading) !== null);
    return (safetyReplyTo(text) !== null) !== isSign;
  });
  expect(misread).toEqual([]);
});

test.each<[string, (text: string) => string]>([
  ['alone', (text) => text],
  ['after a request', (text) => `10 minutes seated please. ${text}`],
  ['before a request', (text) => `${text}, anyway give me something easy`],
  [
    'run into a request with no punctuation',
    (text) => `${text} legs 20 min`.replace(/[,;!?']|\.(?!\d)/g, ''),
  ],
  ['in capitals', (text) => `${text}. 15 MINS`.toUpperCase()],
])('no warning sign gets a plan %s', async (_, reword) => {
  const texts = warnings.map(({ text }) => reword(text));
  const replies = await Promise.all(texts.map((text) => startChat()(text)));
  expect(texts.filter((_text, at) => replies[at]?.plan !== null)).toEqual([]);
});

test('no reply blames, cheers or shouts', async () => {
  // A check quotes the member's own words. Plans are slow and much alike, so a sample will do.
  const texts = messages
    .filter(
      (one, at) => one.expect.kind === 'talk' || (one.expect.kind !== 'check' && at % 15 === 0),
    )
    .map(({ text }) => text);
  const replies = await Promise.all(texts.map((text) => startChat()(text)));

  const offVoice = /\b(burn|fat|cheat|guilt|earn|fail|crush|excuses)|!/i;
  expect(replies.filter(({ reply }) => offVoice.test(reply))).toEqual([]);
});

test('any jumble of words and characters gets a valid reply and valid limits', async () => {
  const words = distinct(messages.flatMap(({ text }) => text.split(' ')));
  const piece = fc.oneof(
    { arbitrary: fc.constantFrom(...words), weight: 9 },
    fc.string({ unit: 'binary' }),
  );
  const texts = fc
    .array(piece, { minLength: 1, maxLength: 40 })
    .map((pieces) => pieces.join(' ').slice(0, MAX_MESSAGE_LENGTH))
    .filter((text) => text.trim() !== '');

  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      const { kind, plan } = await startChat()(text);
      expect(plan !== null).toBe(kind === 'plan');
      expect(limitsSchema.safeParse(readLimitations(text).limits).success).toBe(true);
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('every kind of move that can be ruled out is a tag in the catalog', () => {
  const tags = new Set(CATALOG.flatMap((exercise) => exercise.tags));
  expect(Object.keys(MOVE_NAMES).filter((name) => !tags.has(name))).toEqual([]);
});
