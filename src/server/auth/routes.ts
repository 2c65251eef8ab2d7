import { registerGuestContract, signOutContract, startTrialContract } from '#core/api/account.ts';
import { HOUR_MS } from '#core/time/day.ts';
import type { Api } from '#server/http/api.ts';
import type { Services } from '#server/services.ts';
import { registerGuest, startTrial } from './guests.ts';
import { revokeSession } from './sessions.ts';

export function authRoutes(api: Api, services: Services): void {
  const { db, limiter, settings } = services;
  const guestLimit = { name: 'guests', max: settings.GUESTS_PER_ADDRESS_HOUR, perMs: HOUR_MS };

  api.serve(registerGuestContract, async ({ body, ip }) => {
    await limiter.consume(guestLimit, ip);
    return registerGuest(services, body);
  });

  api.serve(startTrialContract, async ({ body, caller }) => {
    await startTrial(services, caller.uid, body.onboardedMsAgo);
    return {};
  });

  api.serve(signOutContract, async ({ caller }) => {
    await revokeSession(db, caller.tokenHash);
    return {};
  });
}
