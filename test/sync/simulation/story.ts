import { ApiError } from '#app/data/api/ApiError.ts';
import { DAY_MS } from '#core/time/day.ts';
import { purgeGuest } from '#server/account/purgeGuest.ts';
import { NETWORKS } from '#test/support/testPhone.ts';
import type { TestServer } from '#test/support/testServer.ts';
import { emptyServer, takeBackup } from '../backup.ts';
import { crashablePhone, PowerCut } from './crashablePhone.ts';
import { seededDice } from './dice.ts';
import { memberEdits } from './edits.ts';
import { createLedger } from './ledger.ts';

export const MEMBER = 'member';
const PHONES = 3;
const THREE_YEARS_MS = 3 * 365 * DAY_MS;
const MAX_STEPS_BEFORE_CRASH = 30;

function ignoreInflicted(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof PowerCut)) throw error;
}

/** One member with three phones, each a guest at first, and everything that can go wrong around them. */
export async function startStory(server: TestServer, seed: number) {
  await emptyServer(server);
  const dice = seededDice(seed);
  const ledger = createLedger();
  const edit = memberEdits({ dice, ledger });
  const lateRequests = [];
  let restore = await takeBackup(server);

  const phones = [];
  while (phones.length < PHONES) {
    phones.push(await (await crashablePhone(server.url, dice)).onboard());
  }

  const mishaps = {
    ...NETWORKS,
    async repeated(deliver) {
      await (await deliver()).text();
      return deliver();
    },
    late(deliver) {
      lateRequests.push(deliver);
      return NETWORKS.offline();
    },
    async overtaken(deliver, phone) {
      const response = await deliver();
      await edit(phone);
      return response;
    },
  };
  const mishapOdds = {
    working: 10,
    offline: 1,
    losingReplies: 2,
    repeated: 1,
    late: 1,
    overtaken: 3,
  };
  for (const phone of phones) {
    phone.network = (deliver) => mishaps[dice.weighted(mishapOdds)](deliver, phone);
  }

  const events = {
    edit,
    sync: (phone) => phone.sync(),
    async signIn(phone) {
      const owner = await phone.owner();
      if (!owner?.signedInAs || owner.hasLapsed) await phone.signIn(MEMBER);
    },
    async crash(phone) {
      phone.dieAfter(dice.below(MAX_STEPS_BEFORE_CRASH));
      await events[dice.pick(['edit', 'sync', 'sync', 'signIn'])](phone).catch(ignoreInflicted);
      await phone.reboot();
    },
    clockJump: async (phone) => phone.clock.advance(dice.pick([THREE_YEARS_MS, -THREE_YEARS_MS])),
    lateArrival: async () => (await lateRequests.shift()?.())?.text(),
    backup: async () => (restore = await takeBackup(server)),
    restore: () => restore(),
    async purge(phone) {
      const owner = await phone.owner();
      if (owner) await purgeGuest(server.services, owner.uid);
    },
  };
  const eventOdds = {
    edit: 36,
    sync: 32,
    signIn: 10,
    crash: 8,
    clockJump: 4,
    lateArrival: 3,
    backup: 4,
    restore: 2,
    purge: 2,
  };

  return {
    phones,
    dice,
    ledger,
    events,
    step: () => events[dice.weighted(eventOdds)](dice.pick(phones)).catch(ignoreInflicted),
  };
}
