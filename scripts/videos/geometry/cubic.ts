/** A Hermite curve over 0..1: its two end values and its slope at each. */
export interface Cubic {
  from: number;
  to: number;
  leaving: number;
  arriving: number;
}

export function cubicAt({ from, to, leaving, arriving }: Cubic, t: number): number {
  return (
    from + (to - from) * t * t * (3 - 2 * t) + t * (1 - t) * (leaving * (1 - t) - arriving * t)
  );
}
