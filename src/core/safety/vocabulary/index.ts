import { BODY_PARTS, JOINTS_AND_MUSCLES } from './bodyParts.ts';
import { HINT_CONTEXT, HINTS, SELF_HARM } from './despair.ts';
import { CONDITIONS, EMERGENCIES } from './emergencies.ts';
import { IDIOMS } from './idioms.ts';
import { MEDICINES } from './medicines.ts';
import { QUALIFIERS, TENSES } from './qualifiers.ts';
import { READINGS } from './readings.ts';
import { SENSATIONS, SYMPTOMS } from './sensations.ts';
import { BODILY, TELLING, TROUBLES } from './troubles.ts';

/** The words whose misspellings the phone corrects. Each one more adds to its dictionary. */
export const KEY_VOCABULARY = {
  ...BODY_PARTS,
  ...SYMPTOMS,
  ...SENSATIONS,
  ...CONDITIONS,
  ...EMERGENCIES,
  ...SELF_HARM,
  ...READINGS,
  ...QUALIFIERS,
} as const;

/** The worrying words come first, so that they win when a misspelling could be either of two. */
export const SAFETY_VOCABULARY = {
  ...KEY_VOCABULARY,
  ...TROUBLES,
  ...JOINTS_AND_MUSCLES,
  ...MEDICINES,
  ...HINTS,
  ...HINT_CONTEXT,
  ...BODILY,
  ...TELLING,
  ...TENSES,
  ...IDIOMS,
} as const;

export type SafetyTag = keyof typeof SAFETY_VOCABULARY;
