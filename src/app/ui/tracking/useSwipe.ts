import { useState } from 'react';
import { Animated } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { useTheme } from '../theme.tsx';
import { duration, space } from '../tokens.ts';

/** Movement that tells a swipe from a tap, or from a scroll of the list. */
const SLOP: [number, number] = [-space.sm, space.sm];
/** A flick counts as far as it would travel in this time. */
const FLICK_SECONDS = 0.1;

interface Swipe {
  gesture: PanGesture;
  offset: Animated.Value;
  isClosed: boolean;
  close: () => void;
}

/** Follows a swipe of up to `width` to the left. */
export function useSwipe(width: number): Swipe {
  const { isMotionReduced } = useTheme();
  const [offset] = useState(() => new Animated.Value(0));
  const [position, setPosition] = useState<'closed' | 'opening' | 'open'>('closed');

  const start = position === 'open' ? -width : 0;

  function settle(to: 'closed' | 'open') {
    const slide = {
      toValue: to === 'open' ? -width : 0,
      duration: isMotionReduced ? 0 : duration.fade,
      useNativeDriver: false,
    };
    Animated.timing(offset, slide).start(({ finished }) => {
      if (finished) setPosition(to);
    });
  }

  const gesture = usePanGesture({
    activeOffsetX: SLOP,
    failOffsetY: SLOP,
    onActivate: () => setPosition((current) => (current === 'closed' ? 'opening' : current)),
    onUpdate: ({ translationX }) =>
      offset.setValue(Math.max(-width, Math.min(0, start + translationX))),
    onDeactivate: ({ translationX, velocityX }) => {
      const reach = start + translationX + velocityX * FLICK_SECONDS;
      settle(reach < -width / 2 ? 'open' : 'closed');
    },
  });

  return { gesture, offset, isClosed: position === 'closed', close: () => settle('closed') };
}
