const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

function keysBeside(letter: string): string[] {
  const row = KEY_ROWS.find((keys) => keys.includes(letter)) ?? '';
  const at = row.indexOf(letter);
  return [row.charAt(at - 1), row.charAt(at + 1)].filter(Boolean);
}

/** The word with each pair of neighbouring letters swapped in turn. */
export function swapsOf(word: string): string[] {
  return Array.from(
    word.slice(1),
    (next, at) => word.slice(0, at) + next + word.charAt(at) + word.slice(at + 2),
  );
}

/** The word with each letter replaced in turn by the keys beside it. */
export function misHitsOf(word: string): string[] {
  return Array.from(word).flatMap((letter, at) =>
    keysBeside(letter).map((key) => word.slice(0, at) + key + word.slice(at + 1)),
  );
}
