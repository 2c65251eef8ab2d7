/** Markup that is safe to send. Only `html` makes it. */
export interface Html {
  readonly markup: string;
}

function markupOf(part: string | number | Html | null | undefined): string {
  if (typeof part === 'object' || part === undefined) return part?.markup ?? '';
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Every value is escaped, unless it is itself `Html`. */
export function html(
  literals: TemplateStringsArray,
  ...parts: (string | number | Html | null)[]
): Html {
  return { markup: literals.map((literal, index) => literal + markupOf(parts[index])).join('') };
}
