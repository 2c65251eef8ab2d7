import { spawnSync } from 'node:child_process';
import { basename, join } from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import { expect, test } from 'vitest';
import xcode from 'xcode';
import { typeScale } from '#app/ui/tokens.ts';
import { APP_ID } from '#core/access/products.ts';
import { APP_SCHEME } from '#core/links.ts';
import { MEMBER_PREFIX } from '#native/crashes/bugsnagCrashes.ts';
import { SHORTCUTS } from '#native/links/shortcutLinks.ts';
import { iosAssets } from '../../scripts/icons/iosAssets.ts';
import { ROOT } from '../../scripts/native/reactNative.ts';
import { filesIn, read, SETTING_NAMES } from './projectFiles.ts';

const APP = 'ios/Glp1Coach';
const info = parsePlist(read(`${APP}/Info.plist`));
const { objects } = xcode.project(join(ROOT, `${APP}.xcodeproj/project.pbxproj`)).parseSync()
  .hash.project;

/** The parser keeps each object's comment beside it, as text. */
const all = (kind: string) =>
  Object.values(objects[kind]).filter((entry) => typeof entry === 'object');
const pathOf = (reference: string) =>
  join('ios', objects.PBXFileReference[reference].path.replaceAll('"', ''));
const builtBy = (phase: string) =>
  all(phase)[0]
    .files.map(({ value }) => pathOf(objects.PBXBuildFile[value].fileRef))
    .sort();

const FONTS = filesIn('assets/fonts').filter((path) => path.endsWith('.ttf'));

test('the target compiles every source file of ours, and no other', () => {
  expect(builtBy('PBXSourcesBuildPhase')).toEqual(
    filesIn(APP).filter((path) => /\.(swift|mm?)$/.test(path)),
  );
});

test('the target carries the fonts, the pictures and the privacy manifest', () => {
  const others = ['Images.xcassets', 'LaunchScreen.storyboard', 'PrivacyInfo.xcprivacy'];
  expect(builtBy('PBXResourcesBuildPhase')).toEqual([
    ...FONTS,
    ...others.map((name) => `${APP}/${name}`),
  ]);
  expect(info.UIAppFonts).toEqual(FONTS.map((path) => basename(path)));
  for (const { font } of Object.values(typeScale)) expect(info.UIAppFonts).toContain(`${font}.ttf`);
  expect(XMLValidator.validate(read(`${APP}/LaunchScreen.storyboard`))).toBe(true);
});

test('the asset catalog is what `npm run icons` draws, shortcuts included', () => {
  const assets = iosAssets();
  for (const [name, text] of Object.entries(assets)) {
    const saved = read(`${APP}/Images.xcassets/${name}`);
    if (!name.endsWith('.png')) expect(saved, name).toBe(text);
  }
  for (const { icon } of SHORTCUTS) {
    expect(Object.keys(assets)).toContain(`${icon}.imageset/Contents.json`);
  }
});

test('the names, the id and the links agree with the JavaScript', () => {
  const { name, displayName } = JSON.parse(read('app.json'));
  const ids = all('XCBuildConfiguration').flatMap(
    ({ buildSettings }) => buildSettings.PRODUCT_BUNDLE_IDENTIFIER ?? [],
  );

  expect(ids).toEqual([`"${APP_ID}"`, `"${APP_ID}"`]);
  expect(info.CFBundleDisplayName).toBe(displayName);
  expect(read(`${APP}/SceneDelegate.swift`)).toContain(`withModuleName: "${name}"`);
  expect(`${info.CFBundleURLTypes[0].CFBundleURLSchemes[0]}://`).toBe(APP_SCHEME);
  expect(Object.keys(info.PhoneSettings).sort()).toEqual([...SETTING_NAMES, 'metroEntry'].sort());
});

test('the app has the entitlements that it uses, and explains each permission', () => {
  expect(parsePlist(read(`${APP}/Glp1Coach.entitlements`))).toEqual({
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': ['applinks:$(SERVER_HOST)'],
    'com.apple.developer.healthkit': true,
  });
  expect(info.NSHealthShareUsageDescription).toMatch(/step/);
  for (const [key, text] of Object.entries(info)) {
    if (key.endsWith('UsageDescription')) expect(text, key).toMatch(/\w+ .*\.$/);
  }
});

test('the privacy manifest declares health data, and no tracking', () => {
  const manifest = parsePlist(read(`${APP}/PrivacyInfo.xcprivacy`));
  const types = manifest.NSPrivacyCollectedDataTypes;
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(types.map((type) => type.NSPrivacyCollectedDataType)).toContain(
    'NSPrivacyCollectedDataTypeHealth',
  );
  expect(types.filter((type) => type.NSPrivacyCollectedDataTypeTracking)).toEqual([]);
});

test('a release allows no cleartext traffic', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(info.PhoneSettings.serverUrl).toBe('https://$(SERVER_HOST)');
});

test('Bugsnag leaves no automatic breadcrumbs, and waits for the pseudonym', () => {
  const source = read(`${APP}/CrashReports.swift`);
  expect(source).toContain('enabledBreadcrumbTypes = []');
  expect(source).toContain(`memberPrefix = "${MEMBER_PREFIX}"`);
});

test.each([
  ['Debug', '', 0, /^$/],
  ['Release', 'coach.example.com', 0, /^$/],
  ['Release', '', 1, /^error: A release needs SERVER_HOST/],
  // What Xcode makes of a whole URL, since two slashes start a comment.
  ['Release', 'https:', 1, /^error: SERVER_HOST must be a bare host name/],
])(
  'a %s build with the server "%s" exits with %i',
  (CONFIGURATION, SERVER_HOST, exitCode, message) => {
    const phase = all('PBXShellScriptBuildPhase').find(({ name }) =>
      name.includes('release settings'),
    );
    const { status, stderr } = spawnSync('/bin/sh', ['-c', JSON.parse(phase.shellScript)], {
      env: { SRCROOT: join(ROOT, 'ios'), CONFIGURATION, SERVER_HOST },
      encoding: 'utf8',
    });
    expect(stderr).toMatch(message);
    expect(status).toBe(exitCode);
  },
);
