import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import { APP_ID, PRODUCT_IDS } from '#core/access/products.ts';
import { instantAt } from '#core/time/day.ts';
import type { PlaySettings } from '#server/adapters/playReceipts.ts';
import type { GoogleId } from './googleId.ts';
import { rsaKeys, toPem } from './keys.ts';
import { type Loopback, serveOnLoopback } from './loopback.ts';
import type { Sale, Sales } from './sales.ts';

const API_ACCOUNT = 'server@stand-in.example';
const PUSH = { audience: 'stand-in-push', email: 'pub-sub@stand-in.example' };
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const STATES: Record<Sale['state'], string> = {
  pending: 'PENDING',
  active: 'ACTIVE',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

function subscriptionPurchaseV2(sale: Sale) {
  const state = sale.state === 'active' && !sale.willRenew ? 'CANCELED' : STATES[sale.state];
  const item = {
    productId: sale.productId ?? PRODUCT_IDS[sale.plan],
    expiryTime: sale.state === 'pending' ? undefined : instantAt(sale.paidUntilMs),
    autoRenewingPlan: sale.willRenew ? { autoRenewEnabled: true } : {},
  };
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [item],
    linkedPurchaseToken: sale.replaces,
    externalAccountIdentifiers: sale.buyer
      ? { obfuscatedExternalAccountId: sale.buyer }
      : undefined,
    outOfAppPurchaseContext:
      sale.resumes && !sale.isAcknowledged ? { expiredPurchaseToken: sale.resumes } : undefined,
  };
}

function tokenRoute(app: FastifyInstance, accessToken: string, now: () => number) {
  app.post<{ Body: Partial<Record<string, string>> }>('/token', async ({ body }, reply) => {
    const expected = {
      algorithms: ['RS256'],
      issuer: API_ACCOUNT,
      audience: `${app.listeningOrigin}/token`,
      currentDate: new Date(now()),
    };
    const assertion = await jwtVerify(body.assertion ?? '', rsaKeys().publicKey, expected).catch(
      () => null,
    );
    if (
      assertion?.payload.scope !== SCOPE ||
      body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer'
    ) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 };
  });
}

function purchaseRoutes(app: FastifyInstance, accessToken: string, sales: Sales) {
  app.addHook('onRequest', async ({ headers }, reply) => {
    if (headers.authorization !== `Bearer ${accessToken}`) await reply.code(401).send();
  });

  app.get<{ Params: { token: string } }>(
    '/subscriptionsv2/tokens/:token',
    async ({ params }, reply) => {
      const sale = await sales.find(params.token);
      return sale
        ? subscriptionPurchaseV2(sale)
        : reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });
    },
  );

  app.post<{ Params: { productId: string; call: string } }>(
    '/subscriptions/:productId/tokens/:call',
    async ({ params }, reply) => {
      const [token = '', verb] = params.call.split(':');
      const sale = await sales.find(token);
      const isPaid =
        sale && sale.state !== 'pending' && PRODUCT_IDS[sale.plan] === params.productId;
      if (verb !== 'acknowledge' || !isPaid) return reply.code(400).send();
      await sales.befall(token, 'acknowledge');
      return reply.code(204).send();
    },
  );
}

export interface Push {
  headers: { authorization: string };
  body: object;
}

export interface GooglePlay extends Loopback, Sales {
  settings: PlaySettings;
  /** Pub/Sub's request to our server, saying that a purchase has changed. */
  pushAbout: (purchaseToken: string, content?: object) => Promise<Push>;
}

/** The purchases API of Google Play, with its token service and its Pub/Sub pushes. */
export async function startGooglePlay(
  now: () => number,
  sales: Sales,
  googleId: GoogleId,
): Promise<GooglePlay> {
  const accessToken = randomUUID();
  const server = await serveOnLoopback((app) => {
    tokenRoute(app, accessToken, now);
    app.register(
      (scope, _options, done) => {
        purchaseRoutes(scope, accessToken, sales);
        done();
      },
      { prefix: `/androidpublisher/v3/applications/${APP_ID}/purchases` },
    );
  });
  const serviceAccount = {
    client_email: API_ACCOUNT,
    private_key: toPem(rsaKeys().privateKey),
    token_uri: `${server.url}/token`,
  };

  return {
    ...server,
    ...sales,
    settings: {
      url: server.url,
      serviceAccount,
      push: { ...PUSH, keysUrl: googleId.keysUrl },
      now,
    },
    async pushAbout(
      purchaseToken,
      content = {
        subscriptionNotification: { version: '1.0', notificationType: 2, purchaseToken },
      },
    ) {
      const notification = {
        version: '1.0',
        packageName: APP_ID,
        eventTimeMillis: String(now()),
        ...content,
      };
      const data = Buffer.from(JSON.stringify(notification)).toString('base64');
      const { idToken } = await googleId.signIn(PUSH.email, { aud: PUSH.audience });
      return {
        headers: { authorization: `Bearer ${idToken}` },
        body: {
          message: { data, messageId: randomUUID() },
          subscription: 'projects/stand-in/subscriptions/play',
        },
      };
    },
  };
}
