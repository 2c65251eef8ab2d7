import { createHmac, hkdfSync } from 'node:crypto';

const KEY_BYTES = 32;

/** Each purpose gets its own key from the server's one secret. */
export interface Keys {
  keyFor(purpose: string): Uint8Array;
  /** A keyed hash in hex, which nobody can reverse by guessing without the secret. */
  hash(purpose: string, text: string): string;
}

export function createKeys(secret: string): Keys {
  const keyFor = (purpose: string) =>
    new Uint8Array(hkdfSync('sha256', secret, '', purpose, KEY_BYTES));
  return {
    keyFor,
    hash: (purpose, text) => createHmac('sha256', keyFor(purpose)).update(text).digest('hex'),
  };
}
