const GROUPED = new Intl.NumberFormat('en-US');

/** "6,000" */
export function formatCount(count: number): string {
  return GROUPED.format(count);
}

/** "1 round", "3 rounds" */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** "knees, back and neck". Hermes has no `Intl.ListFormat`. */
export function listed(items: readonly string[], conjunction = 'and'): string {
  const allButLast = items.slice(0, -1).join(', ');
  return [allButLast, ...items.slice(-1)].filter(Boolean).join(` ${conjunction} `);
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
