export { ChairStandPrompt } from './ChairStandPrompt.tsx';
export { ChairStandScreen } from './ChairStandScreen.tsx';
export { StrengthCard } from './StrengthCard.tsx';
