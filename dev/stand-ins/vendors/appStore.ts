import { randomUUID } from 'node:crypto';
import { type JWTPayload, jwtVerify } from 'jose';
import { APP_ID, PRODUCT_IDS } from '#core/access/products.ts';
import type { AppStoreSettings } from '#server/adapters/appStoreReceipts.ts';
import { makeAppleSigner } from './appleCertificates.ts';
import { developerKeys, toPem } from './keys.ts';
import { type Loopback, serveOnLoopback } from './loopback.ts';
import { keepSales, type Sale, type Sales } from './sales.ts';

const ISSUER_ID = '00000000-0000-4000-8000-000000000000';
const APP_APPLE_ID = 1234567890;
const TRANSACTION_ID_NOT_FOUND = 4040010;

/** A purchase that waits for approval has no transaction yet, so `pending` has no status. */
const STATUSES: Partial<Record<Sale['state'], number>> = {
  active: 1,
  expired: 2,
  onHold: 3,
  grace: 4,
  refunded: 5,
};

type Environment = 'Production' | 'Sandbox';

export interface AppleShop extends Sales {
  /** The signed transaction that StoreKit gives the phone. */
  receiptOf: (id: string, changes?: JWTPayload) => Promise<string>;
  notificationAbout: (
    id: string,
    notificationType: string,
    changes?: JWTPayload,
  ) => Promise<{ signedPayload: string }>;
  statusesOf: (id: string) => Promise<object | undefined>;
}

function openShop(
  environment: Environment,
  sign: (payload: JWTPayload) => Promise<string>,
  now: () => number,
): AppleShop {
  const sales = keepSales(now);
  // The sandbox leaves out the app's Apple id.
  const app = {
    environment,
    bundleId: APP_ID,
    appAppleId: environment === 'Production' ? APP_APPLE_ID : undefined,
  };

  async function signedItem(originalTransactionId: string, changes: JWTPayload = {}) {
    const sale = await sales.find(originalTransactionId);
    if (!sale) return undefined;
    const shared = {
      environment,
      originalTransactionId,
      productId: sale.productId ?? PRODUCT_IDS[sale.plan],
      signedDate: now(),
    };
    const isInGrace = sale.state === 'grace';
    const transaction = {
      ...shared,
      bundleId: APP_ID,
      transactionId: originalTransactionId,
      type: 'Auto-Renewable Subscription',
      appAccountToken: sale.buyer ?? undefined,
      expiresDate: isInGrace ? now() - 1 : sale.paidUntilMs,
      revocationDate: sale.state === 'refunded' ? sale.paidUntilMs : undefined,
    };
    const renewal = {
      ...shared,
      autoRenewStatus: Number(sale.willRenew),
      gracePeriodExpiresDate: isInGrace ? sale.paidUntilMs : undefined,
    };
    return {
      originalTransactionId,
      status: STATUSES[sale.state],
      signedTransactionInfo: await sign({ ...transaction, ...changes }),
      signedRenewalInfo: await sign(renewal),
    };
  }

  return {
    ...sales,
    receiptOf: async (id, changes) => (await signedItem(id, changes))?.signedTransactionInfo ?? '',
    async notificationAbout(id, notificationType, changes) {
      const data = { ...app, ...(await signedItem(id)), ...changes };
      return {
        signedPayload: await sign({
          notificationType,
          notificationUUID: randomUUID(),
          version: '2.0',
          signedDate: now(),
          data,
        }),
      };
    },
    async statusesOf(id) {
      const item = await signedItem(id);
      return (
        item && { ...app, data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [item] }] }
      );
    },
  };
}

async function isOurServer(authorization = ''): Promise<boolean> {
  const expected = { algorithms: ['ES256'], issuer: ISSUER_ID, audience: 'appstoreconnect-v1' };
  const token = await jwtVerify(
    authorization.replace('Bearer ', ''),
    developerKeys().publicKey,
    expected,
  ).catch(() => null);
  return token?.payload.bid === APP_ID;
}

export interface AppStore extends Loopback {
  settings: AppStoreSettings;
  shops: Record<Environment, AppleShop>;
}

/** The App Store Server API, in both of its environments. */
export async function startAppStore(now: () => number): Promise<AppStore> {
  const { rootCertificate, sign } = await makeAppleSigner();
  const shops = {
    Production: openShop('Production', sign, now),
    Sandbox: openShop('Sandbox', sign, now),
  };

  const server = await serveOnLoopback((app) => {
    app.get<{ Params: { environment: Environment; id: string } }>(
      '/:environment/inApps/v1/subscriptions/:id',
      async ({ headers, params }, reply) => {
        if (!(await isOurServer(headers.authorization))) return reply.code(401).send();
        const statuses = await shops[params.environment].statusesOf(params.id);
        return statuses ?? reply.code(404).send({ errorCode: TRANSACTION_ID_NOT_FOUND });
      },
    );
  });

  const settings = {
    urls: { Production: `${server.url}/Production`, Sandbox: `${server.url}/Sandbox` },
    rootCertificates: [rootCertificate],
    checksOnline: false,
    appAppleId: APP_APPLE_ID,
    issuerId: ISSUER_ID,
    keyId: 'PURCHASES1',
    privateKeyPem: toPem(developerKeys().privateKey),
  };
  return { ...server, settings, shops };
}
