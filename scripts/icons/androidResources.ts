import { type Palette, palettes } from '#app/ui/tokens.ts';
import {
  ICON_GRID,
  ICON_GROUND,
  ICON_MARK,
  LAUNCH_MARK_SIZE,
  LAUNCH_MARKS,
  mark,
  SHORTCUT_GLYPHS,
  WHITE,
} from './artwork.ts';
import { toVectorDrawable } from './drawing.ts';

const STATUS_ICON = { sizeDp: 24, margin: -22 };
const LAUNCHER_MARGIN = 6;
const SHORTCUT_MARGIN = 18;

function adaptiveIcon(layers: Record<string, string>): string {
  const lines = Object.entries(layers).map(
    ([layer, drawable]) => `<${layer} android:drawable="${drawable}" />`,
  );
  return `<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  ${lines.join('\n  ')}
</adaptive-icon>
`;
}

function colors({ canvas, brand }: Palette, more: Record<string, string> = {}): string {
  const lines = Object.entries({ canvas, brand, ...more }).map(
    ([name, color]) => `<color name="${name}">${color}</color>`,
  );
  return `<resources>
  ${lines.join('\n  ')}
</resources>
`;
}

/** Text by path under res/. Every Android that the app runs on draws vectors, so there are no bitmaps. */
export function androidResources(): Record<string, string> {
  const files: Record<string, string> = {
    'values/colors.xml': colors(palettes.light, {
      icon_ground: ICON_GROUND,
      shortcut_ground: palettes.light.brandTint,
    }),
    'values-night/colors.xml': colors(palettes.dark),
    'mipmap-anydpi/ic_launcher.xml': adaptiveIcon({
      background: '@color/icon_ground',
      foreground: '@drawable/ic_launcher_foreground',
      monochrome: '@drawable/ic_launcher_monochrome',
    }),
    'drawable/ic_launcher_foreground.xml': toVectorDrawable(ICON_MARK, ICON_GRID, LAUNCHER_MARGIN),
    'drawable/ic_launcher_monochrome.xml': toVectorDrawable(
      mark(WHITE),
      ICON_GRID,
      LAUNCHER_MARGIN,
    ),
    'drawable/ic_notification.xml': toVectorDrawable(
      mark(WHITE),
      STATUS_ICON.sizeDp,
      STATUS_ICON.margin,
    ),
    'drawable/launch_mark.xml': toVectorDrawable(LAUNCH_MARKS.light, LAUNCH_MARK_SIZE),
    'drawable-night/launch_mark.xml': toVectorDrawable(LAUNCH_MARKS.dark, LAUNCH_MARK_SIZE),
  };

  for (const [name, glyph] of Object.entries(SHORTCUT_GLYPHS)) {
    files[`drawable/${name}_glyph.xml`] = toVectorDrawable(glyph, ICON_GRID, SHORTCUT_MARGIN);
    files[`drawable/${name}.xml`] = adaptiveIcon({
      background: '@color/shortcut_ground',
      foreground: `@drawable/${name}_glyph`,
    });
  }
  return files;
}
