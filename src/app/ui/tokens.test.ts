import { describe, expect, test } from 'vitest';
import { palettes, TONES } from './tokens.ts';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  function weakest(color, grounds) {
    const ratios = grounds.map((ground) => {
      const [darker, lighter] = [color, ground]
        .map((name) => luminance(palette[name]))
        .sort((a, b) => a - b);
      return (lighter + 0.05) / (darker + 0.05);
    });
    return Math.min(...ratios);
  }
  const tints = TONES.map((tone) => `${tone}Tint`);

  test.each([
    ['ink', ['canvas', 'card', 'sunken', ...tints]],
    ['inkSoft', ['canvas', 'card', 'sunken', ...tints]],
    ['onBrand', TONES],
    ...TONES.map((tone) => [tone, ['canvas', 'card', `${tone}Tint`]]),
  ])('gives %s text a contrast of 4.5', (color, grounds) => {
    expect(weakest(color, grounds)).toBeGreaterThanOrEqual(4.5);
  });

  test('gives outlines a contrast of 3', () => {
    expect(weakest('outline', ['canvas', 'card'])).toBeGreaterThanOrEqual(3);
  });
});
