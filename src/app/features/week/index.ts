export { WeekCard } from './WeekCard.tsx';
export { WeekSettings } from './WeekSettings.tsx';
