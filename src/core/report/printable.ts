/** Stands for a run of characters that the page's font lacks. */
const UNPRINTABLE = '[?]';

/** Each would change the meaning of a dose if it were lost. */
const LOOKALIKES: Partial<Record<string, string>> = {
  '\u03bc': 'µ',
  '\u2044': '/',
  '\u2212': '-',
  '\u2010': '-',
};
const ACCENTS_AND_JOINERS = /[\u0300-\u036f]|[\u200b-\u200f]|[\ufe00-\ufe0f]/g;
const MISSING = '\uffff';

/** One line of text that holds only the characters of a font, given as code points. */
export function printable(text: string, characters: ReadonlySet<number>): string {
  const isInFont = (character: string) => characters.has(character.codePointAt(0) ?? 0);

  function plainer(character: string): string {
    if (isInFont(character)) return character;
    const bare = character.normalize('NFKD').replace(ACCENTS_AND_JOINERS, '');
    const parts = Array.from(bare, (part) => LOOKALIKES[part] ?? part);
    if (!parts.every(isInFont)) return MISSING;
    // The space keeps 1⅓ from being read as 11/3.
    return (parts.includes('/') ? ' ' : '') + parts.join('');
  }

  return Array.from(text.normalize('NFC').replace(/\s+/g, ' '), plainer)
    .join('')
    .replace(/\uffff( ?\uffff)*/g, UNPRINTABLE);
}
