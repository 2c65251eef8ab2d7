import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  type Palette,
  palettes,
  type Scheme,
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
  isMotionReduced: boolean;
}

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light,
  textScale: 1,
  isStacked: false,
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
  const theme = useMemo(
    () => ({
      scheme,
      colors: palettes[scheme],
      textScale,
      isStacked: textScale >= STACKING_TEXT_SCALE,
      isMotionReduced,
    }),
    [scheme, textScale, isMotionReduced],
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
