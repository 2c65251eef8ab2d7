import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,scripts,test}/**/*.test.ts'],
    // Nothing mocks a module or keeps global state, so files can share a worker's imports.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
