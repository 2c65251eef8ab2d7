import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import {
  NARROW_PHONE_WIDTH,
  type Palette,
  palettes,
  type Scheme,
  space,
  STACKING_TEXT_SCALE,
  type TextVariant,
  typeScale,
} from './tokens.ts';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
  textScale: number;
  /** True when text is large enough that rows should stack. */
  isStacked: boolean;
  /** The side margin of screens and cards. It narrows where long words would not fit. */
  gutter: number;
  isMotionReduced: boolean;
}

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light,
  textScale: 1,
  isStacked: false,
  gutter: space.lg,
  isMotionReduced: false,
});

function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

interface ThemeProviderProps {
  scheme: Scheme;
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({ scheme, textScale, children }: ThemeProviderProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const { width } = useWindowDimensions();
  const isStacked = textScale >= STACKING_TEXT_SCALE;
  const gutter = isStacked || width < NARROW_PHONE_WIDTH ? space.sm : space.lg;
  const theme = useMemo(
    () => ({
      scheme,
      colors: palettes[scheme],
      textScale,
      isStacked,
      gutter,
      isMotionReduced,
    }),
    [scheme, textScale, isStacked, gutter, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function AlwaysDark({ children }: { children: ReactNode }): ReactNode {
  const outer = useTheme();
  const theme = useMemo(
    (): Theme => ({ ...outer, scheme: 'dark', colors: palettes.dark }),
    [outer],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useGutter(): { paddingHorizontal: number } {
  return { paddingHorizontal: useTheme().gutter };
}

export interface Font {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** The kit applies the system's text size itself, so a phone and the preview lay out alike. */
export function useFont(variant: TextVariant): Font {
  const { size, line, font, maxScale } = typeScale[variant];
  const scale = Math.min(useTheme().textScale, maxScale);
  return { fontFamily: font, fontSize: size * scale, lineHeight: line * scale };
}
