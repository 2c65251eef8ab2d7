import { deleteAccount } from '#server/account/deleteAccount.ts';
import { JOURNAL } from '#server/account/journal.ts';
import { purgeGuest } from '#server/account/purgeGuest.ts';
import type { Services } from '#server/services.ts';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const BARE_ID = new RegExp(`^\\W*(${UUID})\\W*$`, 'i');
/** Loose about quotes, since a log store may have wrapped or escaped the line. */
const LOGGED_ID = new RegExp(`\\buid\\W+(${UUID})`, 'i');

/** Null for a line that is no part of the journal, and else whether an account was removed. */
function replay(services: Services, line: string): Promise<boolean> | null {
  const deleted = (line.includes(JOURNAL.deletion) ? LOGGED_ID : BARE_ID).exec(line)?.[1];
  if (deleted) return deleteAccount(services, deleted);

  // Its phone may have moved to another account, and then nobody could delete the restored copy.
  const guest = line.includes(JOURNAL.retirement) && LOGGED_ID.exec(line)?.[1];
  return guest
    ? services.db.transaction().execute((db) => purgeGuest({ ...services, db }, guest))
    : null;
}

/** After a restore, removes again each account that the server's log, or a list of ids, says had gone. */
export async function replayDeletions(
  services: Services,
  lines: Iterable<string> | AsyncIterable<string>,
): Promise<{ named: number; removed: number }> {
  const counts = { named: 0, removed: 0 };
  for await (const line of lines) {
    const wasRemoved = await replay(services, line);
    if (wasRemoved !== null) counts.named += 1;
    if (wasRemoved) counts.removed += 1;
  }
  return counts;
}
