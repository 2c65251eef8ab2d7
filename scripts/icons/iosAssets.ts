import { palettes } from '#app/ui/tokens.ts';
import {
  ICON_GROUND,
  ICON_MARK,
  LAUNCH_MARK_SIZE,
  LAUNCH_MARKS,
  mark,
  onGround,
  SHORTCUT_GLYPHS,
  WHITE,
} from './artwork.ts';
import { toSvg } from './drawing.ts';

const ICON_SIZE = 1024;
/** Store icons show more of the mark than a launcher's mask does. */
const ICON_CROP = 14;
const SHORTCUT = { size: 35, crop: -3 };

const shownWhen = (value: 'dark' | 'tinted') => ({
  appearances: [{ appearance: 'luminosity', value }],
});

function contents(entries: object): string {
  return `${JSON.stringify({ ...entries, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}

function colorSet(name: 'canvas' | 'brand'): string {
  function entry(hex: string) {
    const [red, green, blue] = [1, 3, 5].map((at) => `0x${hex.slice(at, at + 2)}`);
    return {
      idiom: 'universal',
      color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
    };
  }
  return contents({
    colors: [entry(palettes.light[name]), { ...shownWhen('dark'), ...entry(palettes.dark[name]) }],
  });
}

export function storeIcon(size: number, drawing = onGround(ICON_GROUND, ICON_MARK)): string {
  return toSvg(drawing, size, ICON_CROP);
}

/** Text by path in the asset catalog. A PNG is given as the SVG to draw it from. */
export function iosAssets(): Record<string, string> {
  const image = (filename: string) => ({ filename, idiom: 'universal' });
  const icon = (filename: string) => ({
    ...image(filename),
    platform: 'ios',
    size: `${ICON_SIZE}x${ICON_SIZE}`,
  });

  const files: Record<string, string> = {
    'canvas.colorset/Contents.json': colorSet('canvas'),
    'brand.colorset/Contents.json': colorSet('brand'),

    'AppIcon.appiconset/light.png': storeIcon(ICON_SIZE),
    'AppIcon.appiconset/dark.png': storeIcon(
      ICON_SIZE,
      onGround(palettes.dark.canvas, LAUNCH_MARKS.dark),
    ),
    'AppIcon.appiconset/tinted.png': storeIcon(ICON_SIZE, onGround('#000000', mark(WHITE))),
    'AppIcon.appiconset/Contents.json': contents({
      images: [
        icon('light.png'),
        { ...shownWhen('dark'), ...icon('dark.png') },
        { ...shownWhen('tinted'), ...icon('tinted.png') },
      ],
    }),

    'launch_mark.imageset/light.svg': toSvg(LAUNCH_MARKS.light, LAUNCH_MARK_SIZE),
    'launch_mark.imageset/dark.svg': toSvg(LAUNCH_MARKS.dark, LAUNCH_MARK_SIZE),
    'launch_mark.imageset/Contents.json': contents({
      images: [image('light.svg'), { ...shownWhen('dark'), ...image('dark.svg') }],
    }),
  };

  for (const [name, glyph] of Object.entries(SHORTCUT_GLYPHS)) {
    files[`${name}.imageset/glyph.svg`] = toSvg(glyph, SHORTCUT.size, SHORTCUT.crop);
    files[`${name}.imageset/Contents.json`] = contents({
      images: [image('glyph.svg')],
      properties: { 'template-rendering-intent': 'template' },
    });
  }
  return files;
}
