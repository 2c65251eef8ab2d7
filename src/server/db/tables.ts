import type { Generated, Kysely } from 'kysely';
import type { EntitlementTables } from '#server/entitlements/tables.ts';
import type { SignInTables } from '#server/signIn/tables.ts';

export interface Tables extends SignInTables, EntitlementTables {
  accounts: {
    id: Generated<string>;
    /** Null once the member has signed in. */
    guest_secret_hash: Buffer | null;
    created_at: Date;
    /** The trial starts here or, until the phone has said when that was, at `created_at`. */
    onboarded_at: Date | null;
    sync_version: Generated<number>;
    sync_tag: string | null;
    stored_length: Generated<number>;
  };
  sessions: { token_hash: Buffer; uid: string; expires_at: Date };
  /** Hashes of deleted accounts' tokens and secrets, by which their phones are told to wipe. */
  deleted_credentials: { hash: Buffer };
  records: {
    uid: string;
    kind: string;
    id: string;
    fields: string;
    deleted: boolean;
    version: number;
  };
  sync_marks: { uid: string; version: number; tag: string; created_at: Date };
  request_counts: { uid: string; minute: number; count: number };
  rate_limits: { key: string; points: number; expire: number | null };
}

/** The pool, or a transaction on it. */
export type Db = Kysely<Tables>;
