import { atom, useSetAtom } from 'jotai';
import {
  askCoach,
  type CoachOutcome,
  type CoachProblem,
  starterReply,
} from '#app/data/coach/askCoach.ts';
import { type OutgoingMessage, readNeedsCheck, saveExchange } from '#app/data/coach/chat.ts';
import { momentOf } from '#app/data/moment.ts';
import { readProfile } from '#app/data/profile.ts';
import { takeTurns } from '#app/data/takeTurns.ts';
import { refreshEntitlementAtom } from '#app/state/account/access.ts';
import { apiAtom } from '#app/state/account/backend.ts';
import { memberAtom, wipeCountAtom } from '#app/state/memberAtom.ts';
import { servicesAtom, usePorts } from '#app/state/services.ts';
import { todayAtom } from '#app/state/time.ts';
import { useAction } from '#app/state/useAction.ts';
import { replyOf } from '#core/coach/replyOf.ts';
import { awaitsClearance } from '#core/plan/preferences.ts';
import { safetyReplyTo } from '#core/safety/warningSigns.ts';
import { CHECK_ANSWERS, SAFETY_REPLY_WITH_CRISIS_LINE } from '#core/safety/wording.ts';
import { markMessageAtom } from './unsentMessages.ts';

/** With no message, the app itself is asking for today's plan. */
type Question = OutgoingMessage | null;

export interface CoachSetback {
  problem: CoachProblem;
  question: Question;
}

const queueAtom = atom(takeTurns);

export const awaitedQuestionsAtom = memberAtom<Question[]>([]);
export const coachSetbackAtom = memberAtom<CoachSetback | null>(null);

const settleAtom = atom(
  null,
  async (get, set, question: Question, { reply, problem }: CoachOutcome) => {
    const { records, ports } = get(servicesAtom);
    if (problem === 'locked') await set(refreshEntitlementAtom);
    set(coachSetbackAtom, problem ? { problem, question } : null);
    if (!reply) return;

    await saveExchange(records, question, reply, momentOf(ports.clock));
    if (question) await set(markMessageAtom, question, 'settled');
  },
);

export const proposeStarterAtom = atom(null, async (get, set) => {
  await set(settleAtom, null, starterReply(await readProfile(get(servicesAtom).records)));
});

const askServerAtom = atom(null, async (get, set, question: Question, wipeCount: number) => {
  const { records } = get(servicesAtom);
  // Nothing asked before a sign-out or a deletion may be sent or stored after it.
  const wasWiped = () => get(wipeCountAtom) !== wipeCount;
  if (wasWiped() || (!question && awaitsClearance(await readProfile(records)))) return;

  const outcome = await askCoach(get(apiAtom), records, {
    text: question?.text ?? null,
    today: get(todayAtom),
  });
  if (wasWiped()) return;

  const needsStarter =
    !question &&
    outcome.problem === 'offline' &&
    !(await records.earliest('plan')) &&
    !(await readNeedsCheck(records, get(todayAtom)));
  await (needsStarter ? set(proposeStarterAtom) : set(settleAtom, question, outcome));
});

function urgentReplyTo(text: string): string | null {
  return text === CHECK_ANSWERS.warning ? SAFETY_REPLY_WITH_CRISIS_LINE : safetyReplyTo(text);
}

/** A warning sign is answered on the phone, at once. Other questions go to the server in turn. */
export const askAtom = atom(null, async (get, set, question: Question) => {
  const safetyReply = question && urgentReplyTo(question.text);
  if (safetyReply) return set(settleAtom, question, { reply: replyOf('safety', safetyReply) });
  // A double tap on a chip brings the same words twice.
  if (get(awaitedQuestionsAtom).some((other) => other?.text === question?.text)) return;

  const wipeCount = get(wipeCountAtom);
  set(coachSetbackAtom, null);
  set(awaitedQuestionsAtom, (awaited) => [...awaited, question]);
  try {
    if (question) await set(markMessageAtom, question, 'unsent');
    await get(queueAtom)(() => set(askServerAtom, question, wipeCount));
  } finally {
    set(awaitedQuestionsAtom, (awaited) => awaited.filter((other) => other !== question));
  }
});

/** Sends the text to the coach or, with none, asks for today's plan. */
export function useAskForPlan(): (text?: string) => void {
  const { ids } = usePorts();
  const ask = useSetAtom(askAtom);
  const send = (text?: string) => ask(text === undefined ? null : { id: ids.uuid(), text });
  return useAction(send, { allowsRepeats: true }).run;
}
