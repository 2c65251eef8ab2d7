import type { Store } from '#app/data/store/openStore.ts';
import { type InTurn, takeTurns } from '#app/data/takeTurns.ts';
import type { Ports } from '#app/ports/Ports.ts';
import { createKeyring, type Keyring } from './keyring.ts';

export type DevicePorts = Pick<Ports, 'http' | 'secrets' | 'clock' | 'ids' | 'crashes'>;

/** What the phone talks to the server with. */
export interface Device extends Store, Omit<DevicePorts, 'secrets'> {
  keyring: Keyring;
  /**
   * Whatever changes who the phone is takes turns. Otherwise a sync that meets a 401 in the middle
   * of a sign-in would register a stray guest, and upload everything to it.
   */
  inTurn: InTurn;
}

export function createDevice(
  { database, records }: Store,
  { http, secrets, clock, ids, crashes }: DevicePorts,
): Device {
  return {
    database,
    records,
    http,
    clock,
    ids,
    crashes,
    keyring: createKeyring(secrets),
    inTurn: takeTurns(),
  };
}
