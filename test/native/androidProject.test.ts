import { basename, dirname } from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { APP_ID } from '#core/access/products.ts';
import { APP_SCHEME, LINK_PATHS } from '#core/links.ts';
import { MEMBER_PREFIX } from '#native/crashes/bugsnagCrashes.ts';
import { SHORTCUTS } from '#native/links/shortcutLinks.ts';
import { notificationFor } from '#native/reminderNotification.ts';
import { androidResources } from '../../scripts/icons/androidResources.ts';
import { captures, filesIn, read, SETTING_NAMES } from './projectFiles.ts';

const MAIN = 'android/app/src/main';
const CLASSES = `${MAIN}/java/${APP_ID.replaceAll('.', '/')}`;
const XML_FILES = filesIn(MAIN).filter((path) => path.endsWith('.xml'));
const KOTLIN_FILES = filesIn(MAIN).filter((path) => path.endsWith('.kt'));

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const { manifest } = parser.parse(read(`${MAIN}/AndroidManifest.xml`));
const { application } = manifest;
const [mainActivity, rationale] = application.activity;
const gradle = read('android/app/build.gradle');

/** As type/name. */
function resourcesIn(path: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  if (type !== 'values') return [`${type}/${basename(path, '.xml')}`];
  return Object.entries(parser.parse(read(path)).resources).flatMap(([valueType, entries]) =>
    [entries].flat().map(({ name }) => `${valueType}/${name}`),
  );
}

test('every XML file is well formed', () => {
  for (const path of XML_FILES) expect(XMLValidator.validate(read(path)), path).toBe(true);
});

test('every class is in the package, and each one in the manifest exists', () => {
  expect(gradle).toContain(`applicationId "${APP_ID}"`);
  for (const path of KOTLIN_FILES) {
    expect([dirname(path), read(path).split('\n')[0]]).toEqual([CLASSES, `package ${APP_ID}`]);
  }
  for (const { name } of [application, ...application.activity]) {
    expect(read(`${CLASSES}/${name.slice(1)}.kt`)).toContain(`class ${name.slice(1)} `);
  }
});

test('every resource that XML, Kotlin or JavaScript names exists', () => {
  const defined = filesIn(`${MAIN}/res`).flatMap(resourcesIn);
  const icons = [...SHORTCUTS.map(({ icon }) => icon), notificationFor({}).android.smallIcon];
  const named = [
    // Those that start with abc_ are AppCompat's.
    ...XML_FILES.flatMap((path) => captures(read(path), /@(\w+\/(?!abc_)\w+)/g)),
    ...KOTLIN_FILES.flatMap((path) => captures(read(path), /\bR\.(\w+\.\w+)/g)).map((name) =>
      name.replace('.', '/'),
    ),
    ...icons.map((icon) => `drawable/${icon}`),
  ];
  expect(named.filter((name) => !defined.includes(name))).toEqual([]);
});

test('the icons and colours are what `npm run icons` draws', () => {
  for (const [name, text] of Object.entries(androidResources())) {
    expect(read(`${MAIN}/res/${name}`), name).toBe(text);
  }
});

test('the app asks for what reminders, steps and billing need, and no more', () => {
  expect(manifest['uses-permission'].map(({ name }) => name.split('.').at(-1))).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    'RECEIVE_BOOT_COMPLETED',
    'READ_STEPS',
    'BILLING',
  ]);
});

test('Health Connect has its rationale, its delegate and its minimum SDK', () => {
  expect(rationale['intent-filter'].action.name).toBe(
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  );
  expect(application['activity-alias'].targetActivity).toBe(rationale.name);
  expect(read(`${CLASSES}/MainActivity.kt`)).toContain('setPermissionDelegate(this)');

  const [ours, needed] = [
    'android/build.gradle',
    'node_modules/react-native-health-connect/android/gradle.properties',
  ].map((path) => Number(captures(read(path), /minSdkVersion ?= ?(\d+)/g)[0]));
  expect(ours).toBeGreaterThanOrEqual(needed);
});

test('the scheme and the sign-in link open the app', () => {
  const [, ownScheme, appLink] = mainActivity['intent-filter'];
  expect(`${ownScheme.data.scheme}://`).toBe(APP_SCHEME);
  expect(appLink).toMatchObject({
    autoVerify: 'true',
    data: { scheme: 'https', host: '${serverHost}', path: `/${LINK_PATHS.signIn}` },
  });
});

test('JavaScript gets every setting, each from a field that Gradle defines', () => {
  const source = read(`${CLASSES}/DeviceModule.kt`);
  const used = KOTLIN_FILES.flatMap((path) => captures(read(path), /BuildConfig\.(\w+)/g));
  expect(captures(source, /putString\("(\w+)"/g)).toEqual(SETTING_NAMES);
  expect(new Set(used)).toEqual(new Set(captures(gradle, /buildConfigField "String", "(\w+)"/g)));
});

test('a release has no backups, no cleartext traffic and no debug key', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
  expect(gradle).not.toMatch(/usesCleartextTraffic|signingConfigs\.debug/);
});

test('Bugsnag leaves no automatic breadcrumbs, and waits for the pseudonym', () => {
  const source = read(`${CLASSES}/CrashReports.kt`);
  expect(source).toContain('enabledBreadcrumbTypes = emptySet()');
  expect(source).toContain(`MEMBER_PREFIX = "${MEMBER_PREFIX}"`);
});
