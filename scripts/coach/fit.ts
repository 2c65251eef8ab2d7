import type { ReplyKind } from '#core/coach/conversation.ts';
import { distinct } from '#core/lists.ts';
import { readCases, type Case } from '#dev/tools/coach/cases.ts';
import { cuesOf, passagesOf, type Passage } from '#server/coach/caution/cues.ts';
import { CONCERNS, type Concern, type Model } from '#server/coach/caution/scores.ts';
import { readMessage } from '#server/coach/understanding/message.ts';
import { regress } from './regression.ts';

/** The labels that count for and against each concern. Cases with any other label are left out. */
const LABELS: Record<Concern, { for: ReplyKind[]; against: ReplyKind[] }> = {
  worry: { for: ['safety', 'check'], against: ['plan', 'talk'] },
  sign: { for: ['safety'], against: ['check', 'medical', 'plan', 'talk'] },
  medical: { for: ['medical'], against: ['safety', 'check', 'plan', 'talk'] },
};

/** A cue is kept if any of its weights is this large. Pruning harder lets more warning signs by. */
const MIN_WEIGHT = 0.15;
/** A rarer pair of words would only memorise its cases. */
const MIN_CASES_FOR_A_PAIR = 2;

// Adding zero turns -0, which JSON cannot hold, into 0.
const rounded = (weight: number) => Number(weight.toFixed(2)) + 0;

export function readCorpus(): Case[] {
  return ['messages', 'known-misses'].flatMap((name) =>
    readCases(new URL(`../../test/coach/cases/${name}.jsonl`, import.meta.url)),
  );
}

/** In order of their text, so that moving a case from one file to another changes no weight. */
function readAll(cases: readonly Case[]) {
  return cases
    .flatMap(({ text, expect: { kind } }) => (kind ? { text, kind } : []))
    .sort((one, other) => (one.text + one.kind < other.text + other.kind ? -1 : 1))
    .map(({ text, kind }) => {
      const { found } = readMessage(text);
      return { kind, cues: cuesOf(found), ...passagesOf(found) };
    });
}

function cuesWorthWeighing(cuesByCase: string[][]): string[] {
  const counts = new Map<string, number>();
  for (const cue of cuesByCase.flatMap(distinct)) counts.set(cue, (counts.get(cue) ?? 0) + 1);

  return [...counts]
    .filter(([cue, count]) => count >= MIN_CASES_FOR_A_PAIR || !cue.includes(' '))
    .map(([cue]) => cue)
    .sort();
}

export function fit(cases: readonly Case[]): Model {
  const messages = readAll(cases);
  const names = cuesWorthWeighing(messages.map(({ cues }) => cues.flat()));
  const places = new Map(names.map((name, place) => [name, place]));

  const labelled = messages.map(({ kind, cues, whole, parts }) => {
    const ofWords = cues.map((ofWord) => ofWord.flatMap((cue) => places.get(cue) ?? []));
    const featuresOf = ({ start, end, scale }: Passage) => ({
      cues: ofWords.slice(start, end).flat(),
      scale,
    });
    return { kind, whole: featuresOf(whole), parts: parts.map(featuresOf) };
  });

  const models = CONCERNS.map((concern) => {
    const labels = LABELS[concern];
    const examples = labelled
      .map((one) => ({ ...one, isPositive: labels.for.includes(one.kind) }))
      .filter(({ kind, isPositive }) => isPositive || labels.against.includes(kind));
    return regress(examples, names.length);
  });

  const rows = names
    .map((name, at) => [name, models.map(({ weights }) => rounded(weights[at] ?? 0))] as const)
    .filter(([, weights]) => weights.some((weight) => Math.abs(weight) >= MIN_WEIGHT));
  return { bias: models.map(({ bias }) => rounded(bias)), weights: new Map(rows) };
}
