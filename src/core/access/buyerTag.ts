import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

/** Names the account that made a purchase without giving its id away, as Google Play asks. */
export function buyerTag(uid: string): string {
  return bytesToHex(sha256(hexToBytes(uid.replace(/-/g, ''))));
}
