import type { Energy } from '#core/plan/wishes.ts';
import { counted } from '#core/words.ts';

const energies: Record<Energy, string> = {
  1: 'Drained',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export const copy = {
  title: 'Today',
  offline: 'Offline. What you log is saved on this phone.',

  checkIn: 'How is your energy?',
  energy: 'Energy',
  energies,
  time: 'Time you have',
  minutes: (count: number) => counted(count, 'minute'),
  save: 'Check in',
  checkedIn: (energy: Energy, minutes: number) =>
    `Feeling ${energies[energy].toLowerCase()} · ${minutes} min`,
  change: 'Change check-in',

  moves: 'All moves',
  movesDetail: (count: number) => `${count} moves, each on video`,
};
