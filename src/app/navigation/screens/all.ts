import type { Screens } from '../routes.ts';
import { accountScreens } from './account.ts';
import { settingsScreens } from './settings.ts';
import { strengthScreens } from './strength.ts';
import { trackingScreens } from './tracking.ts';
import { transferScreens } from './transfer.ts';
import { workoutScreens } from './workout.ts';

const screens: Screens = {
  ...settingsScreens,
  ...workoutScreens,
  ...strengthScreens,
  ...trackingScreens,
  ...transferScreens,
  ...accountScreens,
};

/** Every screen that opens over the tabs. */
export const STACK_SCREENS = Object.entries(screens).map(([name, screen]) => ({
  ...screen,
  name: name as keyof Screens,
}));
