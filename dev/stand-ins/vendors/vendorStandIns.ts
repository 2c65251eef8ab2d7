import { APPLE_RETURN_PATH } from '#core/access/signIn.ts';
import { once } from '../once.ts';
import { type AppleId, startAppleId } from './appleId.ts';
import type { AppStore } from './appStore.ts';
import { type GoogleId, startGoogleId } from './googleId.ts';
import { type GooglePlay, startGooglePlay } from './googlePlay.ts';
import { type Mailbox, startMailbox } from './mailbox.ts';
import { keepSales, type Shelf } from './sales.ts';

/** Each starts when it is first asked for, so a test pays only for the vendors that it uses. */
export interface VendorStandIns {
  mailbox: () => Promise<Mailbox>;
  appleId: () => Promise<AppleId>;
  googleId: () => Promise<GoogleId>;
  appStore: () => Promise<AppStore>;
  googlePlay: () => Promise<GooglePlay>;
  close: () => Promise<void>;
}

export function vendorStandIns(now: () => number, playShelf: Shelf): VendorStandIns {
  const started: Promise<{ close: () => Promise<void> }>[] = [];

  function onDemand<StandIn extends { close: () => Promise<void> }>(start: () => Promise<StandIn>) {
    return once(() => {
      const standIn = start();
      started.push(standIn);
      return standIn;
    });
  }

  const googleId = onDemand(() => startGoogleId(now));
  return {
    googleId,
    mailbox: onDemand(startMailbox),
    appleId: onDemand(() => startAppleId(now, `https://coach.example${APPLE_RETURN_PATH}`)),
    googlePlay: onDemand(async () =>
      startGooglePlay(now, keepSales(now, playShelf), await googleId()),
    ),
    // Its certificate library is slow to load.
    appStore: onDemand(async () => (await import('./appStore.ts')).startAppStore(now)),
    async close() {
      await Promise.all(started.map(async (standIn) => (await standIn).close()));
    },
  };
}
