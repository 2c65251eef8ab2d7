import type { HealthLink } from '#app/data/tracking/healthSteps.ts';
import { STEPS } from '#core/records/kinds/stepDay.ts';
import type { StepSummary } from '#core/steps/stepSummary.ts';
import { counted, formatCount } from '#core/words.ts';

const HELP: Record<Exclude<HealthLink, 'connected'>, string> = {
  unasked: 'Let your health app count steps for you.',
  denied: 'Access to your steps is off. Allow it in your health settings.',
  empty: 'No steps came from your health app. Check that it shares steps with this app.',
  unreadable: "Your steps couldn't be read. Check that your health app shares them.",
  unavailable: "This phone's health app isn't available. You can enter steps by hand.",
};

export const copy = {
  title: 'Steps',
  history: 'Steps history',
  days: 'Days',
  setUp: 'Set up steps',
  period: 'Steps period',
  enter: 'Enter steps',
  steps: (count: number) => counted(count, 'step'),
  ofGoal: (goal: number) => `of ${counted(goal, 'step')}`,
  ring: (steps: number, goal: number) => `${formatCount(steps)} of ${counted(goal, 'step')}`,
  goal: (goal: number) => `Goal ${formatCount(goal)}`,
  goalMet: 'Goal met',
  byHand: 'Entered by hand',
  empty: { title: 'No steps yet', message: 'Connect your health app, or enter a day by hand.' },
  nothingIn: (days: number) => `No steps are logged in the last ${days} days.`,
  average: 'Daily average',
  daysMet: ({ daysMet }: StepSummary, days: number) =>
    `Goal met on ${daysMet} of the last ${days} days.`,
  spokenChart: ({ average }: StepSummary, daysMet: string) =>
    `Steps chart: ${formatCount(average)} a day on average. ${daysMet}`,
  connect: {
    help: HELP,
    action: 'Connect',
    stillUnavailable: 'No health app was found.',
    problem: "That didn't open. Please try again.",
  },
  form: {
    save: 'Save',
    saved: 'Steps saved',
    remove: 'Remove my count',
    removed: 'Your count was removed',
    hint: "The whole day's total. It replaces any count from your phone.",
    outOfRange: `Enter a whole number of steps from ${STEPS.min} to ${formatCount(STEPS.max)}.`,
  },
};
