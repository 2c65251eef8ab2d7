import { describe, expect, test } from 'vitest';
import { entriesIn, readCsv } from './support.ts';

const TWO_WEIGHTS = ['2026-01-05 92.4', '2026-01-19 91.1'];
const TWO_IN_STONES = ['2026-01-05 92.08', '2026-01-19 88.9'];
const TWO_INJECTIONS = [
  '2026-01-05 injection left abdomen 5 mg',
  '2026-01-19 injection right thigh 5 mg',
];

test.each([
  ['no header', 'sep=;\n05/01/2026;92,4 kg\n19/01/2026;91,1 kg'],
  ['no header but a title', 'My weight in kg\n"Jan 5, 2026",92.4\n"Jan 19, 2026",91.1'],
  ['no header over units and notes', 'Mon,2026-01-05,92.4,kg,tired\nMon,2026-01-19,91.1,kg,'],
  ['dates across the top', ',Week 1,Week 3\nDate,5/1/26,19/1/26\nWeight (kg),92.4,91.1'],
  ['a goal beside the header', 'Date,kg,,Goal weight,75\n2026-01-05,92.4\n2026-01-19,91.1'],
  ['each line in one cell', 'Date,kg\n"2026-01-05,""92.4"""\n"2026-01-19,91.1"'],
  ['commas in unquoted dates', 'Date,kg\nJan 5, 2026,92.4\nJanuary 19th, 2026,91.1'],
  ['thousands marks in serial dates', 'Date,kg\n"46,027",92.4\n"46,041.00",91.1'],
  ['a labelled target', 'Label,Date,kg\n,2026-01-05,92.4\n,2026-01-19,91.1\nTarget,2026-06-01,80'],
  [
    'a goal in an unnamed column',
    ',Date,kg\n,2026-01-05,92.4\n,2026-01-19,91.1\nGoal,2026-06-01,80',
  ],
  ['a goal past the last column', 'Date,kg\n2026-01-05,92.4\n2026-01-19,91.1\n2026-06-01,80,Goal'],
  [
    'a goal among unnamed notes',
    'Date,kg,\n2026-01-05,92.4,\n2026-01-19,91.1,hit my goal\n2026-06-01,80,Goal weight',
  ],
  ['a current weight', 'Date,Start (kg),Current (kg)\n2026-01-05,99,92.4\n2026-01-19,99,91.1'],
])('weights with %s', async (_, text) => expect(await entriesIn(text)).toEqual(TWO_WEIGHTS));

test.each(['Weight', 'Weight (st/lb)'])('%s can stand over stones and pounds', async (heading) => {
  const text = `Date,${heading},\n2026-01-05,14,7\n2026-01-19,14,`;
  expect(await entriesIn(text)).toEqual(TWO_IN_STONES);
});

test.each([
  ['no header', '2026-01-05,5 mg,Left belly\n2026-01-19,5 mg,Right thigh'],
  ['a quadrant', 'Date,Dose,Site\n2026-01-05,5 mg,LLQ\n2026-01-19,5 mg,R thigh'],
  ['ticked sites', 'Date,Dose,Left belly,Right thigh\n2026-01-05,5 mg,x,\n2026-01-19,5 mg,,x'],
])('injections with %s', async (_, text) => expect(await entriesIn(text)).toEqual(TWO_INJECTIONS));

test.each([
  'Waist\n2026-01-05,101',
  '2026-01-05,Waist,101\n2026-01-19,Weight,91',
  '2026-01-05,101,cm',
  '2026-01-05,71,bpm',
  '2026-01-05,105 mg/dL',
  '2026-01-05,Lisinopril,10 mg',
])('%j has no header, and is not taken for weights or injections', async (text) => {
  await expect(entriesIn(text, { weightUnit: 'kg' })).rejects.toThrow('No row of column names');
});

test.each(['Date,Sam (kg),Alex (kg)\n2026-01-05,92.4,70', '2026-01-05,92.4,101'])(
  'in %j the member says which column is the weight',
  async (text) => {
    const { questions } = await readCsv(text);
    expect(questions[0]).toMatchObject({ topic: 'weightColumn', chosen: null });
  },
);

test.each(['Note', ''])('decimals that fall under %j are not dropped', async (heading) => {
  await expect(entriesIn(`Date,kg,${heading}\n2026-01-05,92,4`)).rejects.toThrow('needs quotes');
});

test('a number beside a whole weight is no decimal where commas separate nothing', async () => {
  expect(await entriesIn('Date;kg;\n2026-01-05;92;4')).toEqual(['2026-01-05 92']);
});

test.each([
  'Date,Weight\n2026-01-05,14st 7½lb\n2026-01-19,14st ½lb',
  'Date,St,Lb\n2026-01-05,14,7½\n2026-01-19,14,½',
])('half pounds in %j', async (text) => {
  expect(await entriesIn(text)).toEqual(['2026-01-05 92.31', '2026-01-19 89.13']);
});

test('with dates across the top, what is skipped is a column', async () => {
  const { skipped } = await readCsv(',2026-01-05,2026-01-19\nWeight (kg),92.4,away');
  expect(skipped).toEqual([{ place: 'Column 3', reason: '“away” is not a weight.' }]);
});

describe('a zone that is not in the cell of its time', () => {
  const inNewYork = (text: string, answers = {}) => entriesIn(text, answers, 'America/New_York');
  const EVENING = ['2026-01-19 19:05 91'];

  test.each([
    ['Time zone', '2026-01-20,00:05,UTC'],
    ['Timezone', '2026-01-19,19:05,America/New_York'],
    ['tz', '2026-01-20,01:05,Europe/Berlin'],
    ['UTC offset', '2026-01-20,05:35,+05:30'],
    ['Time zone', '2026-01-19,19:05,BST'],
  ])('%s: %s', async (heading, moment) => {
    expect(await inNewYork(`Date,Time,${heading},kg\n${moment},91`)).toEqual(EVENING);
  });

  test.each([
    'UTC Time,kg\n2026-01-20 00:05,91',
    'Date (GMT+1),kg\n2026-01-20 01:05,91',
    'All times are UTC\nDate,kg\n2026-01-20 00:05,91',
    'Exported at 10:00 UTC\nDate,kg\n2026-01-19 19:05,91',
    'Date,Time,Time (UTC),kg\n2026-01-19,19:05,00:05,91',
    'Timestamp (UTC),Local time,kg\n2026-01-20 00:05,19:05,91',
  ])('%j', async (text) => expect(await inNewYork(text)).toEqual(EVENING));

  test.each([
    ['utc', '2026-01-20 00:05'],
    ['local', '2026-01-19 19:05'],
  ])('an offset beside a timestamp is asked about: %s', async (clock, timestamp) => {
    const text = `start_time,weight_kg,time_offset\n${timestamp},91,UTC-0500`;
    await expect(inNewYork(text)).rejects.toThrow('Which clock');
    expect(await inNewYork(text, { clock })).toEqual(EVENING);
  });
});
