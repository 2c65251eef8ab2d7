import type { Moment } from '#app/data/moment.ts';
import type { Records } from '#app/data/store/records.ts';
import type { OutgoingFile } from '#app/ports/Files.ts';
import { EXPORT_FORMAT, exportText } from '#core/export/format.ts';
import { type Pace, partOf } from '#core/pace.ts';
import { type Kind, KINDS } from '#core/records/kinds.ts';
import { eachPage } from './eachPage.ts';

/** Read in one transaction, so that a sync cannot leave a message in it without its plan. */
export async function exportData(records: Records, now: Moment, pace: Pace): Promise<OutgoingFile> {
  const recordsJson = new Map<Kind, string[]>();

  await records.transaction(async (snapshot) => {
    for (const [index, kind] of KINDS.entries()) {
      const newestFirst: string[] = [];
      const kindPace = partOf(pace, index / KINDS.length, (index + 1) / KINDS.length);
      await eachPage(snapshot, { kind }, kindPace, (entries) => {
        for (const entry of entries) newestFirst.push(JSON.stringify(entry));
      });
      recordsJson.set(kind, newestFirst.reverse());
    }
  });

  return {
    name: `${EXPORT_FORMAT}-${now.date}.json`,
    mimeType: 'application/json',
    content: exportText(recordsJson, now.createdAt),
    encoding: 'utf8',
  };
}
