import { autolinkingFaults } from './autolinking.ts';
import { codegenFaults } from './codegen.ts';

const CHECKS = { Autolinking: autolinkingFaults, Codegen: codegenFaults };

for (const [name, findFaults] of Object.entries(CHECKS)) {
  const faults = findFaults();
  if (faults.length === 0) console.log(`${name}: passed`);
  for (const fault of faults) {
    console.error(`${name}: ${fault}`);
    process.exitCode = 1;
  }
}
