export { WeekCard } from './WeekCard.tsx';
export { WeeklyGoalPill } from './WeeklyGoalPill.tsx';
export { WeekSettings } from './WeekSettings.tsx';
