import type { Exercise } from './exercise.ts';

/** What holds for a move unless it says otherwise. */
export const MOVE_DEFAULTS = {
  lowImpact: true,
  accessory: false,
  bookend: null,
  startKg: null,
  sides: 'both',
  measure: 'reps',
} as const satisfies Partial<Exercise>;

type Defaulted = keyof typeof MOVE_DEFAULTS;
type Derived = 'videoUrl' | 'rightVideoUrl' | 'easierId' | 'harderId';

/** An exercise as it is written under moves/. */
export type Move = Omit<Exercise, Defaulted | Derived> & Partial<Pick<Exercise, Defaulted>>;
