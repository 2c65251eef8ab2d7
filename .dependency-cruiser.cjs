const packages = (...names) => `^node_modules/(${names.join('|')})/`;

const DEVICE_PACKAGES = packages(
  '@op-engineering',
  '@notifee',
  '@kingstinct',
  '@bugsnag',
  '@invertase',
  '@sayem314',
  '@mhpdev',
  '@react-native-(community|documents|google-signin)',
  'react-native-(health-connect|iap|keychain|share|haptic-feedback|get-random-values)',
);
const SERVER_PACKAGES = packages(
  'fastify',
  '@fastify',
  '@apple',
  'kysely',
  'pg',
  'jose',
  'nodemailer',
  'rate-limiter-flexible',
);
const TESTS = '\\.test\\.tsx?$';
const COMPOSING_FEATURES = '^src/app/features/(today|progress|settings)/';

/** Tests beside the source may use stand-ins, so every rule spares them. */
const forbid = (name, { path, pathNot = [] }, to) => ({
  name,
  severity: 'error',
  from: { path, pathNot: [TESTS, ...pathNot] },
  to,
});

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-orphans',
      severity: 'error',
      from: { path: '^src/', orphan: true, pathNot: '\\.d\\.ts$' },
      to: {},
    },
    forbid('imports-resolve', { path: '^src/' }, { couldNotResolve: true }),
    forbid(
      'shipped-code-stands-alone',
      { path: '^(src/|index\\.js)' },
      { path: '^(dev|test|bench|scripts)/' },
    ),
    forbid(
      'core-is-pure',
      { path: '^src/core/' },
      {
        pathNot: [
          '^src/core/',
          '^assets/videos/manifest\\.json$',
          packages(
            '@types',
            'luxon',
            'zod',
            'papaparse',
            'fastest-levenshtein',
            'd3-scale',
            '@noble',
          ),
        ],
      },
    ),
    forbid('app-knows-only-ports', { path: '^src/app/' }, { path: '^src/(native|server)/' }),
    forbid('server-stays-off-the-phone', { path: '^src/server/' }, { path: '^src/(app|native)/' }),
    forbid(
      'adapters-know-only-ports',
      { path: '^src/native/', pathNot: ['^src/native/main\\.ts$'] },
      { path: '^src/(app|server)/', pathNot: '^src/app/ports/' },
    ),
    forbid('device-packages', { path: '^src/(core|app|server)/' }, { path: DEVICE_PACKAGES }),
    forbid('server-packages', { path: '^src/(core|app|native)/' }, { path: SERVER_PACKAGES }),
    forbid('no-node-on-the-phone', { path: '^src/(app|native)/' }, { dependencyTypes: ['core'] }),
    forbid('ports-are-lowest', { path: '^src/app/ports/' }, { path: '^src/app/(?!ports/)' }),
    forbid(
      'data-has-no-react',
      { path: '^src/app/data/' },
      { path: ['^src/app/(?!data/|ports/)', packages('react', 'react-native', 'jotai')] },
    ),
    forbid(
      'state-has-no-screens',
      { path: '^src/app/state/' },
      { path: '^src/app/(?!state/|data/|ports/)' },
    ),
    forbid('kit-has-no-state', { path: '^src/app/ui/' }, { path: '^src/app/(?!ui/|ports/)' }),
    forbid(
      'features-know-only-routes',
      { path: '^src/app/features/' },
      { path: '^src/app/navigation/(?!routes\\.ts$)' },
    ),
    forbid(
      'features-stay-apart',
      { path: '^src/app/features/([^/]+)/', pathNot: [COMPOSING_FEATURES] },
      { path: '^src/app/features/', pathNot: '^src/app/features/$1/' },
    ),
    forbid(
      'features-compose-through-index',
      { path: COMPOSING_FEATURES },
      { path: '^src/app/features/', pathNot: ['^src/app/features/$1/', '/index\\.ts$'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
