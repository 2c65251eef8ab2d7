const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@noble',
  '@react-navigation',
  'd3-',
  'internmap',
  'jotai',
  'lucide',
  'standard-navigation',
  'uuid',
];

/** Jest runs one test, on React Native's own JavaScript for each platform. The rest is Vitest's. */
const projectFor = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.smoke.tsx'],
  testEnvironment: '<rootDir>/test/native/smoke/environment.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
});

module.exports = { projects: [projectFor('ios'), projectFor('android')], testTimeout: 300_000 };
