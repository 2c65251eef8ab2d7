import type { Mail } from '#server/ports/Mailer.ts';

/** Finds the link and the code in a delivered mail, as its reader would. */
export function readSignInMail({ text }: Mail): { link: string; code: string } {
  return {
    link: /https?:\S+/.exec(text)?.[0] ?? '',
    code: /\b\d{4} \d{4}\b/.exec(text)?.[0] ?? '',
  };
}
