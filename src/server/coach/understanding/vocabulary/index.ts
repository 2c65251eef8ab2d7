import { LIMITS_VOCABULARY } from '#core/limits/vocabulary/index.ts';
import { SAFETY_VOCABULARY } from '#core/safety/vocabulary/index.ts';
import { ASIDES } from './asides.ts';
import { EFFORT_WORDS } from './effort.ts';
import { EVERYDAY_WORDS } from './everyday.ts';
import { EXERCISE_WORDS } from './exercises.ts';
import { MEDICAL_WORDS } from './medical.ts';
import { NEUTRAL_WORDS } from './neutral.ts';
import { QUESTION_WORDS } from './questions.ts';
import { SMALL_TALK_WORDS } from './smallTalk.ts';
import { TIME_WORDS } from './time.ts';
import { WORKOUT_WORDS } from './workouts.ts';
import { WORRY_WORDS } from './worries.ts';

/** The worrying words come first, so that they win when a misspelling could be either of two. */
export const SPELT_VOCABULARY = {
  ...SAFETY_VOCABULARY,
  ...WORRY_WORDS,
  ...LIMITS_VOCABULARY,
  ...MEDICAL_WORDS,
  ...TIME_WORDS,
  ...EFFORT_WORDS,
  ...WORKOUT_WORDS,
  ...EXERCISE_WORDS,
  ...QUESTION_WORDS,
  ...SMALL_TALK_WORDS,
  ...ASIDES,
} as const;

/** No misspelling is corrected to a rare everyday word, which could make a symptom harmless. */
export const COACH_VOCABULARY = {
  ...SPELT_VOCABULARY,
  ...EVERYDAY_WORDS,
  ...NEUTRAL_WORDS,
} as const;

export type CoachTag = keyof typeof COACH_VOCABULARY;
