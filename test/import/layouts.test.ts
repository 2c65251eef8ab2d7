import { describe, expect, test } from 'vitest';
import { MAX_FILE_BYTES } from '#core/import/problems.ts';
import { readFile } from '#core/import/readFile.ts';
import { unpaced } from '#core/pace.ts';
import { addDays } from '#core/time/day.ts';
import { entriesIn, readCsv } from './support.ts';

const DAY = '2026-06-01';

/** `@` stands for the date, in the file and in its entries. */
async function read(text: string, answers = {}) {
  const entries = await entriesIn(text.replaceAll('@', DAY), answers);
  return entries.map((entry) => entry.replace(`${DAY} `, '')).join('; ');
}

test.each([
  ['a unit in the cell', 'Date,Weight\n@,200 lbs\n@,95.5kg', '90.72; 95.5'],
  ['a unit in some cells', 'Date,Weight\n@,200 lbs\n@,199', '90.72; 90.26'],
  ['a column of units', 'date,weight,unit\n@,200,lb\n@,95.5,KG', '90.72; 95.5'],
  ['a row of units', 'Date,Weight,Fat\n,lb,%\n@,200,30', '90.72'],
  ['a unit above the header', 'Weight unit,lb\nDate,Weight\n@,200', '90.72'],
  ['a unit in the title', 'All weights in pounds\nDate,Weight\n@,200', '90.72'],
  ['a unit in a field name', 'measured_at,weightLbs\n@,200', '90.72'],
  ['only a unit for a heading', 'Day,kg\n@,95.5', '95.5'],
  ['both units', 'Date,Weight (kg),Weight (lb)\n@,95.5,210.5\n@,,200', '95.5; 90.72'],
  ['grams', 'Date,Weight (g)\n@,"95,500"', '95.5'],
  ['three decimals', 'Date;Weight (kg)\n@;95,500', '95.5'],
  ['full-width digits', 'Date,Weight (kg)\n@,９５．５', '95.5'],
  ['a range that fits one unit', 'Date,Weight\n@,400', '181.44'],
  ['stones in the cell', 'Date,Weight\n@,14st 4lb\n@,14 stone 4\n@,14 st', '90.72; 90.72; 88.9'],
  ['stones in the heading', 'Date,Weight (st lb)\n@,14 4\n@,14:4', '90.72; 90.72'],
  ['decimal stones', 'Date,Weight (st)\n@,14.5', '92.08'],
  ['pounds after a dot', 'Date,Weight (st.lb)\n@,14.4\n@,14.10', '90.72; 93.44'],
  ['stones beside pounds', 'Date,Stones,Pounds\n@,14,4\n@,14,0\n@,14,', '90.72; 88.9; 88.9'],
  ['stones beside bare pounds', 'Date,Weight (st),lb\n@,14,4', '90.72'],
  ['stones beside a total', 'Date,Weight (st),Weight (lb)\n@,14,200', '90.72'],
  ['Google Fit', 'Date,Average weight (kg),Max weight (kg),Min weight (kg)\n@,95,96,94', '95'],
  ['a column of dates with no name', ',Weight (kg)\n@,95.5', '95.5'],
  ['a weekday and a week number', 'Week,Day,Date,Weight (kg)\n1,Mon,@,95.5', '95.5'],
  ['a week for a date', 'Week beginning,Weight (kg)\n@,95.5', '95.5'],
  ['a date in three columns', 'Year,Month,Day,Weight (kg)\n2026,6,1,95.5', '95.5'],
  ['AM or PM in a column', 'Date,Time,AM/PM,Weight (kg)\n@,7:30,PM,95.5', '19:30 95.5'],
  ['a date of birth', 'Date of birth,Date,Weight (kg)\n1975-02-03,@,95.5', '95.5'],
  ['a date of creation', 'created_at,date,weight_kg\n2026-06-09 10:00,@,95.5', '95.5'],
  ['morning and evening', 'Date,AM weight (kg),PM weight (kg)\n@,95,96', '95; 96'],
  ['a header that repeats', 'Date,Weight (kg)\n@,95\nDate,Weight (lb)\n@,200', '95; 90.72'],
  ['other tables', 'Body\nDate,kg\n@,95\n\nActivities\nDate,Minutes Active\n@,120', '95'],
  ['a row with no date', 'Date,Time,kg\n@,07:30,95\n,08:00,94', '07:30 95'],
  ['a date above its times', 'Date,Time,kg\n@,,\n,07:30,95\n,08:00,94', '07:30 95; 08:00 94'],
  ['pounds that look like decimals', 'Date,Stone\n@,14.10\n@,14.4', '93.44; 90.72'],
  ['deleted rows', 'Date,kg,Last Updated,Deleted\n@,95,@,false\n@,59,@,true', '95'],
  ['a block of details', 'Weight report,\nMade,@\nUnits,lb\n\nDate,Weight\n@,200', '90.72'],
  ['a title with a comma', 'Weight, by date\nDate;kg\n@;95,5', '95.5'],
  ['hours of sleep', 'Date,Sleep time,kg\n@,7:30,95', '95'],
  [
    'sources in the type',
    'Day,Metric,Unit,Amount\n@,Weight,kg,95\n@,Weight (Withings),kg,94',
    '95; 94',
  ],
  [
    'a unit for each column',
    'Date,Weight,Weight Unit,Waist,Waist Unit\n@,200,lbs,40,in',
    '90.72; waist 101.6',
  ],
  ['units under no name', 'Date,Weight,\n@,200,lbs', '90.72'],
  ['a footer', 'Date,Weight (kg)\n@,95\nAverage,95\nTotal,95', '95'],
  ['a note with commas', 'Date,Weight (kg),Notes\n@,95.5,tired, but fine', '95.5'],
  ['German', 'Datum;Uhrzeit;Körpergewicht [kg];Zielgewicht\n@;07:30;95,5;80', '07:30 95.5'],
  ['French', 'Date;Poids (kg);Tour de taille (cm)\n@;95,5;101', '95.5; waist 101'],
  ['French for height', 'Date;Poids (kg);Taille (cm)\n@;95,5;172', '95.5'],
  ['Spanish', 'Fecha;Peso ideal (kg);Peso (kg);Cadera (cm)\n@;70;95,5;110', '95.5; hips 110'],
  ['Japanese', '測定日時,体重(kg),体脂肪率(%)\n@,95.5,30', '95.5'],
])('weights with %s', async (_, text, entries) => expect(await read(text)).toBe(entries));

