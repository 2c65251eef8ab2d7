import { spawnSync } from 'node:child_process';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { entriesIn, readCsv, sample } from './support.ts';

const { files, toleranceKg } = JSON.parse(sample('expected.json'));

const byMoment = (a, b) => `${a.date} ${a.time}`.localeCompare(`${b.date} ${b.time}`);

function resaved(text: string, options, change = (cell: string) => cell) {
  const rows = Papa.parse(text, { delimiter: text.includes(';') ? ';' : ',' }).data;
  return Papa.unparse(
    rows.map((cells) => cells.map(change)),
    options,
  );
}

const withDecimalCommas = (cell: string) => cell.replace(/^(\d+)\.(\d+( kg)?)$/, '$1,$2');

const RESAVINGS = {
  'Windows line ends and a byte-order mark': (text) => `\ufeff${text.replace(/\r?\n/g, '\r\n')}`,
  'old Mac line ends': (text) => text.replace(/\r?\n/g, '\r'),
  'empty rows': (text) => text.replace(/\n/g, '\n\n'),
  'a title': (text) => `My weight, by date\nExported on 1 July 2026\n\n${text}`,
  'a separator line': (text) => `sep=;\n${resaved(text, { delimiter: ';' })}`,
  'capital letters': (text) => text.toUpperCase(),
  tabs: (text) => resaved(text, { delimiter: '\t' }),
  'semicolons and decimal commas': (text) => resaved(text, { delimiter: ';' }, withDecimalCommas),
  'quoted decimal commas': (text) => resaved(text, { quotes: true }, withDecimalCommas),
  'spaces after commas': (text) => resaved(text, { quotes: true, delimiter: ', ' }),
};

describe.each(Object.entries(files))('%s', (name, expected) => {
  const answers = { weightUnit: expected.ask?.unit, lengthUnit: expected.ask?.length };

  test('gives the expected entries', async () => {
    const { history, skipped } = await readCsv(sample(name), answers);

    const weights = history.weights.toSorted(byMoment);
    expect(weights).toMatchObject(expected.weights.map(({ date, time }) => ({ date, time })));
    weights.forEach(({ kg }, index) =>
      expect(Math.abs(kg - expected.weights[index].kg)).toBeLessThan(toleranceKg),
    );

    const injections = history.injections.map(({ taken, ...rest }) => ({ ...taken, ...rest }));
    expect(injections).toMatchObject(expected.injections);
    expect(history.measurements).toMatchObject(expected.measurements ?? []);
    expect(skipped).toHaveLength(expected.skipped?.length ?? 0);
  });

  test('asks for the unit only if it names none', async () => {
    const { questions } = await readCsv(sample(name));
    expect(questions.map(({ topic }) => topic)).toEqual(expected.ask ? ['weightUnit'] : []);
  });

  test.each(Object.entries(RESAVINGS))('reads the same with %s', async (_, resave) => {
    const clean = await entriesIn(sample(name), answers);
    const changed = await entriesIn(resave(sample(name)), answers);
    expect(changed.join('\n').toLowerCase()).toBe(clean.join('\n').toLowerCase());
  });
});

describe('import:read', () => {
  const run = (name: string) =>
    spawnSync(
      process.execPath,
      ['--import=tsx', 'dev/tools/importRead.ts', `test/import/samples/${name}`, '--zone=UTC'],
      { encoding: 'utf8', env: { ...process.env, INIT_CWD: process.cwd() } },
    );

  test('prints what the reader finds', () => {
    expect(JSON.parse(run('shotsy-a-lb.csv').stdout)).toEqual(files['shotsy-a-lb.csv']);
  });

  test("exits with the member's question", () => {
    const { status, stdout, stderr } = run('wger.csv');
    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).toContain('The file names no unit for weights such as 95.40.');
  });
});
