export { PlanCard } from './PlanCard.tsx';
export { PlanReviewScreen } from './PlanReviewScreen.tsx';
export { StartWorkoutScreen } from './StartWorkoutScreen.tsx';
