import { z } from 'zod';

/** Raised when a release can no longer talk to the server as older ones did. */
export const API_VERSION = 1;
export const API_VERSION_HEADER = 'x-api-version';

/**
 * `member` and `signIn` routes both need a Bearer token. They differ on a phone whose sign-in has
 * lapsed: it calls `signIn` routes as a new guest, so that it can sign in again.
 */
export type Audience = 'public' | 'member' | 'signIn';

/** One route, as data. The app's client, the server and the OpenAPI document all follow it. */
export interface Contract<
  Body extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
  For extends Audience = Audience,
> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: `/v1/${string}`;
  summary: string;
  audience: For;
  body: Body;
  response: Response;
  /** Only where the server's usual limit is too small. */
  maxBodyBytes?: number;
}

export type BodyOf<C extends Contract> = z.input<C['body']>;
export type ResponseOf<C extends Contract> = z.output<C['response']>;

export const NO_BODY = z.undefined();
export const DONE = z.object({});

export function defineContract<
  Body extends z.ZodType,
  Response extends z.ZodType,
  For extends Audience,
>(contract: Contract<Body, Response, For>): Contract<Body, Response, For> {
  return contract;
}
