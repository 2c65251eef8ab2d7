import { addDays, type Day, daysIn, type Weekday, weekdayOf, weekOf } from '#core/time/day.ts';
import {
  checkInOn,
  gentleCause,
  MAX_STRENGTH_DAYS,
  type TrainingDay,
  workoutsThisWeek,
} from './readiness.ts';

export type Activity = 'strength' | 'gentle' | 'rest';

export interface WeekDay {
  date: Day;
  weekday: Weekday;
  /** What was done on a day that is over or has had its workout; otherwise what is suggested. */
  activity: Activity;
  isDone: boolean;
  isLow: boolean;
  isBusy: boolean;
}

export interface WeekPlan {
  /** Monday to Sunday. */
  days: WeekDay[];
  goal: number;
  workoutsDone: number;
  minutesDone: number;
}

function activityDone(day: Day, { history }: TrainingDay): Activity {
  const workouts = history.workouts.filter(({ date }) => date === day);
  if (workouts.length === 0) return 'rest';
  return workouts.some(({ groups }) => groups.length > 0) ? 'strength' : 'gentle';
}

function suitsStrength({ date, isLow }: WeekDay, member: TrainingDay): boolean {
  if (date !== member.today) return !isLow;
  return gentleCause(member, checkInOn(date, member.history)?.energy) === null;
}

/**
 * This week as it has gone, and the rest of it as it could go. Strength takes the earliest days
 * that suit it, 48 hours apart, so a missed day moves the work along and leaves no mark.
 */
export function weekPlan(member: TrainingDay): WeekPlan {
  const { today, preferences } = member;
  const goal = preferences.weeklyWorkoutGoal;
  const week = weekOf(today);
  const done = workoutsThisWeek(member);

  const days = daysIn(week).map((date): WeekDay => {
    const weekday = weekdayOf(date);
    const activity = activityDone(date, member);
    const isLow = preferences.lowDays.includes(weekday);
    const isBusy = preferences.busyDays.includes(weekday);
    return { date, weekday, activity, isDone: activity !== 'rest', isLow, isBusy };
  });
  const isOpen = (day: WeekDay) => day.date >= today && day.activity === 'rest' && !day.isBusy;
  const count = (isCounted: (day: WeekDay) => boolean) => days.filter(isCounted).length;

  let dayBefore = activityDone(addDays(week.from, -1), member);
  for (const day of days) {
    const isWanted =
      count(({ activity }) => activity === 'strength') < Math.min(goal, MAX_STRENGTH_DAYS);
    if (isWanted && isOpen(day) && dayBefore !== 'strength' && suitsStrength(day, member)) {
      day.activity = 'strength';
    }
    if (isOpen(day) && !suitsStrength(day, member)) day.activity = 'gentle';
    dayBefore = day.activity;
  }

  const planned = count(({ activity, isDone }) => activity !== 'rest' && !isDone);
  const shortOfGoal = Math.max(0, goal - done.length - planned);
  for (const day of days.filter(isOpen).slice(0, shortOfGoal)) day.activity = 'gentle';

  const minutesDone = done.reduce((sum, { minutes }) => sum + minutes, 0);
  return { days, goal, workoutsDone: done.length, minutesDone };
}
