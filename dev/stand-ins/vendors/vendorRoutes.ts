import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { PRO_PLANS } from '#core/access/products.ts';
import { IDENTITY_PROVIDERS } from '#core/access/signIn.ts';
import { notificationContracts } from '#core/api/purchases.ts';
import { SALE_EVENTS } from '../saleEvents.ts';
import type { VendorStandIns } from './vendorStandIns.ts';

const PERSON = 'member@example.com';

const identity = z.object({
  provider: z.enum(IDENTITY_PROVIDERS),
  nonce: z.string(),
  isExpired: z.boolean(),
});
const sale = z.object({ plan: z.enum(PRO_PLANS), buyer: z.string(), isPending: z.boolean() });
const event = z.object({ token: z.string(), event: z.enum(SALE_EVENTS) });

/** How a phone's stand-ins reach the vendors' stand-ins, as its libraries would reach the vendors. */
export function vendorRoutes(
  server: FastifyInstance,
  { mailbox, appleId, googleId, googlePlay }: VendorStandIns,
): void {
  const app = server.withTypeProvider<ZodTypeProvider>();

  app.get('/dev/mail', async () => (await mailbox()).mails);

  app.post('/dev/identity', { schema: { body: identity } }, async ({ body }) => {
    const claims = body.isExpired ? { exp: 1 } : {};
    if (body.provider === 'apple') return (await appleId()).signIn(PERSON, body.nonce, claims);
    return (await googleId()).signIn(PERSON, claims);
  });

  app.post(
    '/dev/store/sales',
    { schema: { body: sale } },
    async ({ body: { plan, buyer, isPending } }) => {
      const play = await googlePlay();
      return { token: await play.sell(plan, { buyer, state: isPending ? 'pending' : 'active' }) };
    },
  );

  app.post('/dev/store/events', { schema: { body: event } }, async ({ body }) => {
    const play = await googlePlay();
    await play.befall(body.token, body.event);
    await app.inject({
      method: 'POST',
      url: notificationContracts.google.path,
      ...(await play.pushAbout(body.token)),
    });
    return {};
  });
}
