import type { Generated } from 'kysely';
import type { SignedInAs } from '#core/api/account.ts';

export interface SignInTables {
  /** Two identities with the same email address are still two people's, for all we know. */
  identities: { method: SignedInAs['method']; subject: string; uid: string; email: string | null };
  email_challenges: {
    id: string;
    /** The session that is signing in. A deletion from the web has none. */
    token_hash: Buffer | null;
    email: string;
    link_hash: string;
    code_hash: string;
    tries_left: number;
    expires_at: Date;
  };
  sign_in_nonces: { token_hash: Buffer; nonce_hash: string; expires_at: Date };
  spent_id_tokens: { hash: Buffer; expires_at: Date };
  apple_grants: { uid: string; client_id: string; sealed_token: string };
  /** The grants of deleted accounts, kept until Apple has revoked them. */
  apple_revocations: {
    id: Generated<number>;
    client_id: string;
    sealed_token: string;
    failures: Generated<number>;
    expires_at: Date;
  };
}
