import type { CoachReply, CoachRequest } from '#core/api/coach.ts';

export interface Coach {
  reply(request: CoachRequest): Promise<CoachReply>;
}
