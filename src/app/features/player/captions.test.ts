import { expect, test } from 'vitest';
import { findExercise } from '#core/catalog/catalog.ts';
import { advance, newPlayback, resume } from '#core/session/playback.ts';
import { sceneOf } from '#core/session/scene.ts';
import { SAMPLE_WORKOUT } from '#test/support/sampleWorkout.ts';
import { spokenAt } from './captions.ts';

function transcript() {
  const lines = [];
  let playback = resume(newPlayback(SAMPLE_WORKOUT), 0);
  for (let scene = sceneOf(playback); scene; scene = sceneOf(playback)) {
    const line = spokenAt(scene, SAMPLE_WORKOUT);
    if (line !== lines.at(-1)) lines.push(line);
    playback = advance(playback, playback.clockMs + 250);
  }
  return lines.join(' | ');
}

test('the voice alone is enough to follow a workout', () => {
  const [march, stand, raise] = ['seated-march', 'chair-sit-to-stand', 'single-leg-calf-raise'].map(
    findExercise,
  );
  const heard = transcript();

  expect(heard).toMatch(/^Get ready\. You need: chair and wall\. Stop if you feel/);
  expect(heard).toContain(
    `40 seconds | 3 | 2 | 1 | Begin. ${march.cues[0]} | Halfway. ${march.cues[1]} | 3 | 2 | 1 | Rest`,
  );
  expect(heard).toContain(
    `Rest. Round 2 of 2. Next: ${stand.name}, 8 reps | 3 | 2 | 1 | Begin. ${stand.cues[0]} | 2 | 3 | 4 | 5 | 6 | 7 | Last one | Rest. Next`,
  );
  expect(heard).toContain(
    `Last one | Switch sides | 3 | 2 | 1 | Right side. Begin. ${raise.cues[0]}`,
  );
});
