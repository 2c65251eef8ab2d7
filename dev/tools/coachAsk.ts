// Reads JSON lines of {"text", "limitations"?, "equipment"?} and prints the coach's reply to each.
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { coachRequestSchema } from '#core/api/coach.ts';
import { EQUIPMENT, GEAR } from '#core/catalog/exercise.ts';
import { MAX_LIMITATIONS_LENGTH } from '#core/limits/limits.ts';
import { readLimitations } from '#core/limits/readLimitations.ts';
import { ruleBasedCoach } from '#server/coach/ruleBasedCoach.ts';
import { newMemberAsks } from './coach/newMember.ts';

const questionSchema = z.object({
  text: coachRequestSchema.shape.text,
  limitations: z.string().max(MAX_LIMITATIONS_LENGTH).nullish(),
  equipment: z.array(z.enum(EQUIPMENT)).nullish(),
});

const coach = ruleBasedCoach();

async function answer(line: string): Promise<object> {
  const { text, limitations, equipment } = questionSchema.parse(JSON.parse(line));
  const { limits } = readLimitations(limitations ?? '');
  const gear = GEAR.filter((item) => equipment?.includes(item));

  const { kind, reply, understood, plan } = await coach.reply(
    newMemberAsks(text, { limits, gear }),
  );
  return { kind, reply, understood, limits, plan };
}

/** A bad line gets a line of its own, so that output stays in step with input. */
function refusal(error: unknown): object {
  process.exitCode = 1;
  return { error: error instanceof z.ZodError ? z.prettifyError(error) : String(error) };
}

for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim() !== '') console.log(JSON.stringify(await answer(line).catch(refusal)));
}
