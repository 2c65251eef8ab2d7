import { CHECK_ANSWERS, SAFETY_REPLY } from './wording.ts';

const SIGNS = ['chest pain', 'faint', 'cant breathe', CHECK_ANSWERS.warning.toLowerCase()];

/** The fixed reply, if the text describes a warning sign. */
export function safetyReplyTo(text: string): string | null {
  return SIGNS.some((sign) => text.toLowerCase().includes(sign)) ? SAFETY_REPLY : null;
}
