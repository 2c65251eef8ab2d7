import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { PLATFORMS, ROOT } from '../native/reactNative.ts';
import { buildBundle } from './buildBundle.ts';
import { faultsIn, largestParts, megabytes } from './inspectBundle.ts';

const OUTPUT = join(ROOT, 'dist/bundles');
const PARTS_SHOWN = 8;

await mkdir(OUTPUT, { recursive: true });

for (const platform of PLATFORMS) {
  const bundle = await buildBundle(platform, OUTPUT);
  console.log(
    `${platform}: ${megabytes(bundle.bytes)} of Hermes bytecode, ${bundle.modules.length} modules`,
  );
  for (const { name, sourceBytes } of largestParts(bundle).slice(0, PARTS_SHOWN)) {
    console.log(`  ${megabytes(sourceBytes)} of source in ${name}`);
  }

  for (const fault of faultsIn(bundle)) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
