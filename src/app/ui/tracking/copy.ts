import type { ChartSpan } from '#core/charts/span.ts';
import { counted } from '#core/words.ts';

const MAX_COUNTED_DAYS = 120;
const MAX_COUNTED_MONTHS = 36;
const DAYS_PER_YEAR = 365.25;
const MONTHS_PER_YEAR = 12;

function lengthOf(days: number): string {
  if (days <= MAX_COUNTED_DAYS) return counted(days, 'day');
  const years = days / DAYS_PER_YEAR;
  const months = Math.round(years * MONTHS_PER_YEAR);
  return months <= MAX_COUNTED_MONTHS
    ? counted(months, 'month')
    : counted(Number(years.toFixed(1)), 'year');
}

export const copy = {
  weekday: 'Injection day',
  noWeekday: 'Not now',
  time: 'Injection time',
  unit: 'Unit',
  date: 'Date',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  deleteEntry: 'Delete this entry',
  trend: 'Trend',
  goal: (amount: string) => `Goal ${amount}`,
  span: (span: ChartSpan) => (span === 'all' ? 'All' : `${span} days`),
  nothingIn: (span: ChartSpan) =>
    span === 'all' ? 'Nothing is logged yet.' : `Nothing is logged in the last ${span} days.`,
  enteredAs: (amount: string) => `entered as ${amount}`,
  oneEntry: 'One entry in this period.',
  change: (change: string, days: number) =>
    `${change} ${days === 0 ? 'within one day' : `over ${lengthOf(days)}`}.`,
  spokenChart: (name: string, ends: string[], sentence: string) =>
    `${name} chart: ${ends.join(' to ')}. ${sentence}`,
  amountOn: (amount: string, date: string) => `${amount} on ${date}`,
};
