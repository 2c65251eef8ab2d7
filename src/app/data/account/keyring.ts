import { z } from 'zod';
import type { Secrets } from '#app/ports/Secrets.ts';
import { sessionSchema } from '#core/api/account.ts';

const SECRET_NAME = 'credentials';

/** A sign-out or a deletion that the server has yet to confirm, with what is needed to ask again. */
const farewellSchema = z.object({
  action: z.enum(['signOut', 'delete']),
  token: z.string().nullable(),
  guestSecret: z.string().nullable(),
});
export type Farewell = z.infer<typeof farewellSchema>;

const credentialsSchema = z.object({
  /** Registering it again gives the same guest. It is dropped at sign-in. */
  guestSecret: z.string().nullable(),
  session: sessionSchema.nullable(),
  /** Signing in ends the guest, so the account's token is chosen and kept before the call. */
  newToken: z.string().nullable(),
  /** An empty guest, through which a member whose sign-in has lapsed can sign in again. */
  visitor: sessionSchema.nullable(),
  farewells: z.array(farewellSchema),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const SIGNED_OUT = { guestSecret: null, session: null, newToken: null, visitor: null };

export interface Keyring {
  read(): Promise<Credentials>;
  update(changes: Partial<Credentials>): Promise<void>;
}

/** One Keychain entry, so that a change is all or nothing. It is slow to read, so it is read once. */
export function createKeyring(secrets: Secrets): Keyring {
  let held: Credentials | undefined;

  async function read(): Promise<Credentials> {
    if (held) return held;
    const text = await secrets.get(SECRET_NAME);
    held = text ? credentialsSchema.parse(JSON.parse(text)) : { ...SIGNED_OUT, farewells: [] };
    return held;
  }

  return {
    read,
    async update(changes) {
      const changed = { ...(await read()), ...changes };
      await secrets.set(SECRET_NAME, JSON.stringify(changed));
      held = changed;
    },
  };
}
