import fc from 'fast-check';
import { isStrength } from '#core/catalog/groups.ts';
import { amountOf, rangeOf } from '#core/plan/amounts.ts';
import { constraintsFor } from '#core/plan/constraints.ts';
import { lighten } from '#core/plan/lighten.ts';
import { loadFactor } from '#core/plan/loads.ts';
import { mainMoves } from '#core/plan/plannedMoves.ts';
import { swapChoices, swapMove } from '#core/plan/swap.ts';
import type { Energy, Wishes } from '#core/plan/wishes.ts';
import type { Workout } from '#core/plan/workout.ts';
import type { Value } from '#core/records/kinds.ts';
import type { Rating } from '#core/records/kinds/feedback.ts';
import { addDays, type Day, weekdayOf } from '#core/time/day.ts';
import { RECENT_DAYS, type TrainingHistory } from '#core/training/history.ts';
import type { Session } from '#core/training/sessions.ts';
import { SESSIONS_READ, summariseTraining } from '#core/training/summarise.ts';
import { weekPlan } from '#core/training/week.ts';
import { anyWishes, mostly } from './arbitraries.ts';
import type { Person } from './people.ts';
import { completed, MONDAY, propose } from './requests.ts';

export const WEEKS = 12;

/** One workout, from the request to the rating. */
export interface Visit {
  person: Person;
  date: Day;
  week: number;
  history: TrainingHistory;
  wishes: Wishes;
  energy: Energy | undefined;
  /** Undefined where the coach itself chooses a short plan: an extra, or a drained day. */
  askedMinutes: number | undefined;
  proposed: Workout;
  reason: string;
  /** After the member's swap or Lighter, if there was one. */
  done: Workout;
  rating: Rating;
}

const oneIn = (count: number) => mostly(false, count, fc.constant(true));

const anyDay = fc.record({
  followsStrip: mostly(true, 8, fc.constant(false)),
  feelsLikeIt: fc.boolean(),
  checksIn: fc.boolean(),
  energy: fc.constantFrom<Energy>(2, 3, 3, 3, 3, 4, 4, 4, 4, 5),
  lowEnergy: fc.constantFrom<Energy>(1, 1, 2, 2, 2, 2, 3, 4),
  minutes: mostly<number | null>(null, 4, fc.constantFrom(5, 10, 15, 20, 30, 45)),
  wishes: mostly<Wishes>({}, 5, anyWishes),
  swap: mostly<[number, number] | null>(null, 5, fc.tuple(fc.nat(), fc.nat())),
  tapsLighter: oneIn(12),
  skipsLastRound: oneIn(15),
  steps: mostly(5000, 2, fc.integer({ min: 500, max: 12_000 })),
  mood: fc.constantFrom(-0.3, -0.1, 0, 0, 0.1, 0.3),
});
type Chance = typeof anyDay extends fc.Arbitrary<infer T> ? T : never;

/** The mean demand of a plan's strength moves, on the scale of a move's level. Null with none. */
export function demandOf(workout: Workout): number | null {
  const demands = mainMoves(workout.items)
    .filter(({ exercise }) => isStrength(exercise))
    .map(({ item, exercise }) => {
      const { start, top } = rangeOf(exercise);
      const throughRange = (amountOf(item, exercise) - start) / (top - start);
      return (
        exercise.level + 0.5 * throughRange + 1.5 * Math.log2(loadFactor(exercise, item.loadKg))
      );
    });
  return demands.length > 0 ? demands.reduce((sum, demand) => sum + demand) / demands.length : null;
}

function ratingOf(workout: Workout, capacity: number): Rating {
  const strain = (demandOf(workout) ?? capacity) - capacity;
  if (strain > 0.5) return 'hard';
  return strain < -0.5 && !workout.eased ? 'easy' : 'right';
}

function reviewed(
  proposed: Workout,
  { preferences }: Person,
  { swap, tapsLighter, wishes }: Chance,
): Workout {
  const constraints = constraintsFor(preferences, wishes);
  let workout = proposed;
  if (swap) {
    const itemIndex = swap[0] % workout.items.length;
    const choices = swapChoices(workout, itemIndex, constraints);
    const choice = choices[swap[1] % choices.length];
    if (choice) workout = swapMove(workout, itemIndex, choice, constraints);
  }
  return (tapsLighter && lighten(workout, constraints)) || workout;
}

/** Twelve weeks of one person, through the same summary, coach and plan rules as the app. */
export function simulate(person: Person): Visit[] {
  const { preferences } = person;
  const chances = fc.sample(anyDay, { numRuns: WEEKS * 7, seed: person.seed, unbiased: true });
  const sessions: Session[] = [];
  const checkIns: Value<'checkIn'>[] = [];
  const steps: TrainingHistory['steps'] = [];
  const injectionDays: Day[] = [];
  const visits: Visit[] = [];
  let { capacity } = person;

  for (const [index, chance] of chances.entries()) {
    const date = addDays(MONDAY, index);
    const week = Math.floor(index / 7);
    if (person.weeksAway.includes(week)) continue;

    const isLow = preferences.lowDays.includes(weekdayOf(date));
    const minutesAvailable = chance.minutes ?? preferences.sessionMinutes;
    const checkIn = chance.checksIn
      ? { date, energy: isLow ? chance.lowEnergy : chance.energy, minutesAvailable }
      : undefined;
    if (checkIn) checkIns.push(checkIn);
    if (weekdayOf(addDays(date, 1)) === (preferences.lowDays[0] ?? 1)) injectionDays.push(date);
    steps.push({ date, steps: chance.steps, goal: 6000 });
    if (!(person.habit === 'strip' ? chance.followsStrip : chance.feelsLikeIt)) continue;

    const log = {
      sessions: sessions.slice(-SESSIONS_READ),
      checkIns: checkIns.slice(-RECENT_DAYS),
      steps: steps.slice(-RECENT_DAYS),
      injectionDays,
    };
    const member = { today: date, preferences, history: summariseTraining(log, date) };
    if (person.habit === 'strip' && weekPlan(member).days[index % 7]?.activity === 'rest') continue;

    const { wishes } = chance;
    const proposal = propose({ ...member, wishes });

    const energy = wishes.energy ?? checkIn?.energy;
    const usualMinutes = energy === 1 ? undefined : preferences.sessionMinutes;
    const done = reviewed(proposal.workout, person, chance);
    const visit: Visit = {
      person,
      date,
      week,
      history: member.history,
      wishes,
      energy,
      askedMinutes:
        wishes.minutes ?? (wishes.extra ? undefined : (checkIn?.minutesAvailable ?? usualMinutes)),
      proposed: proposal.workout,
      reason: proposal.reason,
      done,
      rating: ratingOf(done, capacity + chance.mood),
    };
    visits.push(visit);
    const roundsDone = Math.max(1, done.rounds - Number(chance.skipsLastRound));
    sessions.push(completed(done, date, visit.rating, roundsDone));
    if (demandOf(done) !== null) capacity += person.gain;
  }
  return visits;
}
