import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { buyerTag } from '#core/access/buyerTag.ts';
import { APP_ID, planOfProduct } from '#core/access/products.ts';
import type { Receipts, StoreSubscription, SubscriptionState } from '#server/ports/Receipts.ts';
import { vendorFetch } from './vendorFetch.ts';

/**
 * App Review and TestFlight buy in the sandbox, against the live server. The library checks no
 * signature in its other environments, so a payload never gets to choose one.
 */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;
type StoreEnvironment = (typeof ENVIRONMENTS)[number];

const STATES = new Map<unknown, SubscriptionState>([
  [Status.ACTIVE, 'active'],
  [Status.BILLING_GRACE_PERIOD, 'grace'],
  [Status.BILLING_RETRY, 'onHold'],
]);

const NOT_FOUND = new Set<unknown>([
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
]);

const notificationSchema = z.object({ signedPayload: z.string() });

export interface AppStoreSettings {
  urls: Record<`${StoreEnvironment}`, string>;
  rootCertificates: Buffer[];
  /** Asks Apple whether a certificate has been revoked. */
  checksOnline: boolean;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKeyPem: string;
}

interface Shop {
  keyPrefix: string;
  verifier: SignedDataVerifier;
  client: AppStoreServerAPIClient;
}

function openShop(environment: StoreEnvironment, settings: AppStoreSettings): Shop {
  const { urls, rootCertificates, checksOnline, appAppleId, privateKeyPem, keyId, issuerId } =
    settings;

  /** The library takes neither an address nor a time limit, but leaves this method to be replaced. */
  class Client extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | undefined,
      headers: Record<string, string>,
    ) {
      const response: unknown = vendorFetch(`${urls[environment]}${path}?${query.toString()}`, {
        method,
        body,
        headers,
      });
      // It reads only `ok`, `status` and `json`, which the two kinds of response share.
      return response as ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;
    }
  }

  return {
    keyPrefix: `${environment}:`,
    verifier: new SignedDataVerifier(
      rootCertificates,
      checksOnline,
      environment,
      APP_ID,
      appAppleId,
    ),
    client: new Client(privateKeyPem, keyId, issuerId, APP_ID, environment),
  };
}

function isRefusal(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

async function keyOf(
  { keyPrefix, verifier }: Shop,
  signedTransaction: string,
): Promise<string | null> {
  const { originalTransactionId, productId } =
    await verifier.verifyAndDecodeTransaction(signedTransaction);
  return originalTransactionId && planOfProduct(productId)
    ? keyPrefix + originalTransactionId
    : null;
}

async function latestStatus(
  { client }: Shop,
  id: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(id);
    return groups
      .flatMap(({ lastTransactions = [] }) => lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === id);
  } catch (error) {
    if (error instanceof APIException && NOT_FOUND.has(error.apiError)) return undefined;
    throw error;
  }
}

async function readStatus(
  { verifier }: Shop,
  item: LastTransactionsItem,
): Promise<StoreSubscription | null> {
  const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo ?? '');
  const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? '');
  const plan = planOfProduct(transaction.productId);
  if (!plan) return null;

  const isRefunded = transaction.revocationDate !== undefined;
  const state = isRefunded ? 'ended' : (STATES.get(item.status) ?? 'ended');
  const paidUntil = state === 'grace' ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  return {
    plan,
    state,
    expiresAtMs: transaction.revocationDate ?? paidUntil ?? null,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    buyerTag: transaction.appAccountToken ? buyerTag(transaction.appAccountToken) : null,
    replaces: null,
  };
}

export function appStoreReceipts(settings: AppStoreSettings): Receipts {
  const shops = ENVIRONMENTS.map((environment) => openShop(environment, settings));

  /** A sandbox payload can be refused for its app id as well as its environment, so any refusal moves on. */
  async function inEitherShop<T>(verify: (shop: Shop) => Promise<T>): Promise<T | null> {
    for (const shop of shops) {
      try {
        return await verify(shop);
      } catch (error) {
        if (!isRefusal(error)) throw error;
      }
    }
    return null;
  }

  return {
    keyOfReceipt: (token) => inEitherShop((shop) => keyOf(shop, token)),

    async readNotification({ body }) {
      const signedPayload = notificationSchema.safeParse(body).data?.signedPayload;
      if (!signedPayload) return null;
      return inEitherShop(async (shop) => {
        const { data } = await shop.verifier.verifyAndDecodeNotification(signedPayload);
        return {
          key: data?.signedTransactionInfo ? await keyOf(shop, data.signedTransactionInfo) : null,
        };
      });
    },

    async lookUp(key) {
      const shop = shops.find(({ keyPrefix }) => key.startsWith(keyPrefix));
      const status = shop && (await latestStatus(shop, key.slice(shop.keyPrefix.length)));
      return status ? readStatus(shop, status) : null;
    },
  };
}
