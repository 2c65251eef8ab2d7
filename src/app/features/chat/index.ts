export { ChatScreen } from './ChatScreen.tsx';
export { PlanRequestStatus } from './PlanRequestStatus.tsx';
export { SafetyNotice } from './SafetyNotice.tsx';
