import { UNKNOWN_TIME } from '#core/injections/taken.ts';
import { eachInSlices, type Pace, partOf } from '#core/pace.ts';
import { MAX_NOTE_LENGTH } from '#core/records/defineKind.ts';
import type { Value } from '#core/records/kinds.ts';
import { MAX_DOSE_LENGTH } from '#core/records/kinds/injection.ts';
import {
  type ClockTime,
  type Day,
  daysBetween,
  instantAt,
  MINUTE_MS,
  WEEKDAYS,
} from '#core/time/day.ts';
import { problemWithLoggedDay } from '#core/time/loggedDay.ts';
import { clipped } from '../clipped.ts';
import { reasons, refusals, type Skipped, UnusableFile } from '../problems.ts';
import { storedAmount } from './amounts.ts';
import { dayIn } from './dateOrder.ts';
import { type Answers, type Choices, choose, type Question } from './questions.ts';
import type { Sheet } from './readSheet.ts';
import type { Written } from './readTable.ts';
import { measuredBy, type WrittenAmount } from './rowAmounts.ts';
import type { InjectionDetails } from './rowInjections.ts';
import { UTC } from './rowZones.ts';
import { remembering } from './words.ts';
import { type ZoneClock, zoneClock } from './zoneClock.ts';

export interface History {
  weights: Omit<Value<'weight'>, 'createdAt'>[];
  measurements: Omit<Value<'measurement'>, 'createdAt'>[];
  injections: (InjectionDetails & Pick<Value<'injection'>, 'taken'>)[];
}

export interface Settled {
  questions: Question[];
  /** Null until every question has an answer. */
  history: History | null;
  skipped: Skipped[];
}

export interface Setting {
  zone: string;
  today: Day;
  answers: Answers;
}

interface LocalMoment {
  date: Day;
  time: ClockTime | null;
}

const LAST_DAY = '9998-12-31';

/** Gives the reader of when an entry was, on the member's own clock. */
function momentReader(choices: Choices, own: ZoneClock): (entry: Written) => LocalMoment | null {
  const clockOf = remembering(zoneClock);

  return ({ date, clock, zone }) => {
    const order = choices.dateOrders.find((candidate) => dayIn(date, candidate));
    const day = order && dayIn(date, order);
    if (!day || problemWithLoggedDay(day, LAST_DAY)) return null;
    if (!clock) return { date: day, time: null };

    const { time, offsetMinutes } = clock;
    if (offsetMinutes !== null) {
      return own.wallClockAt(Date.parse(`${day}T${time}:00Z`) - offsetMinutes * MINUTE_MS);
    }
    const name = zone.mayBeUtc && choices.areTimesUtc ? UTC : zone.name;
    return name ? own.wallClockAt(clockOf(name).epochAt(day, time)) : { date: day, time };
  };
}

/** Gives the reason if the amount cannot be added. */
function addAmount(
  history: History,
  written: WrittenAmount,
  moment: LocalMoment,
  choices: Choices,
) {
  const { subject, text, amount, source } = written;
  if (source !== null && source !== choices.weightColumn) return undefined;
  const measured = measuredBy(written);
  if (!amount) return reasons.badAmount(text, measured);

  const unit = amount.unit ?? choices.units[measured];
  const stored = storedAmount(amount, measured, unit);
  if (subject === 'weight') {
    const typedIn = unit === 'lb' || unit === 'st' ? unit : 'kg';
    if (stored === undefined) return reasons.outOfRange(text, measured, typedIn);
    history.weights.push({ ...moment, kg: stored, typedIn });
  } else {
    const typedIn = unit === 'in' ? unit : 'cm';
    if (stored === undefined) return reasons.outOfRange(text, measured, typedIn);
    history.measurements.push({ date: moment.date, kind: subject, cm: stored, typedIn });
  }
  return undefined;
}

function injectionAt(details: InjectionDetails, moment: LocalMoment, zone: ZoneClock) {
  const { site, side, dose, note } = details;
  return {
    taken: { ...moment, at: instantAt(zone.epochAt(moment.date, moment.time ?? UNKNOWN_TIME)) },
    site,
    side,
    dose: dose && clipped(dose, MAX_DOSE_LENGTH),
    note: note && clipped(note, MAX_NOTE_LENGTH),
  };
}

function hasThreeInOneWeek(days: readonly Day[]): boolean {
  return days.slice(2).some((day, index) => daysBetween(days[index] ?? day, day) < WEEKDAYS.length);
}

/** Turns what a file says into entries in kilograms, centimetres and the member's own time. */
export async function settle(sheet: Sheet, setting: Setting, pace: Pace): Promise<Settled> {
  const { today, answers } = setting;
  const choices = await choose(sheet.entries, answers, today, partOf(pace, 0, 0.3));
  const { questions } = choices;
  if (questions.some(({ chosen }) => chosen === null)) {
    return { questions, history: null, skipped: [] };
  }

  const zone = zoneClock(setting.zone);
  const localMoment = momentReader(choices, zone);
  const history: History = { weights: [], measurements: [], injections: [] };

  const doseDays = new Set<Day>();
  await eachInSlices(sheet.entries, partOf(pace, 0.3, 0.4), (entry) => {
    const isImplied = entry.what.subject === 'injection' && entry.what.isImplied;
    const moment = isImplied && localMoment(entry);
    if (moment) doseDays.add(moment.date);
  });
  const isDoseRepeated = hasThreeInOneWeek([...doseDays].sort());

  function add(entry: Written): string | undefined {
    const { what, date, person } = entry;
    if (person && person !== choices.person) return reasons.otherPerson(person);
    const moment = localMoment(entry);
    if (!moment) return reasons.badDate(date.text);
    if (moment.date > today) return reasons.future(date.text);

    if (what.subject !== 'injection') return addAmount(history, what, moment, choices);
    if (what.isImplied && isDoseRepeated) return reasons.dailyDose;
    history.injections.push(injectionAt(what, moment, zone));
    return undefined;
  }

  const lines = [...sheet.skipped];
  await eachInSlices(sheet.entries, partOf(pace, 0.4, 1), (entry) => {
    const reason = add(entry);
    if (reason) lines.push({ line: entry.line, reason });
  });
  const skipped = lines
    .sort((a, b) => a.line - b.line)
    .map(({ line, reason }) => ({ place: `${sheet.counted} ${line}`, reason }));

  if (history.weights.length + history.measurements.length + history.injections.length === 0) {
    throw new UnusableFile(skipped[0] ? refusals.nothingUsable(skipped[0]) : refusals.noEntries);
  }
  return { questions, history, skipped };
}
