const GROUPED = new Intl.NumberFormat('en-US');

/** "6,000" */
export function formatCount(count: number): string {
  return GROUPED.format(count);
}

/** The word that goes with a count: "round", "rounds" */
export function plural(count: number, one: string, many = `${one}s`): string {
  return count === 1 ? one : many;
}

/** "1 round", "3 rounds" */
export function counted(count: number, one: string, many?: string): string {
  return `${formatCount(count)} ${plural(count, one, many)}`;
}

/** "knees, back and neck". Hermes has no `Intl.ListFormat`. */
export function listed(items: readonly string[], conjunction = 'and'): string {
  const allButLast = items.slice(0, -1).join(', ');
  return [allButLast, ...items.slice(-1)].filter(Boolean).join(` ${conjunction} `);
}

/** "Seated · Gentle", without the facts that are missing. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
