import type { Screens } from '../routes.ts';

export const strengthScreens: Screens = {};
