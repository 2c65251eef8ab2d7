import {
  DisclaimerScreen,
  EditGoalsScreen,
  EditLimitsScreen,
  EditWorkoutsScreen,
  HiddenMovesScreen,
} from '#app/features/settings/index.ts';
import type { Screens } from '../routes.ts';

export const settingsScreens: Screens = {
  EditGoals: { component: EditGoalsScreen, path: 'settings/goals' },
  EditWorkouts: { component: EditWorkoutsScreen, path: 'settings/workouts' },
  EditLimits: { component: EditLimitsScreen, path: 'settings/limitations' },
  HiddenMoves: { component: HiddenMovesScreen, path: 'settings/hidden-moves' },
  Disclaimer: { component: DisclaimerScreen, path: 'settings/disclaimer' },
};
