export { AddWeightScreen } from './AddWeightScreen.tsx';
export { isWeightLoadedAtom } from './atoms.ts';
export { WeightCard } from './WeightCard.tsx';
export { WeightsScreen } from './WeightsScreen.tsx';
