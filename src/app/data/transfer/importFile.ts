import type { Database } from '#app/data/store/database.ts';
import { createRecords } from '#app/data/store/records.ts';
import type { Ports } from '#app/ports/Ports.ts';
import type { Answers, Question } from '#core/import/csv/questions.ts';
import { settle } from '#core/import/csv/settle.ts';
import { type Incoming, recordsOf } from '#core/import/incoming.ts';
import type { Skipped } from '#core/import/problems.ts';
import type { FileContent } from '#core/import/readFile.ts';
import { inSlices, type Pace, partOf } from '#core/pace.ts';
import { dayAt } from '#core/time/day.ts';
import { countAdded, type Destination, type ImportPlan, planImport } from './planImport.ts';
import { planSettings, type SettingsPlan } from './planSettings.ts';

export interface ImportServices {
  database: Database;
  ports: Pick<Ports, 'clock' | 'ids'>;
}

interface Offer {
  questions: Question[];
  /** Empty while a question has no answer. */
  offered: Incoming[];
  skipped: Skipped[];
}

export interface Preview extends Offer, ImportPlan {
  settings: SettingsPlan;
}

function destinationOf({ database, ports: { clock, ids } }: ImportServices): Destination {
  const newId = () => ids.uuid();
  return { database, newId, records: createRecords(database, { now: () => clock.now(), newId }) };
}

async function offerOf(
  { clock }: ImportServices['ports'],
  content: FileContent,
  answers: Answers,
  pace: Pace,
): Promise<Offer> {
  if (content.format === 'export') {
    return { questions: [], offered: content.backup.records, skipped: content.backup.skipped };
  }

  const setting = { zone: clock.zone(), today: dayAt(clock.now(), clock.zone()), answers };
  const { history, ...rest } = await settle(content.sheet, setting, partOf(pace, 0, 0.7));
  const offered = history ? await recordsOf(history, clock.now(), partOf(pace, 0.7, 1)) : [];
  return { ...rest, offered };
}

export async function previewImport(
  services: ImportServices,
  content: FileContent,
  answers: Answers,
  pace: Pace,
): Promise<Preview> {
  const destination = destinationOf(services);
  const offer = await offerOf(services.ports, content, answers, partOf(pace, 0, 0.5));
  const plan = await planImport(destination, offer.offered, partOf(pace, 0.5, 1));
  return { ...offer, ...plan, settings: await planSettings(destination.records, offer.offered) };
}

/** All or nothing. Gives the number of entries added. */
export function commitImport(
  { database, ports }: ImportServices,
  { offered, restoresSettings }: { offered: readonly Incoming[]; restoresSettings: boolean },
  pace: Pace,
): Promise<number> {
  return database.transaction(async (transaction) => {
    const destination = destinationOf({ database: transaction, ports });
    const { records } = destination;
    // Planned afresh, since a sync may have brought some of these entries since the preview.
    const { additions } = await planImport(destination, offered, partOf(pace, 0, 0.1));
    if (restoresSettings) await records.apply((await planSettings(records, offered)).changes);

    const changes = additions.flatMap((addition) => addition.changes);
    await inSlices(changes, partOf(pace, 0.1, 1), (slice) => records.apply(slice));
    return countAdded(additions);
  });
}
