import type { Screens } from '../routes.ts';

export const trackingScreens: Screens = {};
