import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '#core/time/day.ts';
import { postForm, VendorError } from './vendorFetch.ts';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_LIFE_MS = 5 * MINUTE_MS;
const RENEW_EARLY_MS = MINUTE_MS;

/** The fields we use of the key file that Google Cloud gives for a service account. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Google's own client needs a newer Node, and this exchange is all that we would use of it. */
export function googleAccessTokens(
  account: ServiceAccount,
  now: () => number,
): () => Promise<string> {
  const privateKey = createPrivateKey(account.private_key);
  let current = { token: '', renewAtMs: -Infinity };

  async function renew() {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt(new Date(now()))
      .setExpirationTime(new Date(now() + ASSERTION_LIFE_MS))
      .sign(privateKey);

    const response = await postForm(account.token_uri, {
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    if (!response.ok) throw new VendorError("Google's token service", response);
    const grant = grantSchema.parse(await response.json());
    return {
      token: grant.access_token,
      renewAtMs: now() + grant.expires_in * SECOND_MS - RENEW_EARLY_MS,
    };
  }

  return async () => {
    if (now() >= current.renewAtMs) current = await renew();
    return current.token;
  };
}