test.each([
  'Goal weight (kg)',
  'Weight trend (kg)',
  'Fat mass (kg)',
  'Lean Body Mass (kg)',
  'Fat-free body weight (kg)',
  'Weight lost (kg)',
  'Starting weight (kg)',
  'Weight 7-day average (kg)',
  'Body mass index',
  'Muscle weight (kg)',
  'Streefgewicht (kg)',
])('%s is not the weight', async (lookalike) => {
  expect(await read(`Date,${lookalike},Weight (kg)\n@,60,95\n@,61,`)).toBe('95');
  await expect(read(`Date,${lookalike}\n@,60`)).rejects.toThrow('Date, Weight (kg)');
});

test.each([
  [
    'Date,Waist (in),Hips in cm,Left Thigh,Bicep\n@,40,110,24",35 cm',
    'waist 101.6; hips 110; thigh 60.96; arm 35',
  ],
  ['Date,Waist (in)\n@,40 1/2\n@,40½', 'waist 102.87; waist 102.87'],
  ['Date,Waist-to-hip ratio,Chest pain,Left arm fat (%),Waist (cm)\n@,90,30,35,100', 'waist 100'],
  [
    'Date,Type,Value,Unit\n@,Weight,200,lb\n@,Body Fat,35,%\n@,Waist,40,in\n@,Goal weight,150,lb',
    '90.72; waist 101.6',
  ],
  ['Date,Measurement,Value\n@,Weight (kg),95\n@,Hips (cm),110\n@,Neck (cm),40', '95; hips 110'],
  ['Date,Body part,Measurement (cm)\n@,Thigh,60', 'thigh 60'],
  ['Date,Value,Unit\n@,95,kg', '95'],
  ['Date,Type,Weight (kg)\n@,Goal,70\n@,Weigh-in,95', '95'],
  [
    'type,unit,creationDate,startDate,endDate,value\nHKQuantityTypeIdentifierBodyMass,lb,2026-06-09,@,@,200\nHKQuantityTypeIdentifierLeanBodyMass,lb,@,@,@,140\nHKQuantityTypeIdentifierBodyMassIndex,count,@,@,@,33',
    '90.72',
  ],
  [
    'Date,Event,Amount,Unit,Site\n@,Weight,95,kg,\n@,Injection,5,mg,Left thigh\n@,Water,500,ml,',
    '95; injection left thigh 5 mg',
  ],
])('measurements, and one value a row: %j', async (text, entries) => {
  expect(await read(text)).toBe(entries);
});

