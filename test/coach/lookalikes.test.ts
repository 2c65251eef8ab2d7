import { expect, test } from 'vitest';
import { wordsIn, type Vocabulary } from '#core/language/phrases.ts';
import { createSpeller } from '#core/language/spelling.ts';
import { LIMITS_VOCABULARY } from '#core/limits/vocabulary/index.ts';
import { KEY_VOCABULARY } from '#core/safety/vocabulary/index.ts';
import { REAL_WORDS } from '#server/coach/understanding/english.ts';

const LINE = /\S.{0,92}(?= |$)/g;

function wordsMistakenFor(vocabulary: Vocabulary<string>): string[] {
  const words = new Set(wordsIn(vocabulary));
  const spell = createSpeller({ isRealWord: (word) => words.has(word), targets: words });
  return [...REAL_WORDS].filter((word) => spell(word) !== word);
}

// After a change to the vocabulary: npx vitest run test/coach/lookalikes.test.ts --update
test("the phone's dictionary holds every real word that it could mistake for a typo", async () => {
  const words = new Set([KEY_VOCABULARY, LIMITS_VOCABULARY].flatMap(wordsMistakenFor));
  const lines = [...words].sort().join(' ').match(LINE);

  await expect(`${JSON.stringify(lines, null, 2)}\n`).toMatchFileSnapshot(
    '../../src/core/language/lookalikes.json',
  );
});
