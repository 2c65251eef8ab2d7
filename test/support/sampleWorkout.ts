import { timed } from '#core/plan/timeline.ts';

/** Two rounds, with a timed move, counted moves and a move that is done on each side. */
export const SAMPLE_WORKOUT = timed({
  rounds: 2,
  difficulty: 2,
  items: [
    { exerciseId: 'seated-march', phase: 'warmup', seconds: 40 },
    { exerciseId: 'chair-sit-to-stand', phase: 'main', reps: 8 },
    { exerciseId: 'wall-push-up', phase: 'main', reps: 8 },
    { exerciseId: 'single-leg-calf-raise', phase: 'main', reps: 8 },
    { exerciseId: 'seated-breathing', phase: 'cooldown', seconds: 40 },
  ],
});
