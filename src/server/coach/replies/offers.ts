import type { CoachRequest } from '#core/api/coach.ts';
import type { Offer } from '#core/coach/conversation.ts';
import { has, inSameSentence, marksOf, wordsOf } from '#core/language/marks.ts';
import { NO_LIMITS } from '#core/limits/limits.ts';
import type { Preferences } from '#core/plan/preferences.ts';
import { WEEKDAYS, type Weekday } from '#core/time/day.ts';
import { WEEKDAY_NAMES } from '#core/time/format.ts';
import { counted, listed } from '#core/words.ts';
import { countIn } from '../understanding/length.ts';
import type { CoachReading, Message } from '../understanding/message.ts';
import { ANY_WORKOUT, type WorkoutRequest } from '../understanding/request.ts';
import { withinPlanLengths } from './followUp.ts';
import { GEAR_WORDS, jointWords, moveWords } from './sayBack.ts';

const MAX_MOVES_OFFERED = 4;

interface Said extends WorkoutRequest {
  reading: CoachReading;
  isForGood: boolean;
}

type Offering = (said: Said, preferences: Preferences) => Offer | null;

function newIn<Item>(items: readonly Item[] | undefined, saved: readonly Item[]): Item[] {
  return (items ?? []).filter((item) => !saved.includes(item));
}

function dayWords(days: readonly Weekday[]): string {
  return listed(days.map((day) => `${WEEKDAY_NAMES[day]}s`));
}

const hideMoves: Offering = ({ wishes, isForGood }, { hiddenMoves }) => {
  const moves = newIn(wishes.without, hiddenMoves).slice(0, MAX_MOVES_OFFERED);
  if (!isForGood || moves.length === 0) return null;
  return {
    label: `Always leave out ${listed(moves.map(moveWords))}`,
    change: { hiddenMoves: moves },
  };
};

const saveGear: Offering = ({ wishes, reading, isForGood }, { gear }) => {
  const added = newIn(wishes.equipment, gear);
  if (added.length === 0 || !(isForGood || has(reading, 'acquired'))) return null;
  return {
    label: `Add the ${listed(added.map((item) => GEAR_WORDS[item]))} to my equipment`,
    change: { gear: added },
  };
};

const markDays: Offering = ({ wishes, reading, isForGood }, { lowDays, busyDays }) => {
  const busy = marksOf(reading, 'busy');
  const named = marksOf(reading, 'weekday').filter(
    (mark) =>
      // "Tuesdays" is every week; "Tuesday" is only the next one.
      (isForGood || wordsOf(reading, mark).some(({ text }) => /(day|end)s$/.test(text))) &&
      (busy.length === 0 || busy.some((cue) => inSameSentence(reading, cue, mark))),
  );
  const days = WEEKDAYS.filter((day) => named.some(({ value }) => Number(value) === day));

  const added = newIn(days, busy.length > 0 ? busyDays : lowDays);
  if (added.length === 0) return null;
  if (busy.length > 0) {
    return { label: `Keep ${dayWords(added)} free`, change: { busyDays: added } };
  }
  if (wishes.effort !== 'lighter') return null;
  return {
    label: `Mark ${dayWords(added)} as low days`,
    change: { lowDays: added },
  };
};

const setWeeklyGoal: Offering = ({ reading }, { weeklyWorkoutGoal }) => {
  const [mark] = marksOf(reading, 'timesAWeek');
  const goal = WEEKDAYS.find((count) => mark && count === countIn(reading, mark));
  if (!goal || goal === weeklyWorkoutGoal) return null;
  return {
    label: `Aim for ${counted(goal, 'workout')} a week`,
    change: { weeklyWorkoutGoal: goal },
  };
};

const saveLimits: Offering = ({ wishes: { protect, position }, isForGood }, { limits }) => {
  if (!isForGood) return null;

  const joints = newIn(protect, limits.protect);
  if (joints.length > 0) {
    return {
      label: `Always go easy on my ${jointWords(joints)}`,
      change: { limits: { ...NO_LIMITS, protect: joints } },
    };
  }

  if (position === 'seated' && limits.position !== 'seated') {
    return { label: 'Always keep me seated', change: { limits: { ...NO_LIMITS, position } } };
  }
  if (position === 'no_floor' && limits.position === null) {
    return {
      label: 'Always keep me off the floor',
      change: { limits: { ...NO_LIMITS, position } },
    };
  }
  return null;
};

const saveLength: Offering = ({ length, isForGood }, preferences) => {
  if (!isForGood || length === null || length === 'brief' || !('minutes' in length)) return null;

  const sessionMinutes = withinPlanLengths(length.minutes);
  if (sessionMinutes === preferences.sessionMinutes) return null;
  return { label: `Make ${sessionMinutes} minutes my usual length`, change: { sessionMinutes } };
};

const OFFERINGS = [hideMoves, saveGear, markDays, setWeeklyGoal, saveLimits, saveLength];

/** A wish that sounds lasting is offered as a preference. Nothing is saved without a tap. */
export function offerFor(
  { meant: reading }: Message,
  asked: WorkoutRequest | null,
  { preferences }: CoachRequest,
): Offer | null {
  if (!has(reading, 'forGood', 'acquired', 'weekday', 'timesAWeek')) return null;

  const said = { ...(asked ?? ANY_WORKOUT), reading, isForGood: has(reading, 'forGood') };
  return OFFERINGS.map((offering) => offering(said, preferences)).find(Boolean) ?? null;
}
