import { JOINTS } from '#core/catalog/exercise.ts';
import { NO_LIMITS, type Limits } from './limits.ts';

export interface LimitationsReading {
  limits: Limits;
  /** The parts that were not understood, as they were typed. */
  unread: string[];
}

export function readLimitations(text: string): LimitationsReading {
  const protect = JOINTS.filter((joint) => text.toLowerCase().includes(joint));
  const unread = protect.length === 0 && text.trim() !== '' ? [text.trim()] : [];
  return { limits: { ...NO_LIMITS, protect }, unread };
}
