import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '#app/ui/theme.tsx';
import { INJECTION_SIDES, INJECTION_SITES } from '#core/records/kinds/injection.ts';
import type { Place } from './describe.ts';

/** The drawing's own units, with x = 0 down its middle. */
export const FIGURE = { width: 216, height: 256 };

/** One half, from the neck round the arm and down to the knee. The other is its mirror image. */
const HALF_BODY = [
  'M10 36 V43 C10 52 30 53 48 57 C66 61 75 73 79 90 C82 104 86 118 89 132',
  'C93 147 95 160 96 172 C99 181 98 192 91 193 C84 194 80 184 80 175',
  'C75 163 69 151 66 138 C62 127 57 115 53 102',
  'C51 114 57 126 58 142 C59 156 63 168 62 186 C61 210 54 232 50 256',
  'H14 C11 234 5 212 3 190 Q3 186 0 186',
].join(' ');
const NAVEL = 'M0 140 v3';
const FADE_HEIGHT = 30;

const SITE_CENTRES = {
  abdomen: { x: 27, y: 141 },
  thigh: { x: 32, y: 206 },
  arm: { x: 65, y: 90 },
};

/** Drawn as in a mirror, so the member's left is on the left. */
export const SPOTS = INJECTION_SITES.flatMap((site) =>
  INJECTION_SIDES.map((side) => {
    const { x, y } = SITE_CENTRES[site];
    return { site, side, x: side === 'left' ? -x : x, y };
  }),
);

/** A place with no side covers both of its spots. */
export function covers(place: Place | null | undefined, spot: Place): boolean {
  return place?.site === spot.site && (place.side === null || place.side === spot.side);
}

interface Props {
  scale?: number;
  /** SVG marks, in the drawing's units. */
  children: ReactNode;
}

export function BodyFigure({ scale = 1, children }: Props): ReactNode {
  const { colors } = useTheme();
  const fade = useId();
  const { width, height } = FIGURE;
  const line = {
    stroke: colors.injection,
    strokeOpacity: 0.4,
    strokeWidth: 1.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  // The halves overlap a little, so that no seam shows between them.
  const filledHalf = `${HALF_BODY} H-1 V36 Z`;

  return (
    <View aria-hidden>
      <Svg
        width={width * scale}
        height={height * scale}
        viewBox={`${-width / 2} 0 ${width} ${height}`}
      >
        <Defs>
          <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.card} stopOpacity={0} />
            <Stop offset="0.9" stopColor={colors.card} />
          </LinearGradient>
        </Defs>
        <Path d={filledHalf} fill={colors.injectionTint} />
        <Path d={filledHalf} fill={colors.injectionTint} transform="scale(-1 1)" />
        <Path d={HALF_BODY} fill="none" {...line} />
        <Path d={HALF_BODY} fill="none" {...line} transform="scale(-1 1)" />
        <Path d={NAVEL} fill="none" {...line} />
        <Ellipse cx={0} cy={22} rx={18} ry={21} fill={colors.injectionTint} {...line} />
        <Path
          d={`M${-width / 2} ${height - FADE_HEIGHT}h${width}v${FADE_HEIGHT}h${-width}z`}
          fill={`url(#${fade})`}
        />
        {children}
      </Svg>
    </View>
  );
}
