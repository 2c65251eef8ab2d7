import type { Preferences } from '#core/plan/preferences.ts';
import type { Weekday } from '#core/time/day.ts';
import { shortWeekday, WEEKDAY_NAMES } from '#core/time/format.ts';
import type { Activity, WeekDay, WeekPlan } from '#core/training/week.ts';
import { counted, dotted, listed, plural } from '#core/words.ts';

const ACTIVITIES: Record<Activity, string> = {
  strength: 'Strength',
  gentle: 'Gentle',
  rest: 'Rest',
};

const TODAY_SUITS: Record<Activity, string> = {
  strength: 'Today suits a strength workout.',
  gentle: 'Today suits gentle movement.',
  rest: 'Today can be a rest day.',
};

export const copy = {
  title: 'This week',
  edit: 'Edit your week',
  activities: ACTIVITIES,
  low: 'Low',
  figure: ({ workoutsDone, goal }: WeekPlan) =>
    workoutsDone > goal ? `${workoutsDone}` : `${workoutsDone} of ${goal}`,
  caption: ({ workoutsDone, goal, minutesDone }: WeekPlan) =>
    dotted(
      plural(Math.max(workoutsDone, goal), 'workout'),
      minutesDone > 0 && counted(minutesDone, 'minute'),
    ),
  noStreak: 'A walk or a workout can start a new streak.',
  dayName: ({ weekday }: WeekDay, isToday: boolean) =>
    `${WEEKDAY_NAMES[weekday]}${isToday ? ', today' : ''}`,
  dayDetail: ({ activity, isDone, isLow, isBusy }: WeekDay) =>
    [ACTIVITIES[activity], isDone && 'done', isLow && 'low day', isBusy && 'busy day']
      .filter(Boolean)
      .join(', '),
  outlook(today: WeekDay, nextStrength: WeekDay | undefined) {
    const first = today.isDone ? "Today's workout is done." : TODAY_SUITS[today.activity];
    const isStrengthNow = today.activity === 'strength' && !today.isDone;
    return nextStrength && !isStrengthNow
      ? `${first} Next strength day: ${WEEKDAY_NAMES[nextStrength.weekday]}.`
      : first;
  },
  offer: {
    title: 'A pattern in your check-ins',
    message: (days: readonly Weekday[]) =>
      `Your energy is often low on ${listed(days.map((day) => `${WEEKDAY_NAMES[day]}s`))}. Keep them for gentle movement?`,
    accept: 'Mark as low days',
    decline: 'No thanks',
  },
  settings: {
    title: 'Your week',
    summary: ({ weeklyWorkoutGoal, lowDays }: Preferences) =>
      dotted(
        counted(weeklyWorkoutGoal, 'workout'),
        lowDays.length > 0
          ? `Low on ${listed([...lowDays].sort().map(shortWeekday))}`
          : 'No low days',
      ),
    goal: 'Weekly goal',
    goalValue: (count: number) => counted(count, 'workout'),
    lowDays: 'Low days',
    lowDaysHint: (injectionDay: Weekday | undefined) =>
      `Days when you often feel flat or queasy get gentle movement.${injectionDay ? ` Your injection day is ${WEEKDAY_NAMES[injectionDay]}.` : ''}`,
    busyDays: 'Busy days',
    busyDaysHint: 'No workout is suggested on these days.',
    done: 'Done',
  },
};
