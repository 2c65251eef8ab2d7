export { ChatScreen } from './ChatScreen.tsx';
export { PlanRequestStatus } from './CoachStatus.tsx';
export { SafetyNotice } from './SafetyNotice.tsx';
