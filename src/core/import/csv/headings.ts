import type { MeasurementKind } from '#core/records/kinds/measurement.ts';
import { unitIn } from './amounts.ts';
import {
  AROUND_A_PART,
  BODY_PARTS,
  FILLERS,
  HINTS_AT_WEIGHT,
  INJECTED_MEDICINES,
  INJECTION,
  LOGGED,
  nameFor,
  NOT_BODY_WEIGHT,
  NOT_THE_ENTRYS_TIME,
  PARTS_OF_THE_DAY,
  PLAIN_ROLES,
  PRESENT,
  UNIT_WORDS,
  WEIGHT,
  WHEN,
} from './vocabulary.ts';
import { hasAny, type Words, wordsIn } from './words.ts';

export type Role = 'when' | 'weight' | MeasurementKind | keyof typeof PLAIN_ROLES | 'other';

export interface Heading {
  text: string;
  words: string[];
  role: Role;
  /** How many of its words are unexplained. Of two headings in one role, the plainer wins. */
  doubt: number;
}

type Meaning = Pick<Heading, 'role' | 'doubt'>;

/** For a heading that only hints at its role, and gives way to any that names it. */
const HINTED = 10;
/** Anything longer is a sentence. */
const MAX_HEADING_LENGTH = 80;
const OTHER: Meaning = { role: 'other', doubt: 0 };

const RUN_TOGETHER = /^(weight|waist|hips?|chest|thigh|arm|dose)(kg|lbs?|cm|in|mg)$/i;
const NOISE = /^HKQuantityTypeIdentifier|\b(y|yes) ?\/ ?(n|no)\b|\(units\)/i;
/** "Dose #" numbers the rows. */
const COUNTER = /\w( ?#| no\.?| number)$/i;

function without(words: readonly string[], ...lists: Words[]): string[] {
  return words.filter((word) => !lists.some((list) => list.has(word)));
}

function asMoment(words: string[], telling: string[]): Meaning | undefined {
  const endsInPreposition = ['at', 'on'].includes(words.at(-1) ?? '');
  if (!hasAny(words, WHEN) && !(hasAny(words, LOGGED) && endsInPreposition)) return undefined;
  if (hasAny(words, NOT_THE_ENTRYS_TIME) || unitIn(words, 'weight')) return undefined;

  // A row can be created long after the day that it is about.
  const isBookkeeping = words.includes('created');
  const unexplained = without(telling, WHEN, LOGGED, INJECTION, WEIGHT, PLAIN_ROLES.dose);
  const doubt = unexplained.filter((word) => word !== 'start').length;
  return { role: 'when', doubt: doubt + Number(isBookkeeping) };
}

/** "Weight unit" holds units, where "Weight (unit: kg)" holds weights. */
function asUnit(words: string[]): Meaning | undefined {
  const isUnit = hasAny(words, PLAIN_ROLES.unit) && !unitIn(words, 'weight');
  return isUnit && !unitIn(words, 'measurement') ? { role: 'unit', doubt: 0 } : undefined;
}

function asWeight(words: string[], telling: string[]): Meaning | undefined {
  const isNamed = hasAny(words, WEIGHT) || telling.join() === 'mass';
  if (!isNamed) return undefined;
  if (hasAny(words, NOT_BODY_WEIGHT) || hasAny(words, PLAIN_ROLES.note)) return OTHER;

  const unexplained = without(telling, WEIGHT, PARTS_OF_THE_DAY, PLAIN_ROLES.value);
  return { role: 'weight', doubt: unexplained.filter((word) => word !== 'mass').length };
}

/** Strict, because a body part also heads "Chest pain", "Arm fat" and "Waist to hip". */
function asBodyPart(words: string[], telling: string[]): Meaning | undefined {
  const part = nameFor(words, BODY_PARTS);
  if (!part) return undefined;
  const isGirth = without(telling, BODY_PARTS[part], AROUND_A_PART).length === 0;
  return isGirth && !unitIn(words, 'weight') ? { role: part, doubt: 0 } : OTHER;
}

/** Strict too: "Side effects" is no side, and "Next dose" no dose. */
function asPlainRole(telling: string[]): Meaning | undefined {
  const namesMedicine = hasAny(telling, INJECTED_MEDICINES);
  const role = nameFor(telling, PLAIN_ROLES) ?? (namesMedicine ? 'injection' : undefined);
  const doubt = without(telling, INJECTED_MEDICINES, ...Object.values(PLAIN_ROLES)).length;
  return role && (doubt === 0 || role === 'note') ? { role, doubt } : undefined;
}

/** "kg", "Morning (kg)", "Recorded" or "Measurement", with nothing more. */
function asHint(words: string[], telling: string[]): Meaning | undefined {
  const isWeight = unitIn(words, 'weight') ?? hasAny(words, HINTS_AT_WEIGHT);
  if (isWeight && without(telling, PARTS_OF_THE_DAY, PRESENT).length === 0) {
    return { role: 'weight', doubt: HINTED };
  }
  if (telling.length > 0) return undefined;
  return words.length > 0 ? { role: 'value', doubt: HINTED } : undefined;
}

/** What a column's name means. In a file with one value a row, it reads each row's type too. */
export function headingOf(text: string): Heading {
  if (text.length > MAX_HEADING_LENGTH || COUNTER.test(text)) return { text, words: [], ...OTHER };

  const words = wordsIn(text.replace(NOISE, '').replace(RUN_TOGETHER, '$1 $2'));
  const telling = without(words, FILLERS, ...Object.values(UNIT_WORDS));
  const meaning =
    asMoment(words, telling) ??
    asUnit(words) ??
    asWeight(words, telling) ??
    asBodyPart(words, telling) ??
    asPlainRole(telling) ??
    asHint(words, telling) ??
    OTHER;
  return { text, words, ...meaning };
}

export function isBodyPart(role: Role): role is MeasurementKind {
  return Object.hasOwn(BODY_PARTS, role);
}

export function isAboutInjections(role: Role): boolean {
  return role === 'injection' || role === 'medicine' || role === 'dose';
}

/** True for the roles that make a table worth reading. */
export function isSubject(role: Role): boolean {
  return role === 'weight' || isBodyPart(role) || isAboutInjections(role);
}
