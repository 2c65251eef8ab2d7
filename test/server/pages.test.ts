import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { findExercise } from '#core/catalog/catalog.ts';
import { type TestServer, testServer } from '#test/support/testServer.ts';

const FINGERPRINT = Array(32).fill('ab').join(':');

let server: TestServer;
let videos: string;
beforeAll(async () => {
  videos = await mkdtemp(join(tmpdir(), 'videos-'));
  await writeFile(join(videos, 'march-01.mp4'), '0123456789');
  await writeFile(join(videos, 'clamshell-right.mp4'), 'flipped');
  await writeFile(join(videos, 'manifest.json'), '{}');
  const settings = {
    VIDEOS_FOLDER: videos,
    OPERATOR_NAME: 'Move & <Co>',
    ANDROID_CERT_SHA256: FINGERPRINT,
  };
  server = await testServer({ settings });
});
afterAll(async () => {
  await server.close();
  await rm(videos, { recursive: true });
});

const get = (path: string, headers = {}) => fetch(server.url + path, { headers });

test.each(['/privacy', '/terms', '/delete-account', '/delete-account/confirm', '/sign-in'])(
  '%s is a page that allows only its own style',
  async (path) => {
    const response = await get(path);
    const page = await response.text();
    const styleHash = createHash('sha256')
      .update(/<style>(.*)<\/style>/s.exec(page)[1])
      .digest('base64');

    expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(response.headers.get('content-security-policy')).toContain(
      `default-src 'none';style-src 'sha256-${styleHash}'`,
    );
    expect(page).not.toMatch(/<script|<Co>/);
  },
);

test('what a visitor types stays text', async () => {
  const body = new URLSearchParams({ email: '"><script>alert(1)</script>' });
  const page = await (await fetch(`${server.url}/delete-account`, { method: 'POST', body })).text();

  expect(page).toContain('Enter an email address');
  expect(page).toContain('value="&#34;&#62;&#60;script&#62;');
});

test('an oversized form gets a page, not a stack', async () => {
  const body = new URLSearchParams({ email: 'x'.repeat(5000) });
  const response = await fetch(`${server.url}/delete-account`, { method: 'POST', body });
  expect([response.status, await response.text()]).toEqual([
    413,
    expect.stringContaining('That did not work'),
  ]);
});

test('the app-link files name the app', async () => {
  const apple = await get('/.well-known/apple-app-site-association');
  const [android] = await (await get('/.well-known/assetlinks.json')).json();

  expect(apple.headers.get('content-type')).toMatch(/^application\/json/);
  expect((await apple.json()).applinks.details).toEqual([
    { appIDs: ['TEAM123456.com.glp1coach.app'], components: [{ '/': '/sign-in' }] },
  ]);
  expect(android.target).toMatchObject({
    package_name: 'com.glp1coach.app',
    sha256_cert_fingerprints: [FINGERPRINT.toUpperCase()],
  });
});

test('a video is served in ranges, to be cached for good', async () => {
  const response = await get('/videos/1a2b/march-01.mp4', { range: 'bytes=2-5' });

  expect([response.status, await response.text()]).toEqual([206, '2345']);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'video/mp4',
    'content-range': 'bytes 2-5/10',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('the second side of a one-sided move is served at its address in the catalog', async () => {
  const response = await get(findExercise('clamshell').rightVideoUrl);
  expect([response.status, await response.text()]).toEqual([200, 'flipped']);
});

test('a range past the end of a video is refused as such', async () => {
  const response = await get('/videos/1a2b/march-01.mp4', { range: 'bytes=50-' });
  expect([response.status, response.headers.get('content-range')]).toEqual([416, 'bytes */10']);
});

test.each(['unknown.mp4', 'manifest.json', '..%2Fmarch-01.mp4', 'march-01%00.mp4'])(
  '/videos/1a2b/%s is not found',
  async (name) => {
    const response = await get(`/videos/1a2b/${name}`);
    expect([response.status, response.headers.get('cache-control')]).toEqual([404, null]);
  },
);
