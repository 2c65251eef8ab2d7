import type { Speech } from '#app/ports/Speech.ts';

export function browserSpeech(): Speech {
  return {
    say(text) {
      speechSynthesis.cancel();
      speechSynthesis.speak(new SpeechSynthesisUtterance(text));
    },
    stop: () => speechSynthesis.cancel(),
  };
}
