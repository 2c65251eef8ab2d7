// The routes come from the server's own OpenAPI document, so one added later is tested too.
import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, describe, expect, test } from 'vitest';
import {
  deleteAccountContract,
  registerGuestContract,
  signOutContract,
} from '#core/api/account.ts';
import { API_VERSION, API_VERSION_HEADER } from '#core/api/contract.ts';
import { syncContract } from '#core/api/sync.ts';
import { SESSION_IDLE_MS } from '#server/auth/sessions.ts';
import { testServer } from '#test/support/testServer.ts';

const server = await testServer();
afterAll(() => server.close());

const document = await (await fetch(`${server.url}/openapi.json`)).json();
const routes = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);
const isPublic = ({ security }) => security.length === 0;

const expired = await server.guest();
server.clock.advance(SESSION_IDLE_MS);
const [member, revoked, deleted] = [
  await server.guest(),
  await server.guest(),
  await server.guest(),
];
await server.call(signOutContract, revoked);
await server.call(deleteAccountContract, deleted);

/** In-process, since a socket may be reset while a refused body is still being sent. */
async function post({ method, path }, payload: string) {
  const headers = { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' };
  const response = await server.app.inject({ method, url: path, headers, payload });
  return [response.statusCode, response.json().code];
}

test('only registration and the stores need no token', () => {
  expect(routes.filter(isPublic).map(({ path }) => path)).toEqual([
    '/v1/guests',
    '/v1/store-notifications/apple',
    '/v1/store-notifications/google',
  ]);
});

describe.each(routes.filter((route) => !isPublic(route)))('$method $path', (route) => {
  test.each([
    ['no token', undefined],
    ['a made-up token', 'x'.repeat(43)],
    ['an expired token', expired.token],
    ['a revoked token', revoked.token],
    ["a guest's secret", member.secret],
    ['an account id', member.uid],
  ])('refuses %s', async (_, token) => {
    const { status, headers, body } = await server.call(route, { token });
    expect([status, body.code, headers.get('www-authenticate')]).toEqual([
      401,
      'unauthenticated',
      'Bearer',
    ]);
  });

  test("tells a deleted account's phone so", async () => {
    expect(await server.call(route, deleted)).toMatchObject({
      status: 410,
      body: { code: 'account_deleted' },
    });
  });
});

describe.each(routes.filter(({ requestBody }) => requestBody))('$method $path', (route) => {
  test.each([
    ['an oversized body', JSON.stringify({ text: 'x'.repeat(1_100_000) }), [413, 'too_large']],
    [
      'a deeply nested body',
      `{"records":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
      [400, 'too_deep'],
    ],
    ['broken JSON', '{"records":', [400, 'invalid_request']],
    ['an empty body', '', [400, 'invalid_request']],
    ['a body of the wrong type', '[]', [400, 'invalid_request']],
    ['a body that sets a prototype', '{"__proto__":{"isGuest":false}}', [400, 'invalid_request']],
  ])('refuses %s', async (_, payload, refusal) => {
    expect(await post(route, payload)).toEqual(refusal);
  });
});

test.each(routes)(
  '$method $path asks too old an app to upgrade, and is never cached',
  async (route) => {
    const { status, headers } = await server.call(route, {
      ...member,
      headers: { [API_VERSION_HEADER]: API_VERSION - 1 },
    });
    expect([status, headers.get('cache-control')]).toEqual([426, 'no-store']);
  },
);

test('a refusal names the field at fault', async () => {
  const { body } = await server.call(registerGuestContract, {
    body: { secret: 'short', onboardedMsAgo: 0 },
  });
  expect(body.message).toContain('/secret');
});

test.each([
  ['/v1/nothing', 404, 'not_found'],
  ['/v1/%zz', 400, 'invalid_request'],
])('%s is refused in the usual form', async (path, status, code) => {
  expect(await server.call({ method: 'GET', path })).toMatchObject({ status, body: { code } });
});

test('a phone that loses its connection while sending is no failure of ours', async () => {
  const arrival = once(server.app.server, 'request');
  const headers = { 'content-type': 'application/json', 'content-length': 100 };
  const upload = request(server.url + registerGuestContract.path, { method: 'POST', headers });
  upload.on('error', () => undefined).write('{"secret":');

  const [received] = await arrival;
  await expect.poll(() => received.readableFlowing).toBe(true);
  upload.destroy();
  await expect.poll(() => received.closed).toBe(true);
  expect(server.logLines.join('')).not.toContain('request failed');
});

test('the log holds no token, address or value', async () => {
  const records = [
    { kind: 'injection', id: 'a', fields: { note: ['felt queasy', 1] }, deleted: false },
  ];
  const body = { uid: member.uid, cursor: 0, mark: null, records };
  await server.call({ ...syncContract, path: '/v1/sync?kg=104.6' }, { ...member, body });

  const log = server.logLines.slice(1).join('');
  expect(log).toContain('"route":"/v1/sync","status":200');
  for (const secret of [member.token, member.secret, member.uid, 'queasy', '104.6', '127.0.0.1']) {
    expect(log).not.toContain(secret);
  }
});
