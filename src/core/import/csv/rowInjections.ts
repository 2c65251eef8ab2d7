import { reasons } from '../problems.ts';
import { type Heading, isAboutInjections, type Role } from './headings.ts';
import type { Layout } from './layout.ts';
import { cellAt, type Row } from './rows.ts';
import { type Column, columnsFor, sampleOf, type Table } from './tables.ts';
import { INJECTED_MEDICINES, INJECTION, nameFor, SIDES, SITES, SWALLOWED } from './vocabulary.ts';
import { hasAny, isBlank, remembering, wordsIn } from './words.ts';
import { answerIn } from './yesOrNo.ts';

export interface InjectionDetails {
  site: keyof typeof SITES | null;
  side: keyof typeof SIDES | null;
  dose: string | null;
  note: string | null;
}

export interface WrittenInjection extends InjectionDetails {
  subject: 'injection';
  /** Its place among the injections of its row. */
  position: number;
  /** True where only a dose beside a weight suggests that there was an injection. */
  isImplied: boolean;
  /** Why it is not to be imported. */
  objection: string | null;
}

type Field = 'shot' | 'medicine' | 'dose' | 'site' | 'side' | 'taken' | 'missed' | 'note';

/** One injection's share of a row. */
interface Part {
  text: (field: Field) => string;
  answer: (field: Field) => 'yes' | 'no' | undefined;
  site: InjectionDetails['site'];
  type: Heading | undefined;
}

const DOSE_UNITS = ['mg', 'mcg', 'ml', 'units', 'clicks'];
const MAX_IN_A_ROW = 50;

/** Some apps put a day's injections in one row, as "07:05 | 07:20". */
function partsOf(cell: string): string[] {
  return cell.split('|', MAX_IN_A_ROW).map((part) => part.trim());
}

/** A cell that has one part holds for every injection in its row. */
export function partAt(cell: string, position: number): string {
  const part = (cell.includes('|') ? partsOf(cell)[position] : cell) ?? '';
  return isBlank(part) ? '' : part;
}

function namesInjection(words: readonly string[] = []): boolean {
  return hasAny(words, INJECTION) || hasAny(words, INJECTED_MEDICINES);
}

function columnsByField(table: Table, layout: Layout): Record<Field, Column | undefined> {
  const first = (role: Role) => columnsFor(table, role).find((column) => column !== layout.type);
  const [shot, medicine, status] = [first('injection'), first('medicine'), first('taken')];
  const isValueADose = (layout.type ?? shot ?? medicine) && layout.weights[0] !== layout.value;
  // Beside weights, a bare "Status" may be about them.
  const marksTaken = status && sampleOf(table, status).some((cell) => answerIn(partAt(cell, 0)));
  const notes = columnsFor(table, 'note');
  return {
    shot,
    medicine,
    dose: first('dose') ?? (isValueADose ? layout.value : undefined),
    site: first('site'),
    side: first('side'),
    taken: marksTaken ? status : undefined,
    missed: first('missed'),
    note: notes.find(({ words }) => namesInjection(words)) ?? notes[0],
  };
}

type InjectionReader = (row: Row, type?: Heading) => WrittenInjection[];

/** Gives the reader of one row's injections, or null for a table that can hold none. */
export function injectionReader(table: Table, layout: Layout): InjectionReader | null {
  const columns = columnsByField(table, layout);
  const isEveryRowOne = namesInjection(layout.date.words);
  const isTickList = namesInjection(columns.taken?.words);
  const described = layout.type ?? columns.shot ?? columns.medicine ?? columns.dose ?? columns.site;
  if (!isEveryRowOne && !isTickList && !described) return null;

  const wordsOf = remembering(wordsIn);
  const answerOf = remembering(answerIn);
  const hasAmounts = layout.weights.length + layout.bodyParts.length > 0;
  const isTitledSo = table.preamble.some((line) => namesInjection(wordsIn(line)));

  function isStated({ text, answer, site, type }: Part): boolean {
    const isTicked = isTickList && answer('taken') === 'yes';
    const isNamed = text('shot') !== '' || type?.role === 'injection';
    return isEveryRowOne || isTicked || isNamed || site !== null;
  }

  function isMentioned(part: Part): boolean {
    const { text, answer, type } = part;
    if (!hasAmounts) return isStated(part) || Boolean(type ?? (text('medicine') || text('dose')));
    // In a log of weights, most rows have no injection, and the dose may be only that of the week.
    if (answer('shot') === 'no') return false;
    if (isStated(part)) return true;
    const sign = columns.dose ? 'dose' : 'medicine';
    return !columns.shot && !isTickList && text(sign) !== '' && answer(sign) !== 'no';
  }

  function doseOf({ text, site, type }: Part, row: Row): string {
    const amountIn = (field: Field) => {
      const named = [...(columns[field]?.words ?? []), ...layout.units.map((u) => cellAt(row, u))];
      const unit = named.find((word) => DOSE_UNITS.includes(word.toLowerCase()));
      return unit && /^[\d.,]+$/.test(text(field)) ? `${text(field)} ${unit}` : text(field);
    };
    // The column that marks an injection may hold a tick, a count or the site instead.
    const shot = amountIn('shot');
    const isShotADose = !answerOf(shot) && !/^\d+$/.test(shot) && !(site && !columns.site);
    const names = [
      type && hasAny(type.words, INJECTED_MEDICINES) && type.text,
      text('medicine'),
      isShotADose && shot,
      /[1-9¼-¾]/.test(text('dose')) && amountIn('dose'),
    ];
    return names.filter(Boolean).join(' ');
  }

  function objectionTo(part: Part, dose: string): string | null {
    const { text, answer } = part;
    const isDenied = [answer('shot'), answer('dose')].includes('no') || answer('missed') === 'yes';
    if (isDenied || (columns.taken && answer('taken') !== 'yes')) return reasons.notTaken;

    const words = wordsOf(dose);
    const isVouchedFor = !text('medicine') || isStated(part) || isTitledSo || namesInjection(words);
    return isVouchedFor && !hasAny(words, SWALLOWED) ? null : reasons.notInjected(dose);
  }

  function read(row: Row, position: number, count: number, type?: Heading): WrittenInjection[] {
    const text = (field: Field) => partAt(cellAt(row, columns[field]), position);
    const placeWords = [
      ...wordsOf(text('side')),
      ...wordsOf(text('site') || text('shot') || text('dose')),
    ];
    const site = nameFor(placeWords, SITES) ?? null;
    const part: Part = { text, answer: (field) => answerOf(text(field)), site, type };
    if (!isMentioned(part)) return [];

    const dose = doseOf(part, row);
    const notes = cellAt(row, columns.note);
    const note = partsOf(notes).length === count ? text('note') : notes;
    return [
      {
        subject: 'injection',
        position,
        site,
        side: nameFor(placeWords, SIDES) ?? null,
        dose: dose || null,
        // A site that the app has no name for is kept in words.
        note: [!site && text('site'), note].filter(Boolean).join('. ') || null,
        isImplied: hasAmounts && !columns.taken && !isStated(part),
        objection: objectionTo(part, dose),
      },
    ];
  }

  return (row, type) => {
    if (type && !isAboutInjections(type.role)) return [];
    const counted = [columns.shot, columns.medicine, columns.dose];
    const count = Math.max(...counted.map((column) => partsOf(cellAt(row, column)).length));
    return Array.from({ length: count }, (_, position) => read(row, position, count, type)).flat();
  };
}
