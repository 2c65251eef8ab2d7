export const POSITIONS = ['seated', 'standing', 'floor'] as const;
export type Position = (typeof POSITIONS)[number];

/** What a member may or may not own. A chair, a wall and somewhere to lie down are assumed. */
export const GEAR = ['band', 'dumbbells'] as const;
export type Gear = (typeof GEAR)[number];

export const EQUIPMENT = ['chair', 'wall', 'mat', ...GEAR] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export function isGear(item: Equipment): item is Gear {
  return item === 'band' || item === 'dumbbells';
}

export const FOCUSES = ['upper', 'lower', 'core', 'cardio', 'mobility', 'balance'] as const;
export type Focus = (typeof FOCUSES)[number];

export const JOINTS = ['knee', 'hip', 'back', 'shoulder', 'wrist', 'neck', 'ankle'] as const;
export type Joint = (typeof JOINTS)[number];

export const CAUTIONS = [
  'balance',
  'osteoporosis',
  'reflux',
  'pelvicFloor',
  'bloodPressure',
] as const;
export type Caution = (typeof CAUTIONS)[number];

export const PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'push',
  'pull',
  'core',
  'calf',
  'cardio',
  'balance',
  'mobility',
] as const;
export type Pattern = (typeof PATTERNS)[number];

export const MUSCLES = [
  'quads',
  'hamstrings',
  'glutes',
  'hips',
  'calves',
  'chest',
  'upperBack',
  'shoulders',
  'biceps',
  'triceps',
  'abs',
  'lowerBack',
  'neck',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const LEVELS = [1, 2, 3] as const;
export type Level = (typeof LEVELS)[number];

/**
 * `alternating`: one repetition is left, then right.
 * `each`: the set is done on the left, then on the right, each with its own clip.
 */
export type Sides = 'both' | 'alternating' | 'each';

export interface Exercise {
  id: string;
  name: string;
  /** A path on the server: /videos/<version>/<id>.mp4. */
  videoUrl: string;
  /** The same clip flipped, for the second side. Null unless `sides` is `each`. */
  rightVideoUrl: string | null;
  /** The clip's length, which is one repetition. */
  durationSec: number;
  level: Level;
  /** What people call this kind of move ("squat", "push-up", "plank"). Swaps match on them. */
  tags: readonly string[];
  lowImpact: boolean;
  position: Position;
  equipment: readonly Equipment[];
  focus: readonly Focus[];
  /** The move is left out for someone who protects one of these joints. */
  stresses: readonly Joint[];
  /** The move is left out for someone with one of these cautions. */
  cautions: readonly Caution[];
  pattern: Pattern;
  muscles: readonly Muscle[];
  /** The neighbouring rungs of this move's ladder. */
  easierId: string | null;
  harderId: string | null;
  /** A small move for one joint, which comes after the large ones. */
  accessory: boolean;
  /** The end of a workout that this move can also open or close. */
  bookend: 'warmup' | 'cooldown' | null;
  /** A beginner's first weight for one dumbbell. Null for a move without dumbbells. */
  startKg: number | null;
  sides: Sides;
  measure: 'reps' | 'seconds';
  /** Enough to follow without the video. */
  steps: readonly string[];
  cues: readonly string[];
}
