import { randomUUID } from 'node:crypto';
import { createDevice } from '#app/data/account/device.ts';
import { deleteData, signOut } from '#app/data/account/leave.ts';
import { ownerSlot } from '#app/data/account/owner.ts';
import { signIn } from '#app/data/account/signIn.ts';
import { createApi } from '#app/data/api/createApi.ts';
import { readProfile, saveProfile } from '#app/data/profile.ts';
import { openStore } from '#app/data/store/openStore.ts';
import { recordOf } from '#app/data/store/recordRows.ts';
import { createSync } from '#app/data/sync/createSync.ts';
import { countOutbox } from '#app/data/sync/outbox.ts';
import { providerSignInContract } from '#core/api/signIn.ts';
import { DAY_MS, instantAt } from '#core/time/day.ts';
import { randomIds } from '#native/randomIds.ts';
import { memorySql } from './memorySql.ts';
import { testClock } from './testStore.ts';

export const ALL_DAYS = { from: '1900-01-01', to: '2999-12-31' };

/** Server ports for tests of what follows a sign-in. The proof itself is tested elsewhere. */
export const TRUSTING_SIGN_IN = {
  idTokens: {
    google: {
      async verify(idToken: string) {
        const [subject] = idToken.split('.');
        return { subject, email: `${subject}@example.com`, expiresAtMs: Date.now() + DAY_MS };
      },
    },
  },
};

export function trustedProofFor(name: string) {
  return { provider: 'google', idToken: `${name}.${randomUUID()}.`, authorizationCode: null };
}

export function weightOf(kg: number, date = '2026-06-01') {
  return { date, time: null, kg, createdAt: `${date}T09:00:00.000Z` };
}

export function memorySecrets() {
  const keychain = new Map<string, string>();
  return {
    keychain,
    get: async (name) => keychain.get(name) ?? null,
    set: async (name, value) => void keychain.set(name, value),
  };
}

const dropped = () => Promise.reject(new TypeError('Network request failed'));

/** Each takes the function that would deliver a request. */
export const NETWORKS = {
  working: (deliver) => deliver(),
  offline: dropped,
  losingReplies: (deliver) =>
    deliver()
      .then((response) => response.text())
      .then(dropped),
};

/** The app's real store, client and sync, with no screens. */
export async function testPhone(
  serverUrl: string,
  {
    sql = memorySql(),
    secrets = memorySecrets(),
    ids = randomIds(),
    clock = testClock(instantAt(Date.now())),
    transport = fetch,
  } = {},
) {
  const phone = {
    serverUrl,
    sql,
    secrets,
    clock,
    network: NETWORKS.working,
    /** The path of each request that the app tried to send. */
    requests: [] as string[],
    crashes: [] as unknown[],

    /** Starts the app anew on what it has stored. */
    async restart() {
      const store = await openStore({ openSql: async () => sql, clock, ids });
      const crashes = { report: (error) => phone.crashes.push(error) };
      const device = createDevice(store, { http, secrets, clock, ids, crashes });
      const engine = createSync(device);
      return Object.assign(phone, store, {
        device,
        engine,
        api: createApi(device),
        sync: engine.run,
      });
    },

    acceptDisclaimer: () =>
      saveProfile(phone.records, { disclaimerAcceptedAt: instantAt(clock.now()) }),
    async onboard(profile = {}) {
      await phone.acceptDisclaimer();
      await saveProfile(phone.records, { createdAt: instantAt(clock.now()), ...profile });
      return phone;
    },
    signIn: (name: string) => signIn(phone.device, providerSignInContract, trustedProofFor(name)),
    signOut: () => signOut(phone.device),
    deleteData: () => deleteData(phone.device),

    owner: () => ownerSlot.read(phone.database),
    profile: () => readProfile(phone.records),
    outbox: () => countOutbox(phone.database),
    addWeight: (kg: number) => phone.records.add('weight', weightOf(kg)),
    async weights() {
      const entries = await phone.records.between('weight', ALL_DAYS);
      return entries.map(({ kg }) => kg).sort((a, b) => a - b);
    },
    async everyRecord() {
      return (await phone.database.query('SELECT * FROM records ORDER BY kind, id')).map(recordOf);
    },
  };

  const http = {
    baseUrl: '',
    fetch(path, init) {
      phone.requests.push(path);
      return phone.network(() => transport(phone.serverUrl + path, init), { path, ...init });
    },
  };

  return phone.restart();
}
