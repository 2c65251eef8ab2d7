import type { CoachRequest } from '#core/api/coach.ts';
import { sumOf } from '#core/lists.ts';
import { addDays, type Day, daysBetween } from '#core/time/day.ts';
import { formatClockTime, formatDay, WEEKDAY_NAMES } from '#core/time/format.ts';
import { weekPlan, type Activity } from '#core/training/week.ts';
import { formatAmount, formatDifference } from '#core/units/formatAmount.ts';
import { counted, formatCount, listed } from '#core/words.ts';
import type { RecordTopic } from '../understanding/vocabulary/questions.ts';
import { sentences } from './reply.ts';
import { strengthAnswer } from './strengthAnswer.ts';

const STREAK_RULE = 'A day counts when you finish a workout or meet your step goal.';

/** "today", "yesterday", "on Mon 4 Jan" */
function when(day: Day, today: Day): string {
  const name = formatDay(day, today);
  return Math.abs(daysBetween(day, today)) <= 1 ? name.toLowerCase() : `on ${name}`;
}

function workouts(request: CoachRequest): string {
  const { lastWorkoutOn } = request.history;
  if (lastWorkoutOn === null) return 'No workouts yet. Ten minutes is a good first one.';

  const { goal, workoutsDone, minutesDone } = weekPlan(request);
  const done = `${counted(workoutsDone, 'workout')} and ${counted(minutesDone, 'minute')}`;
  return sentences(
    workoutsDone === 0
      ? `No workouts yet this week, and your goal is ${goal}.`
      : `This week you have done ${done}, with a goal of ${counted(goal, 'workout')}.`,
    `Your last one was ${when(lastWorkoutOn, request.today)}.`,
  );
}

function streak({ facts: { streakDays } }: CoachRequest): string {
  return streakDays === 0
    ? 'A walk or a workout can start a new streak.'
    : `Your streak is ${counted(streakDays, 'day')}.`;
}

function steps({ history, today, facts }: CoachRequest): string {
  const days = history.steps
    .filter(({ date }) => date >= addDays(today, -1))
    .map(({ date, steps: count, goal }) => {
      const against = count >= goal ? 'which met your goal of' : 'toward your goal of';
      return `${formatDay(date, today)}: ${counted(count, 'step')}, ${against} ${formatCount(goal)}.`;
    });
  const total = sumOf(history.steps, (day) => day.steps);
  const average = Math.round(total / history.steps.length);

  if (history.steps.length === 0) {
    return `I have no steps for the last week. Your goal is ${formatCount(facts.stepGoal)} a day.`;
  }
  return sentences(...days, `Your daily average over the last week is ${formatCount(average)}.`);
}

function weight({ facts: { weighIns, weightUnit, goalWeightKg }, today }: CoachRequest): string {
  if (!weighIns) return 'No weight is logged yet. You can add your first one in Progress.';

  const { first, latest } = weighIns;
  const change = formatDifference(latest.kg - first.kg, weightUnit);
  const direction = latest.kg < first.kg ? 'down' : 'up';
  const days = daysBetween(first.date, latest.date);
  const toGoal =
    goalWeightKg !== null &&
    latest.kg > goalWeightKg &&
    formatDifference(latest.kg - goalWeightKg, weightUnit);

  return sentences(
    `You logged ${formatAmount(latest.kg, weightUnit)} ${when(latest.date, today)}.`,
    days > 0 &&
      `That is ${change ? `${direction} ${change}` : 'unchanged'} over ${counted(days, 'day')}.`,
    toGoal && `Your goal is ${toGoal} away.`,
  );
}

function water({ facts: { glassesToday, waterGoalGlasses } }: CoachRequest): string {
  return waterGoalGlasses === null
    ? 'You have no water goal. Set one in Settings, and a counter appears on Today.'
    : `You have logged ${glassesToday} of ${waterGoalGlasses} glasses today.`;
}

/** Only what was logged and scheduled. When to inject is never the coach's to say. */
function injection({ facts: { lastInjection: last, injectionSlot: slot }, today }: CoachRequest) {
  const place = last?.site ? `, in your ${sentences(last.side, last.site)}` : '';
  return sentences(
    last
      ? `Your last logged injection was ${when(last.date, today)}${place}.`
      : 'No injection is logged yet.',
    slot && `Your schedule says ${WEEKDAY_NAMES[slot.weekday]}s at ${formatClockTime(slot.time)}.`,
  );
}

function schedule(request: CoachRequest): string {
  const ahead = weekPlan(request).days.filter((day) => day.date >= request.today && !day.isDone);
  const daysOf = (activity: Activity, name: string) => {
    const days = ahead.filter((day) => day.activity === activity);
    const names = days.map(({ weekday }) => WEEKDAY_NAMES[weekday]);
    return days.length > 0 ? `${name} on ${listed(names)}` : [];
  };
  const suggested = [daysOf('strength', 'strength'), daysOf('gentle', 'gentle movement')].flat();

  return sentences(
    'Two or three strength days a week is plenty, with a day between them, at any hour that suits you.',
    suggested.length > 0
      ? `For the rest of this week I suggest ${suggested.join(', and ')}.`
      : 'Nothing more is planned for this week.',
  );
}

function progress(request: CoachRequest): string {
  return sentences(
    workouts(request),
    request.facts.streakDays > 0 && streak(request),
    request.facts.weighIns && weight(request),
  );
}

export const RECORD_ANSWERS: Record<RecordTopic, (request: CoachRequest) => string> = {
  progress,
  strength: strengthAnswer,
  workouts,
  streak: (request) => `${streak(request)} ${STREAK_RULE}`,
  steps,
  weight,
  water,
  injection,
  schedule,
};
