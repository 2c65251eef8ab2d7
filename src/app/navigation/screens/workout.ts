import type { Screens } from '../routes.ts';

export const workoutScreens: Screens = {};
