export { AccountSection } from './AccountSection.tsx';
export { DeleteDataScreen } from './DeleteDataScreen.tsx';
export { LimitationsQuestion } from './LimitationsQuestion.tsx';
export { CreateAccountScreen, SignInScreen } from './signInScreens.tsx';
export { useSignInUpkeep } from './useSignInUpkeep.ts';
