import type { Screens } from '../routes.ts';

export const transferScreens: Screens = {};
