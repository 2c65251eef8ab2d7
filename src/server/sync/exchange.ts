import type { SyncRequest, SyncResponse } from '#core/api/sync.ts';
import { checkRecord } from '#core/sync/checkRecord.ts';
import { mergeRecords } from '#core/sync/merge.ts';
import { lockAccount, type LockedAccount } from '#server/account/lockAccount.ts';
import type { Db } from '#server/db/tables.ts';
import type { Services } from '#server/services.ts';
import { type Page, readPage } from './readPage.ts';
import { storeRecords } from './storeRecords.ts';

type Exchanged = Omit<SyncResponse, 'serverTimeMs'>;

async function readUnseen(db: Db, account: LockedAccount, request: SyncRequest): Promise<Page> {
  const { cursor, mark } = request;
  const hasSeenAll = cursor === account.sync_version && (mark?.tag ?? null) === account.sync_tag;
  return hasSeenAll ? { records: [], cursor, hasMore: false, mark } : readPage(db, request);
}

export async function exchange(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  request: SyncRequest,
): Promise<Exchanged> {
  if (request.records.length === 0) return { ...(await readPage(db, request)), refused: [] };

  const verdicts = request.records.map(checkRecord);
  const valid = verdicts.filter((verdict) => typeof verdict !== 'string');

  return db.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, request.uid);
    // Read before the write: the phone merges just as we do, so its own records need not echo.
    const page = await readUnseen(transaction, account, request);
    const { mark, refusals } = await storeRecords(
      { db: transaction, clock },
      account,
      valid,
      mergeRecords,
    );

    const refused = verdicts.flatMap((verdict, index) => {
      const reason = typeof verdict === 'string' ? verdict : refusals.get(verdict);
      return reason ? [{ index, reason }] : [];
    });
    if (!mark) return { ...page, refused };
    return { ...page, refused, mark, cursor: page.hasMore ? page.cursor : mark.version };
  });
}