test.each([
  [
    'Date,Time,Medication,Dose (mg),Injection Site\n@,9:20 PM,Mounjaro,2.5,R Abdomen',
    '21:20 injection right abdomen Mounjaro 2.5 mg',
  ],
  ['Injection date,Site,Side\n@,Upper arm,Left\n@,,', 'injection left arm; injection'],
  ['Date,Dose\n@,0.25 mg', 'injection 0.25 mg'],
  ['Date,Ozempic (mg),Side effects\n@,0.5,right queasy', 'injection 0.5 mg'],
  ['Date,kg,Injection\n@,95,Yes\n@,94,No\n@,93,', '95; 94; 93; injection'],
  ['Date,kg,Shot taken?\n@,95,TRUE\n@,94,FALSE', '95; 94; injection'],
  ['Date,kg,Shot day\n@,95,x\n@,94,', '95; 94; injection'],
  ['Date,kg,Shot,Dose\n@,95,x,5 mg\n@,94,,5 mg', '95; 94; injection 5 mg'],
  ['Date,kg,Current dose,Days since shot\n@,95,5 mg,3', '95'],
  ['Date,kg,Dose\n@,95,5 mg\n2026-06-02,,5 mg\n2026-06-03,,5 mg', '95'],
  ['Dose #,Date,Dose (units)\n7,@,25', 'injection 25'],
  ['Date,kg,Injection (Y/N)\n@,95,Y\n@,94,N', '95; 94; injection'],
  ['Date,Type,Dose\n@,Injection,5 mg\n@,Pill,500 mg', 'injection 5 mg'],
  ['Date,Type,Value\n@,Weight,95 kg\n@,Injection,Left thigh', '95; injection left thigh'],
  ['Date,kg,Location\n@,95,Home', '95'],
  ['Date,Time,kg,Dose\n@,08:00,95,5 mg', '08:00 95; 08:00 injection 5 mg'],
  [
    'Date,Dose,Status\n@,5 mg,Taken\n@,5 mg,Skipped\n@,5 mg,Not taken\n@,5 mg,Planned',
    'injection 5 mg',
  ],
  [
    'Date,Medication,Dose\n@,Metformin,500 mg\n@,Rybelsus,7 mg\n@,Wegovy,1 mg',
    'injection Wegovy 1 mg',
  ],
  [
    'Date,Medication,Injection site\n@,Vitamin D,\n@,Compounded,Belly',
    'injection abdomen Compounded',
  ],
  ['Datum;Dosis;Injektionsstelle\n@;2,5 mg;Bauch links', 'injection left abdomen 2,5 mg'],
  ['Date,kg,,Date,Dose\n@,95,,2026-06-05,5 mg', '95; 2026-06-05 injection 5 mg'],
  ['Weigh-in date,kg,Shot date,Dose\n@,95,2026-06-05,5 mg', '95; 2026-06-05 injection 5 mg'],
])('injections: %j', async (text, entries) => expect(await read(text)).toBe(entries));

