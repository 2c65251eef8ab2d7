import { type Unit, UNITS } from '#core/units/units.ts';
import { formatCount } from '#core/words.ts';
import { clipped } from './clipped.ts';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_CSV_LINES = 500_000;
export const MAX_CSV_COLUMNS = 500;

const MAX_QUOTED_LENGTH = 40;

/** Its message is for the member and may quote their file, so it never goes in a crash report. */
export class UnusableFile extends Error {}

/** Something in a file that will not be imported. */
export interface Skipped {
  /** "Line 12" */
  place: string;
  reason: string;
}

const quoted = (text: string) => `“${clipped(text, MAX_QUOTED_LENGTH)}”`;

export const refusals = {
  tooLarge: `This file is over ${MAX_FILE_MEGABYTES} MB. Split it into smaller files, and import each one.`,
  tooLong: `This file has over ${formatCount(MAX_CSV_LINES)} lines. Split it into smaller files, and import each one.`,
  tooWide: (line: number) =>
    `Line ${line} has over ${MAX_CSV_COLUMNS} columns. Remove those that you do not need.`,
  endlessRow: (line: number) =>
    `Line ${line} is too long to be one row. Check that it closes each quotation mark that it opens.`,
  empty: 'This file is empty.',
  notText:
    'This file is not UTF-8 text. If it comes from a spreadsheet, save it as “CSV UTF-8” and choose that file.',
  noHeader:
    'No row of column names was found. The file needs a row such as “Date, Weight (kg)” above its entries, with a date and a weight, a measurement or an injection.',
  noEntries: 'This file has column names, but no weights, measurements or injections under them.',
  nothingUsable: ({ place, reason }: Skipped) =>
    `Nothing in this file can be imported. ${place}: ${reason}`,
  openQuote: (line: number) =>
    `A quotation mark on line ${line} is never closed. Close or remove it, then try again.`,
  damagedExport: 'This file is cut short or damaged. Export it again, and choose the new file.',
  otherJson: 'This JSON file is not an export from this app. From other apps, import a CSV file.',
  newerExport: 'This export is from a newer version of the app. Update the app, then import it.',
};

export const reasons = {
  noDate: 'It has no date.',
  noValue: 'It has no weight, measurement or injection.',
  extraCells: 'Its cells do not line up with the columns. A value with a comma needs quotes.',
  future: (text: string) => `${quoted(text)} is in the future.`,
  badDate: (text: string) => `${quoted(text)} is not a date with a day, a month and a year.`,
  badTime: (text: string) => `${quoted(text)} is not a time of day.`,
  badAmount: (text: string, quantity: string) => `${quoted(text)} is not a ${quantity}.`,
  outOfRange: (text: string, quantity: string, unit: Unit) =>
    `${quoted(text)} is out of range for a ${quantity} in ${(UNITS[unit].larger ?? UNITS[unit]).name}.`,
  deleted: 'It is marked as deleted.',
  notTaken: 'The injection is not marked as taken.',
  notInjected: (text: string) => `Nothing says that ${quoted(text)} was an injection.`,
  dailyDose: 'The file repeats the dose from day to day, so it does not say when injections were.',
  otherPerson: (name: string) => `It belongs to ${quoted(name)}.`,
  otherTable: 'The table that starts here has no weights, measurements or injections.',
  otherType: (text: string) => `Rows of ${quoted(text)} are not imported.`,
  unknownKind: 'These need a newer version of the app.',
  badFields: (names: string) => `Its ${names} cannot be read.`,
};
