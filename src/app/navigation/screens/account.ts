import type { Screens } from '../routes.ts';

export const accountScreens: Screens = {};
