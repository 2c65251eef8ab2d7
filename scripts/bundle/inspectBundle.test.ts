import { expect, test } from 'vitest';
import { faultsIn } from './inspectBundle.ts';

function bundleOf(paths: string[], bytes = 1) {
  return {
    bytes,
    modules: ['src/native/main.ts', ...paths].map((path) => ({ path, sourceBytes: 1 })),
  };
}

test('the app, and packages with folders named like ours, may be shipped', () => {
  expect(
    faultsIn(bundleOf(['src/core/links.ts', 'node_modules/some/dev/index.js'], 6_000_000)),
  ).toEqual([]);
});

test.each([
  'dev/native/main.ts',
  'test/support/testStore.ts',
  'src/server/main.ts',
  'src/core/links.test.ts',
])('%s may not', (path) => {
  expect(faultsIn(bundleOf([path]))).toEqual([`${path} must not be shipped`]);
});

test('a bundle that is too large, or lists no entry point, is refused', () => {
  expect(faultsIn(bundleOf([], 6_010_000))).toEqual(['6.01 MB is over the limit of 6.00 MB']);
  expect(faultsIn({ bytes: 1, modules: [] })).toHaveLength(1);
});
