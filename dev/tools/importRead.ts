// Prints the weights and injections that the app's own reader finds in a file.
import { readFile as readText, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { DATE_ORDERS } from '#core/import/csv/moments.ts';
import type { Question, Topic } from '#core/import/csv/questions.ts';
import { type History, type Setting, settle, type Settled } from '#core/import/csv/settle.ts';
import { readFile } from '#core/import/readFile.ts';
import { unpaced } from '#core/pace.ts';
import { dayAt, daySchema } from '#core/time/day.ts';
import { WEIGHT_UNITS } from '#core/units/units.ts';
import { listed } from '#core/words.ts';

const USAGE = `Usage: npm run -s import:read -- FILE --zone ZONE [--unit kg|lb|st]
  [--order dmy|mdy|ymd] [--person NAME] [--column NAME] [--clock local|utc] [--today YYYY-MM-DD]`;

const optionsSchema = z.object({
  zone: z.string().refine((zone) => IANAZone.isValidZone(zone)),
  unit: z.enum(WEIGHT_UNITS).optional(),
  order: z.enum(DATE_ORDERS).optional(),
  person: z.string().optional(),
  column: z.string().optional(),
  clock: z.enum(['local', 'utc']).optional(),
  today: daySchema.optional(),
});

const FLAGS: Record<Topic, string> = {
  weightUnit: '--unit',
  lengthUnit: '--unit',
  dateOrder: '--order',
  person: '--person',
  weightColumn: '--column',
  clock: '--clock',
};

function readArguments(): { path: string; setting: Setting } {
  const names = Object.keys(optionsSchema.shape);
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(names.map((name) => [name, { type: 'string' as const }])),
  });
  const options = optionsSchema.safeParse(values).data;
  const [file] = positionals;
  if (!options || file === undefined) throw new Error(USAGE);

  const { zone, unit, order, person, column, clock, today = dayAt(Date.now(), zone) } = options;
  // Measurements are not printed, so their unit never holds up the answer.
  const lengthUnit = unit === undefined || unit === 'kg' ? 'cm' : 'in';
  const answers = {
    weightUnit: unit,
    lengthUnit,
    dateOrder: order,
    person,
    weightColumn: column,
    clock,
  };
  return { path: resolve(process.env.INIT_CWD ?? '', file), setting: { zone, today, answers } };
}

async function read(path: string, setting: Setting): Promise<Settled> {
  const file = { sizeBytes: (await stat(path)).size, text: () => readText(path, 'utf8') };
  const content = await readFile(file, unpaced);
  if (content.format === 'csv') return settle(content.sheet, setting, unpaced);

  const { records, skipped } = content.backup;
  const history: History = { weights: [], measurements: [], injections: [] };
  for (const { kind, value } of records) {
    if (kind === 'weight') history.weights.push(value);
    if (kind === 'injection') history.injections.push(value);
  }
  return { questions: [], history, skipped };
}

function asked({ topic, text, options }: Question): string {
  const answers = options.map(({ value, label }) => `${label} (${FLAGS[topic]} "${value}")`);
  return `${text} ${listed(answers, 'or')}.`;
}

function oldestFirst<T extends { date: string; time: string | null }>(entries: T[]): T[] {
  const momentOf = ({ date, time }: T) => `${date} ${time ?? ''}`;
  return entries.toSorted((a, b) => momentOf(a).localeCompare(momentOf(b)));
}

function printable({ weights, injections }: History): object {
  return {
    weights: oldestFirst(
      weights.map(({ date, time, kg }) => ({ date, time, kg: Number(kg.toFixed(3)) })),
    ),
    injections: oldestFirst(
      injections.map(({ taken: { date, time }, site, side }) => ({ date, time, site, side })),
    ),
  };
}

try {
  const { path, setting } = readArguments();
  const { history, questions, skipped } = await read(path, setting);
  const open = questions.filter(({ chosen }) => chosen === null);
  if (!history) throw new Error(open.map(asked).join('\n'));

  for (const { place, reason } of skipped) console.error(`Skipped. ${place}: ${reason}`);
  console.log(JSON.stringify(printable(history), null, 1));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
