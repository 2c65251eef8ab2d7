import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { APP_ID } from '#core/access/products.ts';
import { MINUTE_MS } from '#core/time/day.ts';
import type { AppleGrants } from '#server/ports/AppleGrants.ts';
import { APPLE_ISSUER } from './joseIdTokens.ts';
import { postForm, VendorError } from './vendorFetch.ts';

const SECRET_LIFE_MS = 5 * MINUTE_MS;

const tokensSchema = z.object({ refresh_token: z.string() });
const refusedCodeSchema = z.object({ error: z.literal('invalid_grant') });

export interface AppleIdSettings {
  url: string;
  teamId: string;
  keyId: string;
  privateKeyPem: string;
  /** Where the web sign-in ends. Apple wants it again with a code that came that way. */
  returnUrl: string;
  now: () => number;
}

export function appleIdGrants({
  url,
  teamId,
  keyId,
  privateKeyPem,
  returnUrl,
  now,
}: AppleIdSettings): AppleGrants {
  const privateKey = createPrivateKey(privateKeyPem);

  async function post(path: string, clientId: string, fields: Record<string, string>) {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt(new Date(now()))
      .setExpirationTime(new Date(now() + SECRET_LIFE_MS))
      .sign(privateKey);
    return postForm(url + path, { ...fields, client_id: clientId, client_secret: secret });
  }

  return {
    async exchange(code, clientId) {
      const response = await post('/auth/token', clientId, {
        grant_type: 'authorization_code',
        code,
        ...(clientId !== APP_ID && { redirect_uri: returnUrl }),
      });
      const body: unknown = await response.json().catch(() => null);
      if (response.ok) return { clientId, refreshToken: tokensSchema.parse(body).refresh_token };
      if (refusedCodeSchema.safeParse(body).success) return null;
      throw new VendorError('Sign in with Apple', response);
    },

    async revoke({ clientId, refreshToken }) {
      const response = await post('/auth/revoke', clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
      if (!response.ok) throw new VendorError('Sign in with Apple', response);
    },
  };
}
