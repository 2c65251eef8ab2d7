import Client from '@bugsnag/core/client.js';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { memorySql } from '#test/support/memorySql.ts';
import { bugsnagCrashes } from './bugsnagCrashes.ts';

const WEIGHT = '113.47';
const NOTE = 'Queasy after Mounjaro';
const EMAIL = 'member@example.com';
const PRIVATE = /113\.47|queasy|mounjaro|member@|example\.com/i;
const ENTRY = { kg: Number(WEIGHT), note: NOTE, email: EMAIL };

/** Bugsnag's own client, with every automatic breadcrumb on, up to the point of sending. */
function startReporting() {
  const sent: string[] = [];
  let client;
  const crashes = bugsnagCrashes({
    start: (options) => (client = new Client({ ...options, apiKey: 'a'.repeat(32) })),
  });
  client._setDelivery(() => ({ sendEvent: ({ events }) => sent.push(JSON.stringify(events[0])) }));
  return { crashes, client, sent };
}

function raise(thrown: unknown): never {
  throw thrown;
}

const FAULTS: Record<string, () => unknown> = {
  'a sentence': () => raise(new Error(`Could not save ${WEIGHT} kg for ${EMAIL}: ${NOTE}`)),
  'lines that look like a stack': () =>
    raise(new Error(`Note:\n at ${NOTE} 7:30\nat ${EMAIL}:1:2`)),
  'a stack with no frames': () =>
    raise(Object.assign(new Error('x'), { stack: `${NOTE}\n${EMAIL}` })),
  'a name and properties': () => raise(Object.assign(new Error('x'), { name: NOTE, ...ENTRY })),
  'a cause': () => raise(new Error('x', { cause: new Error(NOTE) })),
  'a cause that is a record': () => raise(new Error('x', { cause: ENTRY })),
  'thrown text': () => raise(NOTE),
  'a thrown record': () => raise(ENTRY),
  'broken JSON': () => JSON.parse(NOTE),
  'a refused record': () => z.strictObject({}).parse({ [EMAIL]: ENTRY }),
  'broken SQL': () => memorySql().execute(`SELECT ${WEIGHT} FROM Mounjaro`),
};

test.each(Object.entries(FAULTS))('nothing private is sent for %s', async (_, fault) => {
  const { crashes, client, sent } = startReporting();
  const thrown = await Promise.resolve()
    .then(fault)
    .catch((error) => error);

  crashes.report(thrown);
  // An uncaught error reaches the client without passing through the port.
  client.notify(thrown);

  expect(sent).toHaveLength(2);
  expect(sent.join()).not.toMatch(PRIVATE);
});

test('of all that a member did, only the names of screens are sent', () => {
  const { crashes, client, sent } = startReporting();
  crashes.visit('AddWeight');
  crashes.visit(`AddWeight?kg=${WEIGHT}`);
  client.leaveBreadcrumb('Console output', { '[0]': JSON.stringify(ENTRY) }, 'log');
  client.leaveBreadcrumb('fetch() failed', { url: `/sign-in?email=${EMAIL}` }, 'request');
  crashes.report(new Error(NOTE));
  crashes.report(new Error('The breadcrumb of the first error would be in this report'));

  expect(sent.join()).not.toMatch(PRIVATE);
  expect(JSON.parse(sent[1]).breadcrumbs.map(({ name }) => name)).toEqual(['AddWeight']);
});

test('a report still says what went wrong, where, and for which pseudonym', () => {
  const { crashes, sent } = startReporting();
  crashes.identify('5f3a');
  crashes.report(new TypeError(`Cannot read property '${NOTE}' of undefined`));
  crashes.identify(null);
  crashes.report(new Error('x'));

  const [report, afterLeaving] = sent.map((text) => JSON.parse(text));
  expect(report.exceptions[0]).toMatchObject({
    errorClass: 'TypeError',
    message: 'Cannot read property',
  });
  expect(report.exceptions[0].stacktrace[0].file).toContain('bugsnagCrashes.test.ts');
  expect(report.user).toEqual({ id: 'member-5f3a' });
  expect(afterLeaving.user).toEqual({});
});
