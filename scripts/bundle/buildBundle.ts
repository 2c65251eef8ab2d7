import { execFileSync } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import { type Platform, reactNative, ROOT } from '../native/reactNative.ts';
import type { Bundle } from './inspectBundle.ts';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

/** Runs Metro and then Hermes's compiler, with the flags that Xcode and Gradle give a release. */
export async function buildBundle(platform: Platform, folder: string): Promise<Bundle> {
  const script = join(folder, `${platform}.js`);
  const sourceMap = `${script}.map`;
  const bytecode = join(folder, `${platform}.hbc`);

  reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': sourceMap,
    'max-workers': '2',
  });
  execFileSync(hermesc(), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    script,
  ]);

  const { sources, sourcesContent } = JSON.parse(await readFile(sourceMap, 'utf8')) as SourceMap;
  return {
    bytes: (await stat(bytecode)).size,
    modules: sources.map((source, index) => ({
      path: relative(ROOT, resolve(ROOT, source)).replaceAll('\\', '/'),
      sourceBytes: sourcesContent[index]?.length ?? 0,
    })),
  };
}

function hermesc(): string {
  const program = HERMESC_BY_HOST[process.platform];
  if (!program) throw new Error(`Hermes has no compiler for ${process.platform}`);
  return join(ROOT, 'node_modules/hermes-compiler/hermesc', program);
}
