import { z } from 'zod';
import type { Moment } from '#app/data/moment.ts';
import { defineSlot } from '#app/data/store/deviceState.ts';
import type { Records } from '#app/data/store/records.ts';
import { type Proposal, proposePlan } from '#app/data/workout/plans.ts';
import { type CoachReply, MAX_THREAD_LENGTH } from '#core/api/coach.ts';
import type { Entry, Value } from '#core/records/kinds.ts';
import { CHECK_ANSWERS } from '#core/safety/wording.ts';
import { type Day, instantAt } from '#core/time/day.ts';
import { placeSafetyHold } from './safetyHold.ts';

const outgoingSchema = z.object({ id: z.string(), text: z.string() });
export type OutgoingMessage = z.infer<typeof outgoingSchema>;

/** Messages with no reply yet. They stay on this phone, and only a tap sends one again. */
export const unsentMessagesSlot = defineSlot('unsentMessages', z.array(outgoingSchema), []);

const NO_EXTRAS = { answers: [], offer: null };

async function sourceOf(records: Records, { understood }: CoachReply): Promise<Proposal['source']> {
  if (understood.extra) return 'extra';
  return (await records.earliest('plan')) ? 'chat' : 'onboarding';
}

/** Each message is timed after the one before it, so a clock set back cannot shuffle the thread. */
async function append(
  records: Records,
  id: string | null,
  message: Value<'chatMessage'>,
): Promise<void> {
  const [last] = await records.latest('chatMessage', 1);
  const isBehind = last !== undefined && last.createdAt >= message.createdAt;
  const timed = isBehind
    ? { ...message, createdAt: instantAt(Date.parse(last.createdAt) + 1) }
    : message;
  await (id === null ? records.add('chatMessage', timed) : records.put('chatMessage', id, timed));
}

/** Stores a message, its reply and what follows from the reply, all or nothing. */
export function saveExchange(
  records: Records,
  sent: OutgoingMessage | null,
  reply: CoachReply,
  moment: Moment,
): Promise<void> {
  const { kind, reply: text, understood, plan, answers, offer } = reply;

  return records.transaction(async (inside) => {
    const planId =
      plan &&
      (await proposePlan(inside, {
        ...moment,
        source: await sourceOf(inside, reply),
        workout: plan,
        wishes: understood,
        reason: text,
      }));

    if (sent) {
      await append(inside, sent.id, {
        ...moment,
        ...NO_EXTRAS,
        role: 'user',
        text: sent.text,
        kind: null,
        planId: null,
        understood: null,
      });
    }
    await append(inside, null, {
      ...moment,
      role: 'coach',
      text,
      kind,
      planId,
      understood,
      answers,
      offer,
    });
    if (kind === 'safety') await placeSafetyHold(inside, moment.date);
  });
}

/** Today's last reply, if it stands in place of a plan: a question, or why none could be made. */
export async function readReplyInPlaceOfPlan(
  records: Records,
  today: Day,
): Promise<Entry<'chatMessage'> | null> {
  const [last, before] = await records.latest('chatMessage', 2);
  if (last?.role !== 'coach' || last.date < today || last.planId !== null) return null;

  const answersTheApp = before?.role !== 'user';
  return answersTheApp || last.kind === 'check' ? last : null;
}

/** After a safety reply that day, and while the coach's own check question is unanswered. */
export async function readNeedsCheck(records: Records, today: Day): Promise<boolean> {
  const [hold, newestFirst] = await Promise.all([
    records.get('safetyHold', today),
    records.latest('chatMessage', MAX_THREAD_LENGTH),
  ]);
  const lastWord = newestFirst.find(
    ({ kind, text }) => kind === 'check' || kind === 'plan' || text === CHECK_ANSWERS.clear,
  );
  return hold !== null || (lastWord?.kind === 'check' && lastWord.date >= today);
}
