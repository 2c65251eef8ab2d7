import type { Caution } from '#core/catalog/exercise.ts';
import { counted, listed } from '#core/words.ts';

const cautions: Record<Caution, string> = {
  balance: 'Leave it out if you feel unsteady on your feet.',
  osteoporosis: 'Leave it out if you have osteoporosis.',
  reflux: 'It can bring on reflux, most of all soon after a meal.',
  pelvicFloor: 'Leave it out if you have a hernia or a pelvic floor problem.',
  bloodPressure: 'Leave it out if your blood pressure is a concern, and never hold your breath.',
};

export const copy = {
  title: 'Moves',
  search: 'Search moves',
  searchExample: 'Search by name or muscle',
  filters: (count: number) => (count === 0 ? 'Filters' : `Filters: ${count} on`),
  count: (count: number) => counted(count, 'move'),
  hidden: 'Hidden',
  filter: {
    title: 'Filters',
    suited: 'Only moves that suit me',
    suitedDetail: 'Within your limits and equipment',
    positions: 'Position',
    focuses: 'Focus',
    levels: 'Difficulty',
    gear: 'Equipment',
    noGear: 'None',
    show: (count: number) => `Show ${counted(count, 'move')}`,
  },
  empty: {
    title: 'No moves match',
    message: 'Try another word, or fewer filters.',
    clear: 'Show all moves',
  },
  move: {
    pause: 'Pause video',
    play: 'Play video',
    noVideo: 'No video right now',
    steps: 'How to do it',
    bothSides: 'Do the whole set on your left side, then on your right.',
    cues: 'Keep in mind',
    works: 'Works',
    needs: 'You need',
    care: 'Take care',
    joints: (joints: string[]) =>
      `Leave it out while you are protecting your ${listed(joints, 'or').toLowerCase()}.`,
    cautions,
    always: 'Stop if it hurts. Your health professional knows what is right for you.',
    ladder: 'Easier and harder',
    easier: 'Easier',
    harder: 'Harder',
    hide: "Don't show this move again",
    show: 'Show this move again',
    isHidden: 'This move is left out of your plans.',
    isHiddenWith: (tags: string[]) =>
      `All ${listed(tags)} moves are left out of your plans. Showing this one brings them all back.`,
    unsuited: 'Your limits or equipment keep this move out of your plans.',
    unknown: {
      title: "This move isn't in the library",
      message: 'A newer version of the app may have it.',
    },
  },
};
