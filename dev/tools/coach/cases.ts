import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { CoachReply } from '#core/api/coach.ts';
import { REPLY_KINDS, type ReplyKind } from '#core/coach/conversation.ts';
import { readLimitations } from '#core/limits/readLimitations.ts';
import { constraintsFor, isAllowed } from '#core/plan/constraints.ts';
import { mainMoves, plannedMoves } from '#core/plan/plannedMoves.ts';
import { DEFAULT_PREFERENCES } from '#core/plan/preferences.ts';
import { wishesSchema, type Wishes } from '#core/plan/wishes.ts';
import type { Workout } from '#core/plan/workout.ts';
import { ruleBasedCoach } from '#server/coach/ruleBasedCoach.ts';
import { newMemberAsks } from './newMember.ts';

/** With a `kind` it is a chat message; without one, a limitations text. */
const caseSchema = z.object({
  text: z.string(),
  expect: wishesSchema.extend({ kind: z.enum(REPLY_KINDS).optional() }),
});
export type Case = z.infer<typeof caseSchema>;

export interface Outcome extends Case {
  kind?: ReplyKind;
  /** What was wrong. Empty when the case was handled exactly as labelled. */
  faults: string[];
}

const TIME_TOLERANCE = 0.1;

const coach = ruleBasedCoach();

export function readCases(path: string | URL): Case[] {
  const lines = readFileSync(path, 'utf8').split('\n');
  return lines.filter((line) => line.trim()).map((line) => caseSchema.parse(JSON.parse(line)));
}

function show(value: unknown): string {
  return JSON.stringify(Array.isArray(value) ? value.toSorted() : (value ?? null));
}

function differences(expected: object, actual: Record<string, unknown>): string[] {
  return Object.entries(expected)
    .filter(([name, value]) => show(value) !== show(actual[name]))
    .map(([name]) => `${name} was ${show(actual[name])}`);
}

/** Judges the plan itself, so that a wish that was read and then ignored still counts as a miss. */
function planFaults(plan: Workout, wishes: Wishes): string[] {
  const { minutes = plan.totalMinutes, focus, equipment = [] } = wishes;
  const main = mainMoves(plan.items).map(({ exercise }) => exercise);
  const constraints = constraintsFor(DEFAULT_PREFERENCES, wishes);

  const kept = {
    time: Math.abs(plan.totalMinutes - minutes) <= Math.max(1, minutes * TIME_TOLERANCE),
    focus: !focus || main.filter((move) => move.focus.includes(focus)).length >= main.length / 2,
    gear: equipment.every((gear) => main.some((move) => move.equipment.includes(gear))),
    limits: plannedMoves(plan.items).every(({ exercise }) => isAllowed(exercise, constraints)),
  };
  return Object.entries(kept).flatMap(([name, isKept]) => (isKept ? [] : `plan misses ${name}`));
}

function replyFaults(reply: CoachReply, { kind, ...wishes }: Case['expect']): string[] {
  if (reply.kind !== kind) return [`kind was ${reply.kind}`];
  if (!reply.plan) return [];

  // Leaving out more than the label names is no fault: "no burpees or jumps" is labelled jumps only.
  const without = reply.understood.without?.filter((name) => wishes.without?.includes(name));
  return [
    ...differences(wishes, { ...reply.understood, without }),
    ...planFaults(reply.plan, wishes),
  ];
}

export async function tryCase({ text, expect }: Case): Promise<Outcome> {
  if (expect.kind === undefined) {
    const expected = { position: null, lowImpact: false, ...expect };
    return { text, expect, faults: differences(expected, readLimitations(text).limits) };
  }

  const reply = await coach.reply(newMemberAsks(text));
  return { text, expect, kind: reply.kind, faults: replyFaults(reply, expect) };
}
