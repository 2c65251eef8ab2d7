export { DisclaimerScreen } from './DisclaimerScreen.tsx';
export { HiddenMovesScreen } from './HiddenMovesScreen.tsx';
export { EditGoalsScreen, EditLimitsScreen, EditWorkoutsScreen } from './profileScreens.tsx';
export { SettingsScreen } from './SettingsScreen.tsx';
