import { createHash, randomUUID } from 'node:crypto';
import { type JSONWebKeySet, type JWTPayload, SignJWT } from 'jose';
import { MINUTE_MS, SECOND_MS } from '#core/time/day.ts';
import { rsaKeys } from './keys.ts';

const KEY_ID = 'stand-in';
const TOKEN_LIFE_MS = 10 * MINUTE_MS;

export function sha256Hex(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function keySet(): JSONWebKeySet {
  const { kty, n, e } = rsaKeys().publicKey.export({ format: 'jwk' });
  return { keys: [{ kty, n, e, kid: KEY_ID, alg: 'RS256', use: 'sig' }] };
}

export function signIdToken(
  claims: JWTPayload,
  nowMs: number,
  key = rsaKeys().privateKey,
): Promise<string> {
  const iat = Math.floor(nowMs / SECOND_MS);
  const usual = { iat, exp: iat + TOKEN_LIFE_MS / SECOND_MS, jti: randomUUID() };
  return new SignJWT({ ...usual, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
    .sign(key);
}
