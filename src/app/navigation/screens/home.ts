import type { Screens } from '../routes.ts';

export const homeScreens: Screens = {};
