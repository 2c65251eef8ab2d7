// Each function gives one SVG path, so that a chart costs the same to draw with 3 marks or 300.

export interface Point {
  x: number;
  y: number;
}

function at(x: number, y: number): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function linePath(points: readonly Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${at(x, y)}`).join('');
}

/** More dots than a month's would run together, so a longer line has none. */
export const MAX_DOTS = 31;

export function dotsPath(points: readonly Point[], radius: number): string {
  const halfCircle = (across: number) => `a${radius} ${radius} 0 1 0 ${across} 0`;
  const circle = `${halfCircle(2 * radius)}${halfCircle(-2 * radius)}z`;
  return points.map(({ x, y }) => `M${at(x - radius, y)}${circle}`).join('');
}

const MAX_BAR_CORNER = 8;

/** Bars with rounded tops, from `baseline` up to each point. */
export function barsPath(tops: readonly Point[], width: number, baseline: number): string {
  const bar = ({ x, y }: Point) => {
    const left = x - width / 2;
    const right = x + width / 2;
    const corner = Math.min(MAX_BAR_CORNER, width / 2, baseline - y);
    const leftSide = `M${at(left, baseline)}L${at(left, y + corner)}Q${at(left, y)} ${at(left + corner, y)}`;
    const rightSide = `L${at(right - corner, y)}Q${at(right, y)} ${at(right, y + corner)}L${at(right, baseline)}`;
    return `${leftSide}${rightSide}z`;
  };
  return tops.map(bar).join('');
}

/** A check mark centred on each point. */
export function checksPath(centres: readonly Point[], width: number): string {
  const third = width / 3;
  const strokes = `l${at(third, third)}l${at(2 * third, -2 * third)}`;
  return centres.map(({ x, y }) => `M${at(x - width / 2, y)}${strokes}`).join('');
}

/** The point nearest to `x` across the page, and the last of several that are as near. */
export function nearestPoint<P extends Point>(points: readonly P[], x: number): P | undefined {
  let nearest: P | undefined;
  for (const point of points) {
    if (!nearest || Math.abs(point.x - x) <= Math.abs(nearest.x - x)) nearest = point;
  }
  return nearest;
}
