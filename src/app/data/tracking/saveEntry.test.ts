import { expect, test } from 'vitest';
import { testStore } from '#test/support/testStore.ts';
import { saveEntry } from './saveEntry.ts';

const weight = { date: '2026-06-01', time: null, kg: 104.6, createdAt: '2026-06-01T09:00:00.000Z' };

test.each([
  [
    'edits another field',
    (records, id) => records.put('weight', id, { date: '2026-05-31' }),
    '2026-05-31',
  ],
  ['deletes the entry', (records, id) => records.remove('weight', id), '2026-06-01'],
])('nothing is lost when another phone %s while its form is open', async (_, interfere, date) => {
  const { records } = await testStore();
  const id = await records.add('weight', weight);
  const opened = await records.get('weight', id);

  await interfere(records, id);
  await saveEntry(records, 'weight', opened, { ...weight, kg: 103 });

  expect(await records.latest('weight', 2)).toMatchObject([{ date, kg: 103 }]);
});
