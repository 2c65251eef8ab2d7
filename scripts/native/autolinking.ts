import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Platform, PLATFORMS, reactNative, ROOT } from './reactNative.ts';

interface Config {
  project: Record<Platform, object | null>;
  dependencies: Partial<Record<string, { platforms: Record<Platform, object | null> }>>;
}

interface LockFile {
  packages: Record<string, { dev?: boolean }>;
}

const HAS_NATIVE_CODE: Record<Platform, (folder: string) => boolean> = {
  ios: (folder) => readdirSync(folder).some((name) => name.endsWith('.podspec')),
  android: (folder) => existsSync(join(folder, 'android/build.gradle')),
};

/** Ours and theirs. Only those named in package.json are linked, which is easy to overlook. */
function shippedPackages(): { name: string; folder: string }[] {
  const { packages } = JSON.parse(
    readFileSync(join(ROOT, 'package-lock.json'), 'utf8'),
  ) as LockFile;
  return Object.entries(packages)
    .filter(([path, { dev }]) => path !== '' && !dev)
    .map(([path]) => ({ name: path.replace(/.*node_modules\//, ''), folder: join(ROOT, path) }))
    .filter(({ name, folder }) => name !== 'react-native' && existsSync(folder));
}

/** Runs the command that CocoaPods and Gradle run, and looks for native code that it leaves out. */
export function autolinkingFaults(): string[] {
  const { project, dependencies } = JSON.parse(reactNative('config')) as Config;
  const packages = shippedPackages();

  return PLATFORMS.flatMap((platform) => {
    if (!project[platform]) return `the ${platform} project was not found`;
    return packages
      .filter(
        ({ name, folder }) =>
          HAS_NATIVE_CODE[platform](folder) && !dependencies[name]?.platforms[platform],
      )
      .map(({ name }) => `${name} is not linked on ${platform}`);
  });
}
