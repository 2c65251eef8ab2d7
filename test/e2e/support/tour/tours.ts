import type { Routes, TabRoutes } from '#app/navigation/routes.ts';
import { DAY_MS } from '#core/time/day.ts';
import { say } from '../onboarding.ts';
import type { Phone } from '../Phone.ts';
import { chooseFile } from '../transfer.ts';
import { approve, planRecord, playToEnd, WORKOUT_TIME } from '../workout.ts';

type Step = (phone: Phone) => Promise<unknown>;
type RouteName = keyof Routes | keyof TabRoutes;

/** A view: its route, words that show it has been drawn, and the steps to it from the view before. */
type Stop = [route: RouteName, shows: string | RegExp, ...steps: Step[]];

/** Goes to an address as the browser's own Back button would, with no page load. */
const visit =
  (path: string): Step =>
  ({ page }) =>
    page.evaluate((path) => {
      history.replaceState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);

const tap = (name: string | RegExp) => (phone: Phone) => phone.button(name).last().click();
const choose = (name: string) => (phone: Phone) => phone.choose(name);
const type = (label: string, text: string) => (phone: Phone) => phone.field(label).fill(text);
const tell = (text: string) => (phone: Phone) => say(phone, text);
const openTab = (name: keyof TabRoutes) => (phone: Phone) => phone.openTab(name);
const close = tap('Close');

const openWithHistory: Step = (phone) =>
  phone.openAsMember({
    at: WORKOUT_TIME,
    sampleDays: 21,
    profile: { waterGoalGlasses: 8, goalWeightKg: 90, heightCm: 168 },
    changes: [planRecord()],
  });

/** Each tour is one page load. */
export const TOURS: Record<string, Stop[]> = {
  'onboarding and the empty screens': [
    ['Onboarding', 'Not a medical device', (phone) => phone.open()],
    ['Onboarding', 'Your goals', tap('I understand and agree')],
    ['Onboarding', 'Your workouts', tap('Continue')],
    ['Onboarding', 'Anything to work around?', tap('Continue')],
    ['Onboarding', 'Your week', tap('Continue')],
    ['Coach', 'Review plan', tap('See my first plan')],
    ['Today', 'No day is set', openTab('Today')],
    ['Progress', 'No workouts yet', openTab('Progress')],
    ['Injections', 'No injections logged yet', visit('/injections')],
    ['HiddenMoves', 'No hidden moves', visit('/settings/hidden-moves')],
  ],

  'a workout': [
    ['Today', 'Review plan', openWithHistory, choose('Good')],
    ['PlanReview', 'From your coach', tap('Review plan')],
    ['PlanReview', 'Swap this move', tap('Swap Wall push-up')],
    ['Player', 'Get ready', close, ({ page }) => page.clock.setFixedTime(Date.now()), approve],
    ['Player', 'Rest', tap('Skip'), tap('Skip')],
    ['Player', 'of 8', tap('Skip')],
    ['Player', 'End this workout?', tap('Quit workout')],
    // The shortcut has no view of its own: here it leads back to the paused player.
    [
      'StartWorkout',
      /^Paused$/,
      tap('Finish later'),
      (phone) => phone.sees('Workout paused'),
      (phone) => phone.openLink('glp1coach://start-workout'),
    ],
    ['Feedback', 'Workout complete', tap('Resume'), playToEnd],
    ['PlanReview', 'Do this again', visit('/plans/plan')],
    ['Moves', 'Filters', visit('/moves')],
    ['Moves', 'Only moves that suit me', tap('Filters')],
    ['Move', 'How to do it', close, visit('/moves/chair-sit-to-stand')],
    ['ChairStand', 'Start the timer', visit('/chair-stand')],
  ],

  'the trackers': [
    ['Progress', 'Daily average', openWithHistory, openTab('Progress')],
    ['Workouts', 'Just right', visit('/workouts')],
    ['Weights', 'Entries', visit('/weights')],
    ['Measurements', 'Entries', visit('/measurements')],
    ['AddMeasurement', 'level with your navel', visit('/add-measurement')],
    ['Steps', 'Daily average', visit('/steps')],
    ['AddSteps', "The whole day's total", visit('/add-steps')],
    ['Injections', /^Fridays at/, visit('/injections')],
    ['InjectionSchedule', 'Clear schedule', visit('/injection-schedule')],
    ['LogInjection', 'Last logged', visit('/log-injection')],
    ['AddWeight', 'Enter a weight from', visit('/add-weight'), type('Weight', '400'), tap('Save')],
    ['AddWeight', 'Leave without saving?', tap(/^(Back|Close)$/)],
  ],

  'settings, the coach and Pro': [
    ['Settings', 'Your data', openWithHistory, openTab('Settings')],
    ['Settings', 'Weekly goal', tap(/^Your week/)],
    ['EditGoals', 'Water goal', close, visit('/settings/goals')],
    ['EditWorkouts', 'Preferred session length', visit('/settings/workouts')],
    ['EditLimits', 'Go easy on', visit('/settings/limitations')],
    ['Disclaimer', 'Not a medical device', visit('/settings/disclaimer')],
    ['Export', 'For an appointment', visit('/export')],
    ['Import', 'Choose a file', visit('/import')],
    [
      'Import',
      'Line 4',
      (phone) => chooseFile(phone, 'test/import/samples/openscale-v2.csv'),
      choose('Kilograms'),
    ],
    ['DeleteData', 'What is deleted', visit('/delete-data')],
    ['SignIn', 'Email me a link', visit('/account')],
    ['CreateAccount', 'when you change phones', visit('/create-account')],
    ['Paywall', 'Billing starts today', visit('/pro')],
    ['Coach', 'emergency services', visit('/coach'), tell('chest pain')],
    ['PlanReview', 'Before you start', visit('/plans/plan'), tap('Approve')],
    [
      'Coach',
      'Your free trial has ended',
      close,
      (phone) => phone.advanceClock(8 * DAY_MS),
      visit('/coach'),
    ],
  ],
};
