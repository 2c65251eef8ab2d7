import { WorkoutsScreen } from '#app/features/history/index.ts';
import { MoveScreen, MovesScreen } from '#app/features/moves/index.ts';
import { PlanReviewScreen, StartWorkoutScreen } from '#app/features/plan/index.ts';
import { FeedbackScreen, PlayerScreen } from '#app/features/player/index.ts';
import { LINK_PATHS } from '#core/links.ts';
import type { Screens } from '../routes.ts';

export const workoutScreens: Screens = {
  StartWorkout: {
    component: StartWorkoutScreen,
    path: LINK_PATHS.startWorkout,
    options: { animation: 'none' },
  },
  PlanReview: { component: PlanReviewScreen, path: 'plans/:planId' },
  Player: {
    component: PlayerScreen,
    path: 'plans/:planId/play',
    options: { gestureEnabled: false },
  },
  Feedback: { component: FeedbackScreen, path: 'plans/:planId/feedback' },
  Moves: { component: MovesScreen, path: 'moves' },
  Move: { component: MoveScreen, path: 'moves/:exerciseId' },
  Workouts: { component: WorkoutsScreen, path: 'workouts' },
};
