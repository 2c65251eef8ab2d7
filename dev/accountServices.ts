import { APP_ID } from '#core/access/products.ts';
import { appleIdGrants } from '#server/adapters/appleIdGrants.ts';
import { joseIdTokens } from '#server/adapters/joseIdTokens.ts';
import { playReceipts } from '#server/adapters/playReceipts.ts';
import { smtpMailer } from '#server/adapters/smtpMailer.ts';
import type { Server } from '#server/createServer.ts';
import type { Db } from '#server/db/tables.ts';
import type { Clock } from '#server/ports/Clock.ts';
import type { Vendors } from '#server/ports/Vendors.ts';
import { once } from './stand-ins/once.ts';
import { APPLE_SERVICES_ID } from './stand-ins/vendors/appleId.ts';
import { GOOGLE_CLIENT_ID } from './stand-ins/vendors/googleId.ts';
import { postgresShelf } from './stand-ins/vendors/postgresShelf.ts';
import { vendorRoutes } from './stand-ins/vendors/vendorRoutes.ts';
import { type VendorStandIns, vendorStandIns } from './stand-ins/vendors/vendorStandIns.ts';

/** The server's real adapters, each pointed at a stand-in for its vendor on loopback. */
export interface AccountServices extends VendorStandIns {
  vendors: Vendors;
  /** Adds the /dev routes that drive them, before the server listens. */
  addRoutes(server: Server): void;
}

type AsyncMethods<Port> = Record<keyof Port, (...args: never[]) => Promise<unknown>>;

/** An adapter that is made, with its stand-in, when one of its methods is first called. */
function lazily<Port extends AsyncMethods<Port>>(make: () => Promise<Port>): Port {
  const port = once(make);
  function methodNamed(_target: Port, name: string) {
    return async (...args: never[]) => (await port())[name as keyof Port](...args);
  }
  return new Proxy({} as Port, { get: methodNamed });
}

function adaptersFor(
  { mailbox, appleId, googleId, appStore, googlePlay }: VendorStandIns,
  now: () => number,
): Vendors {
  return {
    mailer: lazily(async () =>
      smtpMailer({ url: (await mailbox()).url, from: 'coach@example.com' }),
    ),
    idTokens: {
      apple: lazily(async () => {
        const { keysUrl } = await appleId();
        return joseIdTokens({
          provider: 'apple',
          keysUrl,
          audiences: [APP_ID, APPLE_SERVICES_ID],
          now,
        });
      }),
      google: lazily(async () => {
        const { keysUrl } = await googleId();
        return joseIdTokens({ provider: 'google', keysUrl, audiences: [GOOGLE_CLIENT_ID], now });
      }),
    },
    appleGrants: lazily(async () => appleIdGrants((await appleId()).settings)),
    receipts: {
      google: lazily(async () => playReceipts((await googlePlay()).settings)),
      apple: lazily(async () => {
        // Apple's library is slow to load, and only the server's tests buy from Apple.
        const { appStoreReceipts } = await import('#server/adapters/appStoreReceipts.ts');
        return appStoreReceipts((await appStore()).settings);
      }),
    },
  };
}

export function createAccountServices(clock: Clock): AccountServices {
  let db: Db | undefined;
  function database(): Db {
    if (!db) throw new Error('The server has not been made yet');
    return db;
  }

  const now = () => clock.now();
  const standIns = vendorStandIns(now, postgresShelf(database));
  return {
    ...standIns,
    vendors: adaptersFor(standIns, now),
    addRoutes({ app, services }) {
      db = services.db;
      vendorRoutes(app, standIns);
    },
  };
}
