import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const BLAME_OR_HYPE = /\b(burn|fat\b|cheat|guilt|earn|fail|crush|excuses)|\w!/i;
const STRING_LITERAL = /(['"`])(?:\\.|(?!\1).)*\1/g;

const copyFiles = readdirSync('src/app', { recursive: true }).filter((path) =>
  /copy\.ts$/i.test(path),
);

test.each(copyFiles)('%s has no blame, hype or exclamation mark', (path) => {
  const sentences = readFileSync(`src/app/${path}`, 'utf8').match(STRING_LITERAL);
  expect(sentences.filter((sentence) => BLAME_OR_HYPE.test(sentence))).toEqual([]);
});
