import type { CoachReply } from '#core/api/coach.ts';
import { coachReplyContract } from '#core/api/coachReply.ts';
import { replyOf } from '#core/coach/replyOf.ts';
import { safetyReplyTo } from '#core/safety/warningSigns.ts';
import { isEntitled } from '#server/entitlements/isEntitled.ts';
import type { Api } from '#server/http/api.ts';
import { Refusal } from '#server/http/Refusal.ts';
import type { Services } from '#server/services.ts';

export function coachRoutes(api: Api, { coach, clock }: Pick<Services, 'coach' | 'clock'>): void {
  api.serve(coachReplyContract, async ({ body, caller }): Promise<CoachReply> => {
    // Ahead of the paywall: someone describing chest pain gets an answer, paid up or not.
    const reply = body.text && safetyReplyTo(body.text);
    if (reply) return replyOf('safety', reply);

    if (!isEntitled(caller, clock.now())) throw new Refusal('pro_required');
    return coach.reply(body);
  });
}
