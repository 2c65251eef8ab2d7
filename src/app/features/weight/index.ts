export { AddWeightScreen } from './AddWeightScreen.tsx';
export { WeightCard } from './WeightCard.tsx';
export { WeightsScreen } from './WeightsScreen.tsx';
