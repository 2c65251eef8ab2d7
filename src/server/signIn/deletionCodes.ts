import { randomUUID } from 'node:crypto';
import { askVendor } from '#server/http/askVendor.ts';
import type { Services } from '#server/services.ts';
import { answerChallenge, openChallenge } from './challenges.ts';
import { deletionMail } from './mails.ts';

/** Gives the request's id. It does the same whether or not the address has an account. */
export async function sendDeletionCode(
  services: Services,
  request: { email: string; ip: string },
): Promise<string> {
  const requestId = randomUUID();
  const { code } = await openChallenge(services, { purpose: 'deletion', key: requestId }, request);
  await askVendor(services, services.mailer, (mailer) =>
    mailer.send(deletionMail(request.email, code)),
  );
  return requestId;
}

/** Gives every account that signs in with the address, by mail or through a provider. */
export function redeemDeletionCode(
  services: Services,
  { requestId, code }: { requestId: string; code: string },
): Promise<string[]> {
  return answerChallenge(
    services,
    { purpose: 'deletion', key: requestId },
    { code },
    async (db, email) => {
      const identities = await db
        .selectFrom('identities')
        .select('uid')
        .distinct()
        .where('email', '=', email)
        .execute();
      return identities.map(({ uid }) => uid);
    },
  );
}
