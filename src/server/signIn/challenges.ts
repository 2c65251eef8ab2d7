import { randomBytes, randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { CODE_DIGITS, CODE_MINUTES } from '#core/access/signIn.ts';
import { HOUR_MS, MINUTE_MS } from '#core/time/day.ts';
import type { Db } from '#server/db/tables.ts';
import { Refusal } from '#server/http/Refusal.ts';
import type { Services } from '#server/services.ts';

const LINK_SECRET_BYTES = 32;
const TRIES = 5;
const HASH_PURPOSE = 'mailed secrets';

const MAILS_PER_NETWORK = { name: 'mails by network', max: 100, perMs: HOUR_MS };
const MAILS_PER_ADDRESS = { name: 'mails by address', max: 12, perMs: HOUR_MS };

/** What a mailed secret is good for: one purpose, for whoever asked. */
export interface Asker {
  purpose: 'signIn' | 'deletion';
  key: string;
  /** The challenge ends with this session. */
  tokenHash?: Buffer;
}

export type Proof = { code: string } | { linkSecret: string };

function idOf({ keys }: Services, { purpose, key }: Asker): string {
  return keys.hash(HASH_PURPOSE, `${purpose} ${key}`);
}

/** Makes the secrets that prove who reads an address's mail. They replace the asker's earlier ones. */
export async function openChallenge(
  services: Services,
  asker: Asker,
  { email, ip }: { email: string; ip: string },
): Promise<{ code: string; linkSecret: string }> {
  const { db, clock, keys, limiter } = services;
  await limiter.consume(MAILS_PER_NETWORK, ip);
  await limiter.consume(MAILS_PER_ADDRESS, `${asker.purpose} ${email}`);

  const linkSecret = randomBytes(LINK_SECRET_BYTES).toString('hex');
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const challenge = {
    email,
    link_hash: keys.hash(HASH_PURPOSE, linkSecret),
    code_hash: keys.hash(HASH_PURPOSE, code),
    tries_left: TRIES,
    expires_at: new Date(clock.now() + CODE_MINUTES * MINUTE_MS),
  };
  await db
    .insertInto('email_challenges')
    .values({ ...challenge, id: idOf(services, asker), token_hash: asker.tokenHash ?? null })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(challenge))
    .execute();
  return { code, linkSecret };
}

/** Uses up the challenge, and runs `onProven` in the same transaction. */
export async function answerChallenge<T>(
  services: Services,
  asker: Asker,
  proof: Proof,
  onProven: (transaction: Db, email: string) => Promise<T>,
): Promise<T> {
  const id = idOf(services, asker);
  const isTyped = 'code' in proof;
  const hash = services.keys.hash(HASH_PURPOSE, isTyped ? proof.code : proof.linkSecret);

  // A refusal is returned, not thrown, so that the try that it used up is committed.
  const outcome = await services.db.transaction().execute(async (transaction) => {
    const challenge = await transaction
      .updateTable('email_challenges')
      .set({ tries_left: sql`tries_left - 1` })
      .where('id', '=', id)
      .where('tries_left', '>', 0)
      .where('expires_at', '>', new Date(services.clock.now()))
      .returningAll()
      .executeTakeFirst();
    if (!challenge) return new Refusal('sign_in_refused');
    if (hash !== (isTyped ? challenge.code_hash : challenge.link_hash)) {
      return new Refusal(isTyped && challenge.tries_left > 0 ? 'wrong_code' : 'sign_in_refused');
    }

    await transaction.deleteFrom('email_challenges').where('id', '=', id).execute();
    return onProven(transaction, challenge.email);
  });

  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
