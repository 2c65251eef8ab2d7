import { setImmediate as settled } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { deviceSpeech } from './deviceSpeech.ts';

test('a cue that was overtaken or stopped is never said', async () => {
  const said = [];
  const speech = deviceSpeech(
    { stop: async () => undefined, speak: async (text) => said.push(text) },
    'ios',
  );

  speech.say('Wall push-up');
  speech.say('Rest');
  await settled();
  speech.say('Halfway');
  speech.stop();
  await settled();

  expect(said).toEqual(['Rest']);
});

test('a phone without a voice is reported, and nothing throws', async () => {
  const reported = [];
  const noVoice = new Error('No engine');
  const synthesizer = { stop: async () => undefined, speak: () => Promise.reject(noVoice) };

  deviceSpeech(synthesizer, 'android', { report: (error) => reported.push(error) }).say('Rest');
  await settled();

  expect(reported).toEqual([noVoice]);
});
