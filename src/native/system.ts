import { AppState, Dimensions, PixelRatio } from 'react-native';
import haptics from 'react-native-haptic-feedback';
import type { Clock } from '#app/ports/Clock.ts';
import type { Haptics } from '#app/ports/Haptics.ts';
import type { Watched } from '#app/ports/Watched.ts';
import { engineZone } from './engineZone.ts';
import { NativeDevice } from './specs/NativeDevice.ts';

export const systemClock: Clock = {
  now: () => Date.now(),
  zone: engineZone(() => NativeDevice.getTimeZone()),
  subscribe(onJump) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onJump();
    });
    return () => subscription.remove();
  },
};

export const systemTextScale: Watched<number> = {
  get: () => PixelRatio.getFontScale(),
  subscribe(onChange) {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};

export const systemHaptics: Haptics = {
  play: (feel) => haptics.trigger(feel === 'tap' ? 'impactLight' : 'notificationSuccess'),
};
