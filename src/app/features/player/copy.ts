import { describeMinutes } from '#app/ui/workout/describe.ts';
import { MINUTE_SECONDS } from '#core/plan/timeline.ts';
import { counted } from '#core/words.ts';

export const copy = {
  progress: 'Workout progress',
  pauses: { getReady: 'Get ready', rest: 'Rest', switchSides: 'Switch sides' },
  sides: { left: 'Left side', right: 'Right side' },
  needs: (equipment: string) => `You need: ${equipment.toLowerCase()}`,
  paused: 'Paused',
  clock: (seconds: number) =>
    `${Math.floor(seconds / MINUTE_SECONDS)}:${String(seconds % MINUTE_SECONDS).padStart(2, '0')}`,
  timeLeft: (seconds: number) => `${counted(seconds, 'second')} left`,
  ofReps: (reps: number) => `of ${reps}`,
  rep: (rep: number, reps: number) => `Rep ${rep} of ${reps}`,
  next: (what: string) => `Next: ${what}`,
  lastMove: 'This is the last move',
  controls: {
    quit: 'Quit workout',
    mute: 'Mute voice',
    unmute: 'Unmute voice',
    pause: 'Pause',
    resume: 'Resume',
    skip: 'Skip',
    back: 'Back',
    swap: 'Swap',
    moreRest: 'More rest',
  },
  quit: { stay: 'Keep going', later: 'Finish later' },
  unsaved: {
    place: "Your place in this workout wasn't saved.",
    workout: "Your workout wasn't saved. The phone may be out of space.",
    retry: 'Try again',
  },
  spoken: {
    stopSigns: 'Stop if you feel pain, faint or too breathless to talk',
    begin: 'Begin',
    halfway: 'Halfway',
    lastRep: 'Last one',
    finished: 'That is the end of your workout.',
  },
  feedback: {
    title: 'Workout complete',
    summary: (minutes: number) => `That's ${describeMinutes(minutes)} of movement.`,
    question: 'How did it feel?',
    needsRating: 'Choose how it felt.',
    note: 'Note (optional)',
    noteExample: 'Anything you want to remember',
    loads: 'Weight of one dumbbell',
    planned: (load: string) => `Planned ${load}`,
    lastTime: (load: string) => `Last time ${load}`,
    save: 'Save',
    saved: 'Workout saved.',
  },
};
