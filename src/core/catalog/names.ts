import type {
  Caution,
  Equipment,
  Focus,
  Joint,
  Level,
  Muscle,
  Pattern,
  Position,
} from './exercise.ts';

export const LEVEL_NAMES: Record<Level, string> = { 1: 'Gentle', 2: 'Steady', 3: 'Strong' };

export const POSITION_NAMES: Record<Position, string> = {
  seated: 'Seated',
  standing: 'Standing',
  floor: 'On the floor',
};

export const EQUIPMENT_NAMES: Record<Equipment, string> = {
  chair: 'Chair',
  wall: 'Wall',
  mat: 'Mat',
  band: 'Resistance band',
  dumbbells: 'Dumbbells',
};

export const FOCUS_NAMES: Record<Focus, string> = {
  upper: 'Upper body',
  lower: 'Lower body',
  core: 'Core',
  cardio: 'Cardio',
  mobility: 'Mobility',
  balance: 'Balance',
};

export const JOINT_NAMES: Record<Joint, string> = {
  knee: 'Knees',
  hip: 'Hips',
  back: 'Back',
  shoulder: 'Shoulders',
  wrist: 'Wrists',
  neck: 'Neck',
  ankle: 'Ankles and feet',
};

export const CAUTION_NAMES: Record<Caution, string> = {
  balance: 'Unsteady balance',
  osteoporosis: 'Osteoporosis',
  reflux: 'Reflux',
  pelvicFloor: 'Pelvic floor or hernia',
  bloodPressure: 'Blood pressure',
};

export const PATTERN_NAMES: Record<Pattern, string> = {
  squat: 'Squat',
  hinge: 'Hips and hinge',
  lunge: 'Lunge and step',
  push: 'Push',
  pull: 'Pull',
  core: 'Core',
  calf: 'Calves',
  cardio: 'Cardio',
  balance: 'Balance',
  mobility: 'Mobility',
};

export const MUSCLE_NAMES: Record<Muscle, string> = {
  quads: 'Front of thighs',
  hamstrings: 'Back of thighs',
  glutes: 'Buttocks',
  hips: 'Hips',
  calves: 'Calves',
  chest: 'Chest',
  upperBack: 'Upper back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  abs: 'Abdominals',
  lowerBack: 'Lower back',
  neck: 'Neck',
};