describe('questions', () => {
  test("an answer never overrules the file's own unit", async () => {
    expect(await read('Date,Weight (kg)\n@,95', { weightUnit: 'lb' })).toBe('95');
  });

  test.each([
    ['weightUnit', 'Date,Weight (kg/lb)\n@,200', 'lb', '90.72'],
    ['lengthUnit', 'Date,Waist\n@,40', 'in', 'waist 101.6'],
    ['person', 'Time,Family Members,WEIGHT (kg)\n@,Mum,95\n@,Dad,80', 'Dad', '80'],
    ['person', 'Date,Name,Weight (kg)\n@,Mum,95\n@,Dad,80', 'Mum', '95'],
    ['weightColumn', 'Date,Mum weight kg,Dad weight kg\n@,95,80', 'Dad weight kg (column 3)', '80'],
  ])('%s is asked for in %j', async (topic, text, answer, entries) => {
    const { questions } = await readCsv(text.replaceAll('@', DAY));
    expect(questions).toMatchObject([{ topic, chosen: null }]);
    expect(await read(text, { [topic]: answer })).toBe(entries);
  });
});

test('each skipped row has its line and its reason', async () => {
  const { history, skipped } = await readCsv(`Date,Note,Weight (kg)
2026-06-01,"two
lines",95

2026-06-02,,400
2026-06-03,,about 95
2026-02-30,,95
2026-07-02,,95
,,95
2026-06-04,,95,4
2026-06-05,,-95
2026-06-06,,`);
  expect(history.weights).toHaveLength(1);
  expect(skipped.map(({ place, reason }) => `${place}: ${reason}`)).toEqual([
    'Line 5: “400” is out of range for a weight in kilograms.',
    'Line 6: “about 95” is not a weight.',
    'Line 7: “2026-02-30” is not a date with a day, a month and a year.',
    'Line 8: “2026-07-02” is in the future.',
    'Line 9: It has no date.',
    'Line 10: Its cells do not line up with the columns. A value with a comma needs quotes.',
    'Line 11: “-95” is not a weight.',
    'Line 12: It has no weight, measurement or injection.',
  ]);
});

test('a long file loses no row and no line number between slices', async () => {
  const days = Array.from({ length: 3000 }, (_, index) => addDays(DAY, -index));
  const rows = days.map((day) => `${day},95.5,"a ""long"",\nnote"`);
  const { history, skipped } = await readCsv(['Date,kg,Note', ...rows, 'end,1,'].join('\r\n'));
  expect(history.weights.map(({ date }) => date)).toEqual(days);
  expect(skipped).toMatchObject([{ place: 'Line 6002' }]);
});

test.each([
  [' \n', 'This file is empty.'],
  ['@,9500\n@,9600', 'No row of column names'],
  ['Date,Weight (kg)\n', 'no weights, measurements or injections under them'],
  ['Date,Exercise,Weight (kg),Reps\n@,Squat,60,8', 'Date, Weight (kg)'],
  ['Date,kg,Note\n@,95,"oops\n@,94,\n', 'quotation mark on line 2'],
  ['Date,kg\n1 June,95', 'Line 2: “1 June” is not a date'],
  ['PK\x03\x04\x14\0\0\0\b\0', 'save it as “CSV UTF-8”'],
  ['{"weights": []}', 'not an export from this app'],
])('%j is refused with its cause', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});

test('a file over 20 MB is refused before it is read', async () => {
  const file = { sizeBytes: MAX_FILE_BYTES + 1, text: () => Promise.reject(new Error('Read')) };
  await expect(readFile(file, unpaced)).rejects.toThrow('This file is over 20 MB.');
});
