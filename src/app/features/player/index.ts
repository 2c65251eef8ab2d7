export { FeedbackScreen } from './FeedbackScreen.tsx';
export { PlayerScreen } from './PlayerScreen.tsx';
