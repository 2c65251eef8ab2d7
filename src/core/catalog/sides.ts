import type { Exercise } from './exercise.ts';

export type Side = 'left' | 'right';

export function videoUrlFor({ videoUrl, rightVideoUrl }: Exercise, side: Side | null): string {
  return side === 'right' ? (rightVideoUrl ?? videoUrl) : videoUrl;
}

/** Steps are written for the left side. */
export function stepsFor({ steps }: Exercise, side: Side | null): readonly string[] {
  if (side !== 'right') return steps;
  return steps.map((step) =>
    step.replace(/\b(left|right)\b/g, (word) => (word === 'left' ? 'right' : 'left')),
  );
}
