import { ChairStandScreen } from '#app/features/strength/index.ts';
import type { Screens } from '../routes.ts';

export const strengthScreens: Screens = {
  ChairStand: { component: ChairStandScreen, path: 'chair-stand' },
};
