import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { EMBLEM } from '#app/ui/tokens.ts';

const WIDTH = 200;
const HEIGHT = 96;
const SUN = { cx: WIDTH / 2, cy: 88, r: 56 };
const RAY = `M${SUN.cx} 6V20`;
const RAY_DEGREES = [-81, -54, -27, 0, 27, 54, 81];
const TICK = 'M82 66L95 79L119 55';
const STROKE = {
  fill: 'none',
  strokeWidth: 6,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** The streak's sun coming up, with a tick on it. */
export function Sunrise(): ReactNode {
  return (
    <View aria-hidden style={styles.horizon}>
      <Svg width={WIDTH} height={HEIGHT}>
        {RAY_DEGREES.map((degrees) => (
          <Path
            key={degrees}
            d={RAY}
            transform={`rotate(${degrees} ${SUN.cx} ${SUN.cy})`}
            stroke={EMBLEM.sun}
            {...STROKE}
          />
        ))}
        <Circle {...SUN} fill={EMBLEM.sun} />
        <Path d={TICK} stroke={EMBLEM.ground} {...STROKE} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  horizon: { alignItems: 'center' },
});
