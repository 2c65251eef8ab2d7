import { randomUUID } from 'node:crypto';
import { type JWTPayload, jwtVerify } from 'jose';
import type { IdentityProof } from '#app/ports/Identity.ts';
import { APP_ID } from '#core/access/products.ts';
import type { AppleIdSettings } from '#server/adapters/appleIdGrants.ts';
import { keySet, sha256Hex, signIdToken } from './idTokens.ts';
import { developerKeys, toPem } from './keys.ts';
import { type Loopback, serveOnLoopback } from './loopback.ts';

const ISSUER = 'https://appleid.apple.com';
const TEAM_ID = 'STANDIN123';
export const APPLE_SERVICES_ID = `${APP_ID}.web`;

interface Form {
  Body: Partial<Record<string, string>>;
}

export interface AppleId extends Loopback {
  keysUrl: string;
  settings: AppleIdSettings;
  /** The refresh tokens that have not been revoked. */
  liveGrants: ReadonlySet<string>;
  /** What the phone's library gives back once the person agrees. */
  signIn: (email: string, nonce: string, claims?: JWTPayload) => Promise<IdentityProof>;
}

/** Sign in with Apple's REST API: its keys, the exchange of a code, and revocation. */
export async function startAppleId(now: () => number, returnUrl: string): Promise<AppleId> {
  const clientOfCode = new Map<string | undefined, unknown>();
  const liveGrants = new Set<string>();

  function isOurClient({ client_id: subject, client_secret: secret = '' }: Form['Body']) {
    const expected = {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      audience: ISSUER,
      subject,
      currentDate: new Date(now()),
    };
    return jwtVerify(secret, developerKeys().publicKey, expected).then(
      () => true,
      () => false,
    );
  }

  const server = await serveOnLoopback((app) => {
    app.get('/auth/keys', keySet);

    app.post<Form>('/auth/token', async ({ body }, reply) => {
      if (!(await isOurClient(body))) return reply.code(400).send({ error: 'invalid_client' });
      const redirectUri = body.client_id === APPLE_SERVICES_ID ? returnUrl : undefined;
      const isGood =
        body.grant_type === 'authorization_code' &&
        body.redirect_uri === redirectUri &&
        clientOfCode.get(body.code) === body.client_id;
      clientOfCode.delete(body.code);
      if (!isGood) return reply.code(400).send({ error: 'invalid_grant' });

      const refreshToken = randomUUID();
      liveGrants.add(refreshToken);
      return {
        access_token: randomUUID(),
        token_type: 'Bearer',
        expires_in: 3600,
        refresh_token: refreshToken,
      };
    });

    // Like Apple, it answers 200 for a token that it does not know.
    app.post<Form>('/auth/revoke', async ({ body }, reply) => {
      if (!(await isOurClient(body))) return reply.code(400).send({ error: 'invalid_client' });
      liveGrants.delete(body.token ?? '');
      return reply.send();
    });
  });

  return {
    ...server,
    keysUrl: `${server.url}/auth/keys`,
    settings: {
      url: server.url,
      teamId: TEAM_ID,
      keyId: 'SIGNINKEY1',
      privateKeyPem: toPem(developerKeys().privateKey),
      returnUrl,
      now,
    },
    liveGrants,
    async signIn(email, nonce, changes = {}) {
      const person = { sub: sha256Hex(email), email, email_verified: 'true' };
      const claims = { iss: ISSUER, aud: APP_ID, nonce: sha256Hex(nonce), ...person, ...changes };
      const authorizationCode = randomUUID();
      clientOfCode.set(authorizationCode, claims.aud);
      return { idToken: await signIdToken(claims, now()), authorizationCode };
    },
  };
}
