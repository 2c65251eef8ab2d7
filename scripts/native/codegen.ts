import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { reactNative, ROOT } from './reactNative.ts';

const OUTPUT = 'dist/codegen';
const IOS_OUTPUT = `${OUTPUT}/build/generated/ios/ReactCodegen`;
/** Gradle uses the package named in package.json. The command run here always uses this one. */
const JAVA_OUTPUT = `${OUTPUT}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;

const read = (path: string) => readFileSync(join(ROOT, path), 'utf8').replace(/\s+/g, ' ');

function missingFrom(path: string, wanted: string[]): string[] {
  if (wanted.length === 0) return [`nothing was generated for ${path}`];
  return wanted.filter((text) => !read(path).includes(text)).map((text) => `${path} lacks ${text}`);
}

function kotlinFaults(module: string): string[] {
  const methods =
    read(`${JAVA_OUTPUT}/Native${module}Spec.java`).match(/(?<=public abstract \w+ )\w+\(/g) ?? [];
  return missingFrom(
    `android/app/src/main/java/com/glp1coach/app/${module}Module.kt`,
    methods.map((method) => `override fun ${method}`),
  );
}

function objectiveCFaults(module: string): string[] {
  const header = read(`${IOS_OUTPUT}/Glp1CoachSpec/Glp1CoachSpec.h`);
  const protocol = new RegExp(`@protocol Native${module}Spec .*?@end`).exec(header)?.[0];
  return [
    ...missingFrom(`ios/Glp1Coach/${module}Module.mm`, protocol?.match(/- \([^;]+/g) ?? []),
    ...missingFrom(`${IOS_OUTPUT}/RCTModuleProviders.mm`, [`@"${module}Module"`]),
  ];
}

/** Generates every native interface, and compares our own modules' methods with theirs. */
export function codegenFaults(): string[] {
  rmSync(join(ROOT, OUTPUT), { recursive: true, force: true });
  reactNative('codegen', { platform: 'all', outputPath: join(ROOT, OUTPUT) });

  return readdirSync(join(ROOT, 'src/native/specs'))
    .map((file) => file.replace(/^Native|\.ts$/g, ''))
    .flatMap((module) => [...kotlinFaults(module), ...objectiveCFaults(module)]);
}
