import { readFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from './support/fixtures.ts';
import { chooseFile, sharedFile, weightsFile } from './support/transfer.ts';

const SAMPLES = 'test/import/samples';
const at = '2026-07-01T09:00:00Z';

test('a CSV file is asked about, previewed and added once', async ({ phone }) => {
  await phone.openAsMember({ at, path: '/import' });
  await chooseFile(phone, `${SAMPLES}/expected.json`);
  await phone.sees('This JSON file is not an export from this app.');

  await chooseFile(phone, `${SAMPLES}/openscale-v2.csv`);
  await phone.sees('The file names no unit for weights such as 106.15.');
  await expect(phone.button(/^Add \d+ entr/)).toBeHidden();
  await phone.choose('Kilograms');
  await phone.sees('Latest: 106.15 kg');
  await phone.sees('Line 4');
  expect(await phone.stored('weight')).toEqual([]);

  await phone.tap('Add 3 entries');
  await phone.tap('See your progress');
  await phone.sees('106.15 kg');

  await phone.openTab('Settings');
  await phone.tap(/^Import data/);
  await chooseFile(phone, `${SAMPLES}/openscale-v2.csv`);
  await phone.choose('Kilograms');
  await phone.sees('3 entries in this file are already here.');
  expect(await phone.stored('weight')).toHaveLength(2);
});

test('an export made offline restores history and settings on a new phone', async ({
  phone,
  secondPhone,
}) => {
  await phone.openAsMember({ at, path: '/export', sampleDays: 7, profile: { stepGoal: 8500 } });
  await phone.setAirplaneMode(true);
  const pdf = await PDFDocument.load(await readFile(await sharedFile(phone, 'Share PDF')));
  expect(pdf.getPageCount()).toBe(1);
  const file = await sharedFile(phone, 'Export JSON');

  await secondPhone.openAsMember({ at: '2026-07-02T09:00:00Z', path: '/import' });
  await chooseFile(secondPhone, file);
  const restore = secondPhone.page.getByRole('switch', { name: 'Restore profile and settings' });
  await expect(restore).toBeChecked();
  await secondPhone.sees('49 glasses of water');
  await secondPhone.tap(/^Add \d+ entries/);
  await secondPhone.sees('Profile and settings restored');

  expect(await secondPhone.stored('profile')).toMatchObject([
    { stepGoal: 8500, createdAt: '2026-07-02T09:00:00.000Z' },
  ]);
  for (const kind of ['injection', 'plan', 'feedback', 'waterGlass']) {
    expect(await secondPhone.stored(kind)).toEqual(await phone.stored(kind));
  }
});

test('a long import shows its progress, and adds nothing if it is cancelled', async ({ phone }) => {
  await phone.openAsMember({ at, path: '/import' });
  await chooseFile(phone, weightsFile(40_000));
  await phone.tap('Add 40,000 entries');
  await expect(phone.page.getByRole('progressbar', { name: 'Adding your entries' })).toBeVisible();

  await phone.tap('Cancel');
  await expect(phone.button('Add 40,000 entries')).toBeVisible();
  expect(await phone.stored('weight')).toEqual([]);
});
