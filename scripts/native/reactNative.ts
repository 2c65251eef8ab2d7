import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

const CLI = join(ROOT, 'node_modules/react-native/cli.js');

/** Runs one of React Native's own commands and gives what it printed. */
export function reactNative(command: string, options: Record<string, string> = {}): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const { status, stdout, stderr } = spawnSync(process.execPath, [CLI, command, ...flags], {
    cwd: ROOT,
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(`react-native ${command} failed:\n${stdout}${stderr}`);
  return stdout;
}
