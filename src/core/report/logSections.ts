import type { Exercise } from '#core/catalog/exercise.ts';
import { formatLoad } from '#core/session/dumbbells.ts';
import { minutesDoneIn } from '#core/session/workDone.ts';
import { stepSummary } from '#core/steps/stepSummary.ts';
import type { Day } from '#core/time/day.ts';
import { formatClockTime, formatFullDate } from '#core/time/format.ts';
import { type Effort, strengthTrends } from '#core/training/strengthTrends.ts';
import { capitalised, counted, formatCount } from '#core/words.ts';
import { figures, heading, type Mark, nothingLogged, table } from './marks.ts';
import type { Report } from './report.ts';

/** Thirteen weekly injections are the 90 days between most appointments. */
const INJECTIONS_LISTED = 13;
const STRENGTH_ROWS = 5;

export function injectionSection({ injections }: Report, top: number): Mark[] {
  const title = 'Injections';
  if (injections.length === 0) return nothingLogged(top, title);

  const listed = injections.slice(-INJECTIONS_LISTED).reverse();
  const rows = listed.map(({ taken, site, side, dose }) => [
    formatFullDate(taken.date),
    taken.time ? formatClockTime(taken.time) : '',
    capitalised([side, site].filter(Boolean).join(' ')),
    dose ?? '',
  ]);
  const total = `${formatCount(injections.length)} logged`;
  const isWhole = listed.length === injections.length;
  const doseColumn = listed.some(({ dose }) => dose) && { 'Dose, as entered': 0.49 };
  return [
    ...heading(top, title, isWhole ? total : `The latest ${listed.length} of ${total}`),
    ...table(top, { Date: 0.17, Time: 0.14, Site: 0.2, ...doseColumn }, rows),
  ];
}

export function activitySection({ sessions, steps, today }: Report, top: number): Mark[] {
  const title = 'Activity';
  if (sessions.length + steps.length === 0) return nothingLogged(top, title);

  const facts: [string, string][] = [
    [formatCount(sessions.length), 'Workouts completed'],
    [formatCount(minutesDoneIn(sessions)), 'Minutes in workouts'],
  ];
  if (steps.length > 0) {
    const { average, daysMet } = stepSummary(steps, today);
    facts.push(
      [formatCount(average), 'Average steps a day'],
      [`${formatCount(daysMet)} of ${formatCount(steps.length)}`, 'Counted days at step goal'],
    );
  }
  return [...heading(top, title), ...figures(top, facts)];
}

function onDay(text: string, day: Day): string {
  return `${text} (${formatFullDate(day)})`;
}

export function strengthSection({ sessions, chairStands, profile }: Report, top: number): Mark[] {
  const title = 'Strength';

  function describe({ measure }: Exercise, { amount, loadKg, date }: Effort): string {
    const load = loadKg === undefined ? '' : `, ${formatLoad(loadKg, profile.weightUnit)}`;
    return onDay(counted(amount, measure === 'reps' ? 'rep' : 'second') + load, date);
  }

  const stands = [chairStands[0], chairStands.at(-1)].flatMap((entry) =>
    entry ? onDay(counted(entry.count, 'stand'), entry.date) : [],
  );
  const rows = strengthTrends(sessions).map(({ exercise, first, latest }) => [
    exercise.name,
    describe(exercise, first),
    describe(exercise, latest),
  ]);
  const remark = rows.length > 0 ? 'One set of each of the most practised moves' : '';
  if (stands.length > 0) rows.unshift(['30-second chair stand, self-counted', ...stands]);
  if (rows.length === 0) return nothingLogged(top, title);

  return [
    ...heading(top, title, remark),
    ...table(top, { Move: 0.36, First: 0.32, Latest: 0.32 }, rows.slice(0, STRENGTH_ROWS)),
  ];
}
