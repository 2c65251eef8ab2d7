const light = {
  canvas: '#FAF6F0',
  card: '#FFFFFF',
  sunken: '#F0EAE0',
  ink: '#1F2A28',
  inkSoft: '#44514E',
  outline: '#75817D',
  onBrand: '#FFFFFF',
  brand: '#0B5F55',
  brandTint: '#DDEFE9',
  steps: '#A8481A',
  stepsTint: '#FBE6D8',
  water: '#1B6299',
  waterTint: '#DFEDF8',
  injection: '#66499E',
  injectionTint: '#ECE6F7',
  streak: '#7D5A00',
  streakTint: '#FAEFCB',
  danger: '#AC2336',
  dangerTint: '#FCE6E7',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  canvas: '#121917',
  card: '#1D2624',
  sunken: '#283331',
  ink: '#F2EFE8',
  inkSoft: '#BCC7C2',
  outline: '#7F8D88',
  onBrand: '#06241F',
  brand: '#7AD6C2',
  brandTint: '#173B35',
  steps: '#F5A572',
  stepsTint: '#40291B',
  water: '#86C3F0',
  waterTint: '#19324A',
  injection: '#C3AEF2',
  injectionTint: '#312A4A',
  streak: '#EBC65F',
  streakTint: '#393012',
  danger: '#FF9CA4',
  dangerTint: '#472126',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** The colours that have a tint of their own. */
export const TONES = ['brand', 'steps', 'water', 'injection', 'streak', 'danger'] as const;
export type Tone = (typeof TONES)[number];

/** The clips' own backdrop, in both themes. */
export const VIDEO_BACKDROP = '#F4EEE6';
/** Deep green with a gold sun, in both themes, as on the app's icon. */
export const EMBLEM = { ground: light.brand, sun: dark.streak };
export const SCRIM = 'rgba(0, 4, 3, 0.64)';

/** One file per weight, named so that iOS, Android and the browser all find it. */
const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const MAX_TEXT_SCALE = 2;
/** From this text size, things that sit side by side are stacked. */
export const STACKING_TEXT_SCALE = 1.3;
/** Below this width, margins give way to words. */
export const NARROW_PHONE_WIDTH = 360;

/** Type that is already large grows less, as it does in both systems, so its words still fit. */
export const typeScale = {
  timer: { size: 72, line: 76, font: fonts.semiBold, maxScale: 1.2 },
  figure: { size: 40, line: 46, font: fonts.semiBold, maxScale: 1.3 },
  title: { size: 32, line: 38, font: fonts.bold, maxScale: 1.25 },
  heading: { size: 24, line: 30, font: fonts.semiBold, maxScale: 1.55 },
  cardTitle: { size: 20, line: 26, font: fonts.semiBold, maxScale: 1.8 },
  body: { size: 18, line: 26, font: fonts.regular, maxScale: MAX_TEXT_SCALE },
  button: { size: 18, line: 24, font: fonts.semiBold, maxScale: MAX_TEXT_SCALE },
  caption: { size: 16, line: 22, font: fonts.medium, maxScale: MAX_TEXT_SCALE },
  /** Only for tab labels and chart axes. */
  small: { size: 14, line: 18, font: fonts.medium, maxScale: 1.15 },
};
export type TextVariant = keyof typeof typeScale;

export const space = { none: 0, xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32, xxxl: 48 };
export type Space = keyof typeof space;

export const radius = { field: 14, card: 24, pill: 32 };
export const size = { icon: 24, target: 48, button: 56, playerControl: 64 };
export const duration = { fade: 200, ring: 600 };
export const opacity = { pressed: 0.7, disabled: 0.45 };
