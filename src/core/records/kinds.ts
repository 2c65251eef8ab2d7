import type { z } from 'zod';
import type { KindDefinition } from './defineKind.ts';
import { chairStand } from './kinds/chairStand.ts';
import { chatMessage } from './kinds/chatMessage.ts';
import { checkIn } from './kinds/checkIn.ts';
import { feedback } from './kinds/feedback.ts';
import { injection } from './kinds/injection.ts';
import { injectionSchedule } from './kinds/injectionSchedule.ts';
import { measurement } from './kinds/measurement.ts';
import { plan } from './kinds/plan.ts';
import { profile } from './kinds/profile.ts';
import { safetyHold } from './kinds/safetyHold.ts';
import { stepDay } from './kinds/stepDay.ts';
import { waterGlass } from './kinds/waterGlass.ts';
import { weight } from './kinds/weight.ts';

/** Validation, sync, export and deletion all follow this list. */
const DEFINITIONS = {
  profile,
  injectionSchedule,
  injection,
  checkIn,
  chatMessage,
  safetyHold,
  plan,
  feedback,
  weight,
  measurement,
  stepDay,
  waterGlass,
  chairStand,
};

export type Kind = keyof typeof DEFINITIONS;
export type Value<K extends Kind> = z.infer<(typeof DEFINITIONS)[K]['schema']>;
export type Entry<K extends Kind> = Value<K> & { id: string };

export const KINDS = Object.keys(DEFINITIONS) as Kind[];

export function isKind(name: string): name is Kind {
  return Object.hasOwn(DEFINITIONS, name);
}

export function definitionOf(kind: Kind): KindDefinition {
  return DEFINITIONS[kind];
}
