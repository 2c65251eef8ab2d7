export { RoutineCalendar } from './RoutineCalendar.tsx';
export { WorkoutsCard } from './WorkoutsCard.tsx';
export { WorkoutsScreen } from './WorkoutsScreen.tsx';
