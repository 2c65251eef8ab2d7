import type { Kind } from '#core/records/kinds.ts';
import type { Instant } from '#core/time/day.ts';

export const EXPORT_FORMAT = 'glp1-workout-coach';

/** Goes up only for a change that older releases would misread. A new kind or field is none. */
export const EXPORT_VERSION = 1;

/** Takes each record as JSON already, so that the caller can write a long history in slices. */
export function exportText(
  recordsJson: ReadonlyMap<Kind, readonly string[]>,
  exportedAt: Instant,
): string {
  const lists = Array.from(recordsJson, ([kind, records]) =>
    records.length === 0 ? `"${kind}": []` : `"${kind}": [\n${records.join(',\n')}\n]`,
  );
  return `{
"format": "${EXPORT_FORMAT}",
"version": ${EXPORT_VERSION},
"exportedAt": "${exportedAt}",
"records": {
${lists.join(',\n')}
}
}
`;
}
