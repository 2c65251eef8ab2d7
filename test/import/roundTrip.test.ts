import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readProfile, readSchedule, saveProfile } from '#app/data/profile.ts';
import { wipe } from '#app/data/store/wipe.ts';
import { NO_LIMITS } from '#core/limits/limits.ts';
import { definitionOf, KINDS } from '#core/records/kinds.ts';
import { canonicalJson } from '#core/records/stamped.ts';
import { checkRecord } from '#core/sync/checkRecord.ts';
import { addDays } from '#core/time/day.ts';
import { weightOf } from '#test/support/testPhone.ts';
import { sample, transferPhone } from './support.ts';

/** Written by the first release. Never make it again: every later release must read it as it is. */
const VERSION_1 = sample('export-version-1.json');
const exported = JSON.parse(VERSION_1).records;
const ENTRY_KINDS = KINDS.filter((kind) => definitionOf(kind).dayOf);
const createdAt = '2026-06-30T08:00:00.000Z';

/** Every entry without its id, and with the content of any plan that it names in place of that id. */
function contentsOf(records) {
  const planNamed = (id) => ({ ...records.plan.find((plan) => plan.id === id), id: null });
  return ENTRY_KINDS.flatMap((kind) =>
    records[kind].map(({ id, planId, ...value }) =>
      canonicalJson([kind, value, planNamed(kind === 'feedback' ? id : planId)]),
    ),
  ).sort();
}

test('a version 1 export imports whole', async () => {
  const phone = await transferPhone();
  expect((await phone.preview(VERSION_1)).skipped).toEqual([]);
  await phone.importText(VERSION_1);

  const { createdAt, disclaimerAcceptedAt, ...settings } = exported.profile[0];
  expect(await phone.everything()).toMatchObject({ ...exported, profile: [settings] });
});

test('any history comes back whole and once, whatever was deleted since', async () => {
  const date = fc.constantFrom('2026-06-01', '2026-06-02');
  const time = fc.constantFrom(null, '07:30', '21:20');
  const text = fc.option(fc.string({ unit: 'binary', maxLength: 20 }));
  const kg = fc.oneof(fc.constant(95), fc.double({ min: 30, max: 350, noNaN: true }));
  const taken = fc.record({ at: fc.constant(createdAt), date, time });
  const entry = fc.oneof(
    fc.tuple(fc.constant('weight'), fc.record({ date, time, kg })),
    fc.tuple(fc.constant('waterGlass'), fc.record({ date })),
    fc.tuple(fc.constant('injection'), fc.record({ taken, dose: text, note: text })),
  );

  const story = async (entries, deletions) => {
    const phone = await transferPhone();
    await phone.importText(VERSION_1);
    for (const [kind, value] of entries) await phone.records.add(kind, { ...value, createdAt });
    const file = await phone.exportText();
    const before = await phone.everything();

    for (const kind of ['weight', 'waterGlass', 'injection', 'measurement', 'stepDay']) {
      for (const { id } of before[kind]) {
        if (deletions.next().value) await phone.records.remove(kind, id);
      }
    }
    for (const destination of [phone, await transferPhone()]) {
      await destination.importText(file);
      expect(contentsOf(await destination.everything())).toEqual(contentsOf(before));
      expect(await destination.importText(file)).toBe(0);
    }
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(entry, { maxLength: 25, size: 'max' }),
      fc.infiniteStream(fc.boolean()),
      story,
    ),
    { seed: 5, numRuns: 25 },
  );
});

test('a plan that comes back under a new id keeps its feedback and its message', async () => {
  const phone = await transferPhone();
  await phone.importText(VERSION_1);
  const [{ id }] = exported.plan;
  await phone.records.remove('plan', id);
  await phone.records.remove('feedback', id);
  await phone.records.remove('chatMessage', exported.chatMessage.find((m) => m.planId === id).id);

  expect(await phone.importText(VERSION_1)).toBe(3);
  expect(contentsOf(await phone.everything())).toEqual(contentsOf(exported));
  expect(await phone.importText(VERSION_1)).toBe(0);
});

test('a later export finishes a plan that an earlier one brought', async () => {
  const earlier = JSON.parse(VERSION_1);
  Object.assign(earlier.records.plan[0], { status: 'proposed', completion: null });
  const phone = await transferPhone();
  await phone.importText(JSON.stringify(earlier));
  await phone.importText(VERSION_1);

  expect(await phone.importText(JSON.stringify(earlier))).toBe(0);
  expect((await phone.everything()).plan).toMatchObject(exported.plan);
});

