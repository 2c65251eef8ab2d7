export { LockedCoach } from './LockedCoach.tsx';
export { PaywallScreen } from './PaywallScreen.tsx';
export { SubscriptionSection } from './SubscriptionSection.tsx';
export { TrialNotice } from './TrialNotice.tsx';
