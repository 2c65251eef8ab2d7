import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { createApp } from '#app/createApp.tsx';
import { momentOf } from '#app/data/moment.ts';
import { openStore } from '#app/data/store/openStore.ts';
import { proposePlan, approvePlan } from '#app/data/workout/plans.ts';
import { STACK_SCREENS } from '#app/navigation/screens/all.ts';
import { TabBar } from '#app/navigation/TabBar.tsx';
import { addSampleHistory } from '#dev/scenarios/sampleHistory.ts';
import { SAMPLE_WORKOUT } from '#test/support/sampleWorkout.ts';
import { offlinePorts } from './offlinePorts.ts';
import { phoneFaults } from './phoneFaults.ts';

const TABS = ['Today', 'Coach', 'Progress', 'Settings'];
const STEP_MS = 100;
const SAMPLE_DAYS = 14;
const LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
/** This one only passes the member on. */
const LEADS_TO = { StartWorkout: 'PlanReview' };

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
afterEach(() => complaints.forEach((spy) => spy.mockClear()));

function asksForMeasures({ type, props }) {
  return type === 'View' ? props.onLayout : type === 'RNCSafeAreaProvider';
}

/** Gives each view that asks for it the size, or the safe area, that the native side would. */
function layOut(measured) {
  const asking = screen.UNSAFE_root.findAll(asksForMeasures);
  for (const view of asking.filter((candidate) => !measured.has(candidate))) {
    measured.add(view);
    if (view.type === 'View') {
      fireEvent(view, 'layout', { nativeEvent: { layout: LAYOUT }, persist: () => undefined });
    } else {
      fireEvent(view, 'insetsChange', { nativeEvent: { frame: LAYOUT, insets: INSETS } });
    }
  }
}

/** Runs reads, timers and layout until the tree stops changing. */
async function settle() {
  const measured = new Set();
  const treeSize = () => screen.UNSAFE_root.findAll(() => true).length;
  let sizeBefore;
  do {
    sizeBefore = treeSize();
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
    await act(async () => layOut(measured));
  } while (treeSize() !== sizeBefore);
}

async function mount(ports) {
  const App = createApp(ports);
  await renderAsync(<App />);
  await settle();
}

function expectSoundScreen(ports) {
  expect(ports.reported).toEqual([]);
  expect([screen.toJSON()].flat().flatMap(phoneFaults)).toEqual([]);
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(0);
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
}

/** Stores a member's history, and gives the parameters of the screen that is about to open. */
async function prepareFor(name, ports) {
  const { records } = await openStore(ports);
  await addSampleHistory(records, ports.clock, SAMPLE_DAYS);
  const [done] = await records.latest('plan', 1, { facet: 'completed' });
  const planId = await proposePlan(records, {
    ...momentOf(ports.clock),
    source: 'chat',
    reason: 'A steady day.',
    workout: SAMPLE_WORKOUT,
  });
  if (name === 'Player') await approvePlan(records, planId, SAMPLE_WORKOUT);

  return {
    PlanReview: { planId },
    Player: { planId },
    Feedback: { planId: done.id },
    Move: { exerciseId: SAMPLE_WORKOUT.items[0].exerciseId },
  }[name];
}

test('Onboarding', async () => {
  const ports = offlinePorts();
  await mount(ports);
  expectSoundScreen(ports);
});

test.each([...TABS, ...STACK_SCREENS.map(({ name }) => name)])('%s', async (name) => {
  const ports = offlinePorts();
  let showing = 'Today';
  ports.crashes.visit = (route) => (showing = route);
  const params = await prepareFor(name, ports);
  await mount(ports);

  const { navigation, state } = screen.UNSAFE_getByType(TabBar).props;
  expect(state.routeNames).toEqual(TABS);
  await act(async () => navigation.navigate(name, params));
  await settle();

  expect(showing).toBe(LEADS_TO[name] ?? name);
  expectSoundScreen(ports);
});
