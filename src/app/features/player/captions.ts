import { describeAmount, describeEquipment, describePart } from '#app/ui/workout/describe.ts';
import type { Segment } from '#core/plan/timeline.ts';
import type { Workout } from '#core/plan/workout.ts';
import { equipmentFor } from '#core/session/equipment.ts';
import type { Scene } from '#core/session/scene.ts';
import { copy } from './copy.ts';

const COUNTDOWN_SECONDS = 3;
/** In a shorter move, a word at halfway would cut off the first cue. */
const MIN_SECONDS_FOR_HALFWAY = 20;

export function titleOf({ kind, exercise }: Segment): string {
  return kind === 'work' ? exercise.name : copy.pauses[kind];
}

/** One line under the title. A move's cues take turns; a rest says how to get into position. */
export function hintOf({ segment, secondsPlayed }: Scene, workout: Workout): string | undefined {
  const { cues, steps } = segment.exercise;
  switch (segment.kind) {
    case 'getReady':
      return copy.needs(describeEquipment(equipmentFor(workout)));
    case 'rest':
      return steps[0];
    case 'switchSides':
      return undefined;
    case 'work':
      return cues[Math.floor((secondsPlayed / segment.seconds) * cues.length)];
  }
}

function pauseSentences(scene: Scene, workout: Workout): (string | undefined)[] {
  const { segment, startsRound } = scene;
  const next = copy.next(`${segment.exercise.name}, ${describeAmount(segment)}`);

  if (segment.kind === 'switchSides') return [titleOf(segment)];
  if (segment.kind === 'getReady') {
    return [titleOf(segment), hintOf(scene, workout), copy.spoken.stopSigns, next];
  }
  return [titleOf(segment), startsRound ? describePart(segment, workout) : undefined, next];
}

function workSentences({ segment, rep, secondsPlayed }: Scene): (string | undefined)[] {
  const { exercise, reps, seconds, side } = segment;
  const [firstCue, secondCue] = exercise.cues;

  if (rep !== null && rep > 1) return [rep === reps ? copy.spoken.lastRep : String(rep)];
  if (seconds >= MIN_SECONDS_FOR_HALFWAY && secondsPlayed >= seconds / 2) {
    return [copy.spoken.halfway, secondCue];
  }
  return [side ? copy.sides[side] : undefined, copy.spoken.begin, firstCue];
}

/** What the coach has most lately had to say. It is spoken once, each time that it changes. */
export function spokenAt(scene: Scene, workout: Workout): string {
  if (scene.rep === null && scene.secondsLeft <= COUNTDOWN_SECONDS) {
    return String(scene.secondsLeft);
  }
  const sentences =
    scene.segment.kind === 'work' ? workSentences(scene) : pauseSentences(scene, workout);
  return sentences.filter(Boolean).join('. ');
}
