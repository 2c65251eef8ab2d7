import { eachInSlices, type Pace, partOf } from '#core/pace.ts';
import { canonicalJson } from '#core/records/stamped.ts';
import { type Identity, identityOf } from './identity.ts';
import type { Incoming } from './incoming.ts';

interface Candidate extends Identity {
  record: Incoming;
  isStored: boolean;
}

/**
 * What two records must share to pair up, the closest likeness first, so that of two similar entries
 * the one that was deleted is the one that comes back. Null sits a round out.
 */
const LIKENESSES: ((candidate: Candidate) => string | null)[] = [
  ({ record }) => canonicalJson(record.value),
  ({ record, key }) => key + canonicalJson({ ...record.value, createdAt: null }),
  ({ key, time }) => `${key} ${time ?? ''}`,
  ({ key, time, isStored }) => (isStored || time === null ? key : null),
  ({ key, time, isStored }) => (!isStored || time === null ? key : null),
];

/** Pairs what it can, and gives the candidates that are left. Stored ones must come first. */
async function pairUp(
  candidates: readonly Candidate[],
  likenessOf: (typeof LIKENESSES)[number],
  matches: Map<Incoming, Incoming>,
  pace: Pace,
): Promise<Candidate[]> {
  const waiting = new Map<string, Candidate[]>();
  const paired = new Set<Candidate>();

  await eachInSlices(candidates, pace, (candidate) => {
    const likeness = likenessOf(candidate);
    if (likeness === null) return;
    const alike = waiting.get(likeness) ?? [];
    if (candidate.isStored) {
      alike.push(candidate);
      waiting.set(likeness, alike);
      return;
    }

    const match = alike.pop();
    if (!match) return;
    matches.set(candidate.record, match.record);
    paired.add(candidate).add(match);
  });
  return candidates.filter((candidate) => !paired.has(candidate));
}

/**
 * Pairs the records of one kind with the stored ones that have the same content. Each stored record
 * pairs once, so two identical glasses in a file are two glasses, however often it is imported.
 */
export async function matchByContent(
  incoming: readonly Incoming[],
  stored: readonly Incoming[],
  pace: Pace,
): Promise<Map<Incoming, Incoming>> {
  const matches = new Map<Incoming, Incoming>();
  if (stored.length === 0) return matches;
  const steps = LIKENESSES.length + 1;
  const paceOf = (step: number) => partOf(pace, step / steps, (step + 1) / steps);

  let candidates: Candidate[] = [];
  // Stored records go in backwards, so that identical ones pair in their order.
  await eachInSlices([...stored].reverse().concat(incoming), paceOf(0), (record, index) => {
    candidates.push({ ...identityOf(record), record, isStored: index < stored.length });
  });

  for (const [round, likenessOf] of LIKENESSES.entries()) {
    if (matches.size === Math.min(incoming.length, stored.length)) break;
    candidates = await pairUp(candidates, likenessOf, matches, paceOf(round + 1));
  }
  return matches;
}
