import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { IdentityProvider } from '#core/access/signIn.ts';
import { SECOND_MS } from '#core/time/day.ts';
import type { IdClaims, IdTokens } from '#server/ports/IdTokens.ts';
import { VENDOR_TIMEOUT_MS } from './vendorFetch.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const ISSUERS: Record<IdentityProvider, string[]> = {
  apple: [APPLE_ISSUER],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

/** What jose throws about the token. Anything else means that the key set could not be had. */
const TOKEN_FAULTS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWTExpired,
  errors.JWTClaimValidationFailed,
  errors.JWSSignatureVerificationFailed,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
];

const claimsSchema = z
  .object({
    sub: z.string().min(1),
    aud: z.string(),
    exp: z.number(),
    nonce: z.string().optional(),
    email: z.string().toLowerCase().optional(),
    // Apple writes this as a boolean or as text.
    email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  })
  .transform((claims): IdClaims => ({
    subject: claims.sub,
    audience: claims.aud,
    email: claims.email_verified ? (claims.email ?? null) : null,
    nonce: claims.nonce ?? null,
    expiresAtMs: claims.exp * SECOND_MS,
  }));

export interface IdTokenSettings {
  provider: IdentityProvider;
  keysUrl: string;
  audiences: string[];
  now: () => number;
}

export function joseIdTokens({ provider, keysUrl, audiences, now }: IdTokenSettings): IdTokens {
  const keys = createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: VENDOR_TIMEOUT_MS });

  return {
    async verify(idToken) {
      try {
        const { payload } = await jwtVerify(idToken, keys, {
          algorithms: ['RS256'],
          issuer: ISSUERS[provider],
          audience: audiences,
          currentDate: new Date(now()),
        });
        return claimsSchema.safeParse(payload).data ?? null;
      } catch (error) {
        if (TOKEN_FAULTS.some((fault) => error instanceof fault)) return null;
        throw error;
      }
    },
  };
}
