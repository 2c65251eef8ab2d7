import { distinct } from '#core/lists.ts';
import type { Pace } from '#core/pace.ts';
import type { Day } from '#core/time/day.ts';
import { formatFullDate } from '#core/time/format.ts';
import { type Amount, type FileUnit, type Measured, storedAmount } from './amounts.ts';
import { dayIn, weighDateOrders } from './dateOrder.ts';
import type { DateOrder } from './moments.ts';
import type { Written } from './readTable.ts';
import { measuredBy, type WrittenAmount } from './rowAmounts.ts';

export type Topic = 'person' | 'weightColumn' | 'weightUnit' | 'lengthUnit' | 'dateOrder' | 'clock';
export type Answers = Partial<Record<Topic, string>>;

export interface Question<T extends string = string> {
  topic: Topic;
  text: string;
  options: { value: T; label: string }[];
  /** The member's answer, or else what the file points to. Null holds up the import. */
  chosen: T | null;
}

export interface Choices {
  questions: Question[];
  person: string | null;
  weightColumn: string | null;
  units: Record<Measured, FileUnit>;
  /** To be tried in turn on each date. */
  dateOrders: DateOrder[];
  /** Of the times that may be either local or UTC. */
  areTimesUtc: boolean;
}

/** More names than this are not a household. */
const MAX_PEOPLE = 24;
const AMOUNTS_SAMPLED = 500;
/** A unit stays possible although a few slips of the finger fit another one better. */
const SHARE_THAT_MUST_FIT = 0.5;

const UNIT_QUESTIONS = {
  weight: {
    topic: 'weightUnit',
    options: [
      { value: 'kg', label: 'Kilograms' },
      { value: 'lb', label: 'Pounds' },
      { value: 'st', label: 'Stones' },
      { value: 'g', label: 'Grams' },
    ],
  },
  measurement: {
    topic: 'lengthUnit',
    options: [
      { value: 'cm', label: 'Centimetres' },
      { value: 'in', label: 'Inches' },
    ],
  },
} as const;

const ORDER_NAMES = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };

function unitQuestion(all: readonly WrittenAmount[], measured: Measured): Question<FileUnit> {
  const written = all.filter((amount) => measuredBy(amount) === measured);
  const bare = written.filter(({ amount }) => amount && !amount.unit).slice(0, AMOUNTS_SAMPLED);
  const fits = (amount: Amount | null, unit: FileUnit) =>
    amount !== null && storedAmount(amount, measured, unit) !== undefined;
  const countFitting = (unit: FileUnit) => bare.filter(({ amount }) => fits(amount, unit)).length;

  const { topic, options: units } = UNIT_QUESTIONS[measured];
  const most = Math.max(1, ...units.map(({ value }) => countFitting(value)));
  const options = units.filter(({ value }) => countFitting(value) >= most * SHARE_THAT_MUST_FIT);
  const [named, otherNamed] = options.filter(({ value }) =>
    written.some(({ amount }) => amount?.unit === value),
  );
  return {
    topic,
    text: `The file names no unit for ${measured}s such as ${bare[0]?.text ?? ''}. Which is it?`,
    options,
    chosen: named && !otherNamed ? named.value : null,
  };
}

function nameQuestion(topic: Topic, text: string, names: readonly (string | null)[]): Question {
  const options = distinct(names).flatMap((name) => (name ? { value: name, label: name } : []));
  return { topic, text, options: options.slice(0, MAX_PEOPLE), chosen: null };
}

function clockQuestion(time: string): Question {
  return {
    topic: 'clock',
    text: `The file has an offset beside times such as ${time}. Which clock are they from?`,
    options: [
      { value: 'local', label: `Local time: it was ${time} where you were` },
      { value: 'utc', label: 'Universal time (UTC)' },
    ],
    chosen: null,
  };
}

/** Asks only where the file can be read in more than one way. */
export async function choose(
  entries: readonly Written[],
  answers: Answers,
  today: Day,
  pace: Pace,
): Promise<Choices> {
  const questions: Question[] = [];

  function ask<T extends string>(question: Question<T>): T | null {
    const { topic, options } = question;
    if (options.length < 2) return options[0]?.value ?? null;
    const chosen = options.find(({ value }) => value === answers[topic])?.value ?? question.chosen;
    questions.push({ ...question, chosen });
    return chosen;
  }

  const amounts = entries.flatMap(({ what }) => (what.subject === 'injection' ? [] : what));
  function askUnit(measured: Measured): FileUnit {
    const { topic, options } = UNIT_QUESTIONS[measured];
    const fitting = ask(unitQuestion(amounts, measured));
    const given = options.find(({ value }) => value === answers[topic]);
    return given?.value ?? fitting ?? options[0].value;
  }

  const people = entries.map((entry) => entry.person);
  const sources = amounts.map(({ source }) => source);
  const person = ask(nameQuestion('person', 'The file has several people. Which is you?', people));
  const weightColumn = ask(nameQuestion('weightColumn', 'Which column is your weight?', sources));
  const units = { weight: askUnit('weight'), measurement: askUnit('measurement') };
  await pace(0);

  const dates = entries.map(({ date }) => date);
  const { possible, likely, example } = await weighDateOrders(dates, today, pace);
  const order =
    example &&
    ask({
      topic: 'dateOrder',
      text: `The order of day and month is not clear. Which date is “${example.text}”?`,
      options: possible.flatMap((value) => {
        const day = dayIn(example, value);
        return day ? { value, label: `${ORDER_NAMES[value]}: ${formatFullDate(day)}` } : [];
      }),
      chosen: likely,
    });

  const dateOrders = order ? [order, ...possible] : possible;
  const openClock = entries.find(
    ({ zone, clock }) => zone.mayBeUtc && clock?.offsetMinutes === null,
  )?.clock;
  const areTimesUtc = openClock ? ask(clockQuestion(openClock.time)) === 'utc' : false;
  return { questions, person, weightColumn, units, dateOrders, areTimesUtc };
}
