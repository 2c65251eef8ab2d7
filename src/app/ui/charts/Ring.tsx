import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { progressProps } from '../progressProps.ts';
import { useTheme } from '../theme.tsx';
import { duration, type Tone } from '../tokens.ts';

const DIAMETER = 120;
const STROKE = 14;
const CENTRE = DIAMETER / 2;
const RADIUS = CENTRE - STROKE / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const TRACK = { cx: CENTRE, cy: CENTRE, r: RADIUS, fill: 'none', strokeWidth: STROKE };

/** A leaf of its own, so that each frame of the fill redraws one circle. */
function Arc({ share, color }: { share: number; color: string }): ReactNode {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(0));
  const [eased, setEased] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const listener = progress.addListener(({ value }) => setEased(value));
    const fill = Animated.timing(progress, {
      toValue: share,
      duration: duration.ring,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: false,
    });
    fill.start();
    return () => {
      fill.stop();
      progress.removeListener(listener);
    };
  }, [share, progress, isMotionReduced]);

  const shown = isMotionReduced ? share : eased;
  if (shown === 0) return null;
  return (
    <Circle
      {...TRACK}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={[shown * CIRCUMFERENCE, CIRCUMFERENCE]}
      transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
    />
  );
}

interface Props {
  label: string;
  /** From 0. The ring closes at 1 and makes no second lap. */
  share: number;
  tone?: Tone;
  /** Shown in the middle. */
  children?: ReactNode;
}

export function Ring({ label, share, tone = 'brand', children }: Props): ReactNode {
  const { colors } = useTheme();
  const filled = Math.min(share, 1);
  return (
    <View {...progressProps(label, Math.floor(filled * 100))} style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER}>
        <Circle {...TRACK} stroke={colors[`${tone}Tint`]} />
        <Arc share={filled} color={colors[tone]} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER },
  middle: { alignItems: 'center', justifyContent: 'center' },
});
