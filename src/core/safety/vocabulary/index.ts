import { BODY_PARTS } from './bodyParts.ts';
import { CONDITIONS, EMERGENCIES } from './emergencies.ts';
import { IDIOMS } from './idioms.ts';
import { QUALIFIERS, TENSES } from './qualifiers.ts';
import { READINGS } from './readings.ts';
import { SENSATIONS, SYMPTOMS } from './sensations.ts';

/** The worrying words come first, so that they win when a misspelling could be either of two. */
export const SAFETY_VOCABULARY = {
  ...BODY_PARTS,
  ...SYMPTOMS,
  ...SENSATIONS,
  ...CONDITIONS,
  ...EMERGENCIES,
  ...READINGS,
  ...QUALIFIERS,
  ...TENSES,
  ...IDIOMS,
} as const;

export type SafetyTag = keyof typeof SAFETY_VOCABULARY;
