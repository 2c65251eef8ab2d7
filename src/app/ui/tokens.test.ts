import { describe, expect, test } from 'vitest';
import { EMBLEM, palettes, TONES } from './tokens.ts';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [one, other].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test("a hero's words and sun stand out from its ground", () => {
  expect(contrast(palettes.dark.ink, EMBLEM.ground)).toBeGreaterThanOrEqual(4.5);
  expect(contrast(EMBLEM.sun, EMBLEM.ground)).toBeGreaterThanOrEqual(3);
});

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  const weakest = (color, grounds) =>
    Math.min(...grounds.map((ground) => contrast(palette[color], palette[ground])));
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
