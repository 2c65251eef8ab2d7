import { palettes } from '#app/ui/tokens.ts';
import { circle, type Drawing } from './drawing.ts';

const { light, dark } = palettes;

/** The grid of an Android adaptive icon. A launcher may hide all but a circle 66 wide. */
export const ICON_GRID = 108;
export const LAUNCH_MARK_SIZE = 160;
export const WHITE = '#FFFFFF';

const SUN = { x: 54, y: 39.5, radius: 7.2 };
const RAYS = { degrees: [-68, -34, 0, 34, 68], from: 11, to: 13.8, width: 2.6 };

/** Clockwise from the neck: an arm, a side, both legs, the other side and the other arm. */
const BODY = [
  'M54 50C61 50 67.4 46.6 71.8 40.4A3.3 3.3 0 0 1 77.4 43.9',
  'C74.4 49.2 70.6 53 66.6 55.6C63.4 57.7 62.6 60.8 63.5 64.4C64.6 69 66.6 73.8 69 78.6',
  'A3.7 3.7 0 0 1 62.6 82.3C60.6 79.2 58.8 76.2 57.2 73.8C55.6 71.4 52.4 71.4 50.8 73.8',
  'C49.2 76.2 47.4 79.2 45.4 82.3A3.7 3.7 0 0 1 39 78.6',
  'C41.4 73.8 43.4 69 44.5 64.4C45.4 60.8 44.6 57.7 41.4 55.6C37.4 53 33.6 49.2 30.6 43.9',
  'A3.3 3.3 0 0 1 36.2 40.4C40.6 46.6 47 50 54 50Z',
].join('');

function ray(degrees: number): string {
  const angle = (degrees * Math.PI) / 180;
  const at = (distance: number) =>
    `${(SUN.x + distance * Math.sin(angle)).toFixed(2)} ${(SUN.y - distance * Math.cos(angle)).toFixed(2)}`;
  return `M${at(RAYS.from)}L${at(RAYS.to)}`;
}

/** A figure in a morning stretch, with the streak's sun for a head. */
export function mark(body: string, sun = body): Drawing {
  return {
    grid: ICON_GRID,
    shapes: [
      { path: circle(SUN.x, SUN.y, SUN.radius), color: sun },
      { path: RAYS.degrees.map(ray).join(''), color: sun, width: RAYS.width },
      { path: BODY, color: body },
    ],
  };
}

export function onGround(color: string, { grid, shapes }: Drawing): Drawing {
  return { grid, shapes: [{ path: `M0 0H${grid}V${grid}H0Z`, color }, ...shapes] };
}

export const ICON_GROUND = light.brand;
export const ICON_MARK = mark(light.canvas, dark.streak);

export const LAUNCH_MARKS = {
  light: mark(light.brand, dark.streak),
  dark: mark(dark.brand, dark.streak),
};

function glyph(...paths: string[]): Drawing {
  return { grid: 24, shapes: paths.map((path) => ({ path, color: light.brand, width: 1.8 })) };
}

/** A ticked calendar, a play button and a scale. */
export const SHORTCUT_GLYPHS = {
  shortcut_injection: glyph(
    'M7 5H17Q20 5 20 8V18Q20 21 17 21H7Q4 21 4 18V8Q4 5 7 5Z',
    'M8.5 3V7M15.5 3V7M8.5 13.5L11 16L15.5 11.5',
  ),
  shortcut_workout: glyph(circle(12, 12, 9), 'M10 8.5L15.5 12L10 15.5Z'),
  shortcut_weight: glyph(
    'M8 3.5H16Q20.5 3.5 20.5 8V16Q20.5 20.5 16 20.5H8Q3.5 20.5 3.5 16V8Q3.5 3.5 8 3.5Z',
    'M7.5 9.5Q12 5 16.5 9.5M11.8 13L13 10.2',
  ),
};
