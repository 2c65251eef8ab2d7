import type { Speech } from '#app/ports/Speech.ts';

export function browserSpeech(): Speech & { lastSaid(): string | null } {
  let lastSaid: string | null = null;
  return {
    lastSaid: () => lastSaid,
    say(text) {
      lastSaid = text;
      speechSynthesis.cancel();
      speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: 'en' }));
    },
    stop: () => speechSynthesis.cancel(),
  };
}
