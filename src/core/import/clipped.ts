const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

/** Text of at most `length`, which ends in an ellipsis if some was cut. */
export function clipped(text: string, length: number): string {
  if (text.length <= length) return text;
  return `${text.slice(0, length - 1).replace(HALF_AN_EMOJI, '')}…`;
}