test('an injection at 21:20 is one entry at 21:20 after a wipe and two imports', async () => {
  const phone = await transferPhone();
  const taken = { at: '2026-06-05T20:20:00.000Z', date: '2026-06-05', time: '21:20' };
  await phone.records.add('injection', { taken, site: 'arm', dose: null, note: null, createdAt });
  const file = await phone.exportText();
  await wipe(phone.database);
  phone.clock.travelTo('Asia/Tokyo');

  await phone.importText(file);
  await phone.importText(file);
  expect((await phone.everything()).injection).toMatchObject([{ taken, site: 'arm' }]);
});

test('after a fresh onboarding the settings return, but not the start of the trial', async () => {
  const phone = await transferPhone();
  await saveProfile(phone.records, { createdAt, disclaimerAcceptedAt: createdAt });
  await phone.importText(VERSION_1);

  expect(await readProfile(phone.records)).toMatchObject({
    createdAt,
    weightUnit: 'st',
    limits: { protect: ['knee'] },
  });
  expect((await readSchedule(phone.records)).slot).toEqual({ weekday: 5, time: '19:00' });
  expect((await phone.preview(VERSION_1)).settings.changes).toEqual([]);
});

test('an export never replaces limitations that were given since', async () => {
  const phone = await transferPhone();
  const limits = { ...NO_LIMITS, needsClearance: ['surgery'] };
  await saveProfile(phone.records, { createdAt, limitations: 'Recent surgery', limits });
  await phone.importText(VERSION_1.replace(/"clearedFor": ?\[\]/, '"clearedFor":["surgery"]'));

  expect(await readProfile(phone.records)).toMatchObject({
    limits,
    clearedFor: [],
    weightUnit: 'st',
  });
});

test('a CSV file adds only what is not here yet', async () => {
  const phone = await transferPhone();
  await phone.records.add('weight', { date: '2026-06-01', time: '07:30', kg: 95, createdAt });
  const file = 'Date,kg\n2026-06-01,95\n2026-06-02 08:00,95\n2026-06-02 21:00,95';

  expect(await phone.preview(file)).toMatchObject({ alreadyHere: 1 });
  expect(await phone.importText(file)).toBe(2);
  expect(await phone.importText(file)).toBe(0);
  expect(await phone.importText(sample('shotsy-c-kg-dutch.csv'))).toBe(5);
  expect(await phone.importText(sample('shotsy-c-kg-dutch.csv'))).toBe(0);
});

test('an import that is stopped half way leaves nothing behind', async () => {
  const phone = await transferPhone();
  const rows = Array.from({ length: 1000 }, (_, index) => `${addDays('2026-06-01', -index)},95`);
  const pace = async (share: number) => {
    if (share > 0.5) throw new Error('Stopped');
  };

  await expect(phone.importText(['Date,kg', ...rows].join('\n'), { pace })).rejects.toThrow(
    'Stopped',
  );
  expect((await phone.everything()).weight).toEqual([]);
  expect(await phone.database.query('SELECT * FROM outbox')).toEqual([]);
});

test('a newer or damaged export is refused with its cause', async () => {
  const phone = await transferPhone();
  const newer = JSON.stringify({ format: 'glp1-workout-coach', version: 2 });
  await expect(phone.preview(newer)).rejects.toThrow('Update the app');
  await expect(phone.preview(VERSION_1.slice(0, 900))).rejects.toThrow('cut short or damaged');
});

test('what an export holds that is no valid record is skipped, Pro included', async () => {
  const edited = JSON.parse(VERSION_1);
  edited.records.weight[1].kg = 400;
  edited.records.entitlement = [{ id: 'only', pro: true }];

  const { skipped } = await (await transferPhone()).preview(JSON.stringify(edited));
  expect(skipped).toEqual([
    { place: 'Entry 2 of “weight”', reason: 'Its kg cannot be read.' },
    { place: 'Entries of “entitlement”', reason: 'These need a newer version of the app.' },
  ]);
});

test.each(['wëight', 'two\nlines', 'only'])(
  'an entry with the id %j gets one under which the server would store and delete it',
  async (id) => {
    const phone = await transferPhone();
    const weight = [{ id, ...weightOf(90) }];
    const empty = JSON.parse(await phone.exportText());
    await phone.importText(JSON.stringify({ ...empty, records: { weight } }));

    const [stored] = await phone.records.latest('weight', 1);
    const tombstone = { kind: 'weight', id: stored.id, fields: {}, deleted: true };
    expect(checkRecord(tombstone)).toEqual(tombstone);
  },
);
