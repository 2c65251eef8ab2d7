import { readFileSync } from 'node:fs';
import { momentOf } from '#app/data/moment.ts';
import { exportData } from '#app/data/transfer/exportData.ts';
import { commitImport, previewImport } from '#app/data/transfer/importFile.ts';
import { settle } from '#core/import/csv/settle.ts';
import { readFile } from '#core/import/readFile.ts';
import { unpaced } from '#core/pace.ts';
import { randomIds } from '#native/randomIds.ts';
import { testClock, testStore } from '#test/support/testStore.ts';

export function sample(name: string) {
  return readFileSync(new URL(`samples/${name}`, import.meta.url), 'utf8');
}

function contentOf(text: string) {
  return readFile({ sizeBytes: text.length, text: async () => text }, unpaced);
}

export async function readCsv(text: string, answers = {}, zone = 'Europe/London') {
  const { sheet } = await contentOf(text);
  return settle(sheet, { zone, today: '2026-07-01', answers }, unpaced);
}

const line = (...parts) => parts.filter(Boolean).join(' ');
const rounded = (amount: number) => Number(amount.toFixed(2));

/** Each entry of a file as one line: its weights, then its measurements, then its injections. */
export async function entriesIn(text: string, answers = {}, zone?: string) {
  const { history, questions } = await readCsv(text, answers, zone);
  if (!history) throw new Error(`It asks: ${questions.map((question) => question.text)}`);
  return [
    ...history.weights.map(({ date, time, kg }) => line(date, time, rounded(kg))),
    ...history.measurements.map(({ date, kind, cm }) => line(date, kind, rounded(cm))),
    ...history.injections.map(({ taken, side, site, dose }) =>
      line(taken.date, taken.time, 'injection', side, site, dose),
    ),
  ];
}

/** A real store, with what the two screens do to it. */
export async function transferPhone() {
  const store = await testStore({ clock: testClock('2026-07-01T09:00:00Z') });
  const services = { ...store, ports: { clock: store.clock, ids: randomIds() } };

  const preview = async (text: string, answers = {}) =>
    previewImport(services, await contentOf(text), answers, unpaced);
  const exportText = async () =>
    (await exportData(store.records, momentOf(store.clock), unpaced)).content;

  return {
    ...store,
    preview,
    exportText,
    everything: async () => JSON.parse(await exportText()).records,
    async importText(text: string, { answers = {}, pace = unpaced } = {}) {
      const { offered, settings } = await preview(text, answers);
      const restoresSettings = settings.isFromAnotherStart;
      return commitImport(services, { offered, restoresSettings }, pace);
    },
  };
}
