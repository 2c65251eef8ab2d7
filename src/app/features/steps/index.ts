export { AddStepsScreen } from './AddStepsScreen.tsx';
export { StepsCard } from './StepsCard.tsx';
export { StepsHistoryCard } from './StepsHistoryCard.tsx';
export { StepsScreen } from './StepsScreen.tsx';
