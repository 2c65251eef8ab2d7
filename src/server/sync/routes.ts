import { syncContract } from '#core/api/sync.ts';
import type { Api } from '#server/http/api.ts';
import { Refusal } from '#server/http/Refusal.ts';
import type { Services } from '#server/services.ts';
import { exchange } from './exchange.ts';

export function syncRoutes(api: Api, services: Pick<Services, 'db' | 'clock'>): void {
  api.serve(syncContract, async ({ body, caller }) => {
    if (body.uid !== caller.uid) throw new Refusal('wrong_account');
    return { ...(await exchange(services, body)), serverTimeMs: services.clock.now() };
  });
}
