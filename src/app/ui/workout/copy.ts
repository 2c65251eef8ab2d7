import type { Equipment, Exercise } from '#core/catalog/exercise.ts';
import { EQUIPMENT_NAMES, LEVEL_NAMES, POSITION_NAMES } from '#core/catalog/names.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';
import type { Segment } from '#core/plan/timeline.ts';
import type { Phase, Workout } from '#core/plan/workout.ts';
import type { Rating } from '#core/records/kinds/feedback.ts';
import { formatLoad } from '#core/session/dumbbells.ts';
import type { WeekPlan } from '#core/training/week.ts';
import type { WeightUnit } from '#core/units/units.ts';
import { capitalised, counted, dotted, listed } from '#core/words.ts';

export const PHASE_NAMES: Record<Phase, string> = {
  warmup: 'Warm-up',
  main: 'Main moves',
  cooldown: 'Cool-down',
};

export const RATING_NAMES: Record<Rating, string> = {
  easy: 'Too easy',
  right: 'Just right',
  hard: 'Too hard',
};

/** "8 reps", "30 seconds each side" */
export function describeAmount({ item, exercise }: PlannedMove): string {
  const { reps, seconds = 0 } = item;
  const amount = reps === undefined ? counted(seconds, 'second') : counted(reps, 'rep');
  const isPerSide =
    exercise.sides === 'each' || (exercise.sides === 'alternating' && reps !== undefined);
  return isPerSide ? `${amount} each side` : amount;
}

/** "8 reps · 4 kg" */
export function describeSet(move: PlannedMove, weightUnit: WeightUnit): string {
  const { loadKg } = move.item;
  return dotted(describeAmount(move), loadKg !== undefined && formatLoad(loadKg, weightUnit));
}

/** "Steady · Seated · Dumbbells" */
export function describeMove({ level, position, equipment }: Exercise): string {
  const gear = equipment.filter((item) => item === 'band' || item === 'dumbbells');
  return dotted(
    LEVEL_NAMES[level],
    POSITION_NAMES[position],
    ...gear.map((item) => EQUIPMENT_NAMES[item]),
  );
}

/** "Chair, wall and dumbbells" */
export function describeEquipment(equipment: readonly Equipment[]): string {
  const names = equipment.map((item) => EQUIPMENT_NAMES[item].toLowerCase());
  return capitalised(listed(names)) || 'No equipment';
}

/** "Warm-up", "Round 1 of 2" */
export function describePart({ phase, round }: Segment, { rounds }: Workout): string {
  return round === null ? PHASE_NAMES[phase] : `Round ${round} of ${rounds}`;
}

export function describeMinutes(minutes: number): string {
  return minutes === 0 ? 'under a minute' : counted(minutes, 'minute');
}

export const copy = {
  clip: {
    label: (name: string) => `Video of ${name}`,
    missing: 'No video right now. Follow these steps.',
  },
  swap: {
    title: 'Swap this move',
    intro: (name: string) => `Choose a move in place of ${name.toLowerCase()}.`,
    none: 'No other move like this one fits your limits and equipment.',
    hide: "Don't show this move again",
    hideDetail: 'Undo this in Settings.',
  },
  routine: {
    streak: (days: number) => (days > 0 ? `${counted(days, 'day')} in a row` : 'Start a streak'),
    week: ({ workoutsDone, goal }: WeekPlan) =>
      workoutsDone >= goal ? 'Weekly goal met' : `${workoutsDone} of ${goal} this week`,
  },
  gate: { title: 'Before you start' },
  stopSigns: 'Stop if you notice',
  done: {
    title: 'What you did',
    sets: (count: number) => counted(count, 'set'),
    nothing: 'Every move was skipped.',
  },
  quit: {
    title: 'End this workout?',
    message: "A workout that ends early isn't added to your completed workouts.",
    end: 'End workout',
    ended: "Stopping is fine. Come back when you're ready.",
  },
  gone: {
    title: "This plan isn't on this phone",
    message: 'If it was made on another phone, it will be here after the next sync.',
  },
};
