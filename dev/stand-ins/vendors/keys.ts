import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { once } from '../once.ts';

// Making an RSA key is slow, so the stand-ins of one process share theirs.
export const rsaKeys = once(() => generateKeyPairSync('rsa', { modulusLength: 2048 }));

/** Stands for the .p8 keys that Apple gives a developer. */
export const developerKeys = once(() => generateKeyPairSync('ec', { namedCurve: 'P-256' }));

export function toPem(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}
