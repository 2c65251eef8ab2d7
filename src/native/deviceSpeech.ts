import type Synthesizer from '@mhpdev/react-native-speech';
import type { Crashes } from '#app/ports/Crashes.ts';
import type { Speech } from '#app/ports/Speech.ts';

export function deviceSpeech(
  synthesizer: Pick<typeof Synthesizer, 'speak' | 'stop'>,
  system: 'ios' | 'android',
  crashes: Crashes,
): Speech {
  // To stop ducking on iOS the library shuts the audio session, which the video shares. There the
  // voice mixes with other audio instead, as AppDelegate sets up.
  const voice = { language: 'en-US', ducking: system === 'android' };
  let latestRequest = 0;

  async function replaceWith(text: string | null) {
    const request = ++latestRequest;
    try {
      await synthesizer.stop();
      if (text !== null && request === latestRequest) await synthesizer.speak(text, voice);
    } catch (error) {
      // A phone without a voice still plays the workout: every cue is also on screen.
      crashes.report(error);
    }
  }

  return {
    say: (text) => void replaceWith(text),
    stop: () => void replaceWith(null),
  };
}
