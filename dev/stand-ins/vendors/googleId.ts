import type { JWTPayload } from 'jose';
import type { IdentityProof } from '#app/ports/Identity.ts';
import { keySet, sha256Hex, signIdToken } from './idTokens.ts';
import { type Loopback, serveOnLoopback } from './loopback.ts';

export const GOOGLE_CLIENT_ID = 'stand-in.apps.googleusercontent.com';
const KEYS_PATH = '/oauth2/v3/certs';

export interface GoogleId extends Loopback {
  keysUrl: string;
  /** What the phone's library gives back once the person agrees. It carries no nonce. */
  signIn: (email: string, claims?: JWTPayload) => Promise<IdentityProof>;
}

/** Google's key set, and the tokens that it signs for people and for service accounts. */
export async function startGoogleId(now: () => number): Promise<GoogleId> {
  const server = await serveOnLoopback((app) => app.get(KEYS_PATH, keySet));
  return {
    ...server,
    keysUrl: server.url + KEYS_PATH,
    async signIn(email, changes = {}) {
      const person = { sub: sha256Hex(email), email, email_verified: true };
      const claims = {
        iss: 'https://accounts.google.com',
        aud: GOOGLE_CLIENT_ID,
        ...person,
        ...changes,
      };
      return { idToken: await signIdToken(claims, now()), authorizationCode: null };
    },
  };
}
