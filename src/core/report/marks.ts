import { linePath, type Point } from '#core/charts/paths.ts';
import { sumOf } from '#core/lists.ts';

/** A4, in points. Positions are measured from the top left, and text stands on its `y`. */
export const PAGE = { width: 595, height: 842 };
export const LEFT = 44;
export const RIGHT = PAGE.width - LEFT;

export type Ink = 'ink' | 'soft' | 'brand' | 'rule';

interface TextStyle {
  size: number;
  ink: Ink;
  isBold?: boolean;
}

export interface TextMark extends Point, TextStyle {
  text: string;
  align?: 'left' | 'center' | 'right';
  /** Wider text is cut, and ends in an ellipsis. */
  maxWidth?: number;
}

export interface PathMark {
  path: string;
  ink: Ink;
  /** Without it, the path is filled. */
  strokeWidth?: number;
}

export type Mark = TextMark | PathMark;

export const STYLES = {
  title: { size: 22, ink: 'ink', isBold: true },
  heading: { size: 13, ink: 'brand', isBold: true },
  figure: { size: 14, ink: 'ink', isBold: true },
  body: { size: 10, ink: 'ink' },
  caption: { size: 9, ink: 'soft' },
} as const satisfies Record<string, TextStyle>;

const ROW_HEIGHT = 14;
const CELL_GAP = 8;
const FIGURES_ACROSS = 4;
/** From a section's heading down to its first line. */
const HEADING_HEIGHT = 22;

export function rule(y: number, from = LEFT): PathMark {
  const ends = [from, RIGHT].map((x) => ({ x, y }));
  return { path: linePath(ends), ink: 'rule', strokeWidth: 0.6 };
}

export function heading(y: number, title: string, remark = ''): Mark[] {
  return [
    { ...STYLES.heading, text: title, x: LEFT, y },
    { ...STYLES.caption, text: remark, x: RIGHT, y, align: 'right' },
    rule(y + 6),
  ];
}

export function nothingLogged(top: number, title: string): Mark[] {
  const text = 'Nothing was logged in this period.';
  return [...heading(top, title), { ...STYLES.body, text, x: LEFT, y: top + HEADING_HEIGHT }];
}

/** Large numbers side by side under a heading, each with a caption. */
export function figures(top: number, facts: readonly [figure: string, caption: string][]): Mark[] {
  const width = (RIGHT - LEFT) / FIGURES_ACROSS;
  const y = top + HEADING_HEIGHT + 5;
  return facts.flatMap(([figure, caption], index) => {
    const cell = { x: LEFT + index * width, maxWidth: width - 2 };
    return [
      { ...STYLES.figure, ...cell, text: figure, y },
      { ...STYLES.caption, ...cell, text: caption, y: y + 13 },
    ];
  });
}

/** A table under a heading. Each column has a name, and a width as a share of the page's. */
export function table(
  top: number,
  columns: Record<string, number>,
  rows: readonly string[][],
): Mark[] {
  const widths = Object.values(columns).map((share) => share * (RIGHT - LEFT));
  return [Object.keys(columns), ...rows].flatMap((cells, line) =>
    widths.map((width, index) => ({
      ...(line === 0 ? STYLES.caption : STYLES.body),
      text: cells[index] ?? '',
      x: LEFT + sumOf(widths.slice(0, index), (before) => before),
      y: top + HEADING_HEIGHT + line * ROW_HEIGHT,
      maxWidth: width - CELL_GAP,
    })),
  );
}
