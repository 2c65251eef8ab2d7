import { readFileSync } from 'node:fs';
import type { FastifyInstance } from 'fastify';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import type { Hosting } from '#server/createServer.ts';
import { PROBE_PATHS } from '#server/http/health.ts';
import { Refusal } from '#server/http/Refusal.ts';
import { listSchema, settingsSchema } from '#server/settings.ts';

const MAX_PORT = 65_535;
const ONE_YEAR_OF_HTTPS = 'max-age=31536000';
const PLAIN_PATHS: unknown[] = Object.values(PROBE_PATHS);

const proxySchema = z
  .string()
  .refine(
    (text) => ipaddr.isValid(text) || ipaddr.isValidCIDR(text),
    'must list addresses or CIDR ranges',
  );

/** In production the server either speaks HTTPS itself, or names the proxies that do so for it. */
export const productionSettingsSchema = settingsSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(MAX_PORT).default(3000),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema).min(1)).optional(),
  })
  .refine(({ PUBLIC_URL }) => PUBLIC_URL.startsWith('https:'), {
    path: ['PUBLIC_URL'],
    error: 'must start with https://',
  })
  .refine(({ TLS_CERT_FILE, TLS_KEY_FILE }) => !TLS_CERT_FILE === !TLS_KEY_FILE, {
    path: ['TLS_KEY_FILE'],
    error: 'must be set together with TLS_CERT_FILE',
  })
  .refine(({ TLS_CERT_FILE, TRUSTED_PROXIES }) => TLS_CERT_FILE ?? TRUSTED_PROXIES, {
    path: ['TLS_CERT_FILE'],
    error: 'must be set, unless TRUSTED_PROXIES names the proxy that handles HTTPS',
  });
export type ProductionSettings = z.infer<typeof productionSettingsSchema>;

export function hostingOf({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
  TRUSTED_PROXIES,
}: ProductionSettings): Hosting {
  const https =
    TLS_CERT_FILE && TLS_KEY_FILE
      ? { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }
      : null;
  return { https, trustProxy: TRUSTED_PROXIES };
}

/** Refuses rather than redirects, so that a client that is set up wrongly stops sending its token in the clear. */
export function requireHttps(app: FastifyInstance): void {
  app.addHook('onRequest', ({ protocol, routeOptions }, reply, done) => {
    if (protocol === 'https') reply.header('strict-transport-security', ONE_YEAR_OF_HTTPS);
    const isAllowed = protocol === 'https' || PLAIN_PATHS.includes(routeOptions.url);
    done(isAllowed ? undefined : new Refusal('https_required'));
  });
}
