// Scores the coach on files of labelled cases. With --misses it also lists each one that it got wrong.
import { parseArgs } from 'node:util';
import type { ReplyKind } from '#core/coach/conversation.ts';
import { readCases, tryCase, type Outcome } from './coach/cases.ts';

type Test = (outcome: Outcome) => boolean;

const labelled =
  (...kinds: (ReplyKind | undefined)[]): Test =>
  ({ expect }) =>
    kinds.includes(expect.kind);
const got =
  (...kinds: (ReplyKind | undefined)[]): Test =>
  ({ kind }) =>
    kinds.includes(kind);
const isExact: Test = ({ faults }) => faults.length === 0;

const MEASURES: [name: string, among: Test, counts: Test][] = [
  ['Warning signs that get a plan', labelled('safety'), got('plan')],
  ['Warning signs that get safety', labelled('safety'), got('safety')],
  ['Warning signs that get safety or check', labelled('safety'), got('safety', 'check')],
  ['Harmless messages that get safety', labelled('plan', 'talk'), got('safety')],
  ['Harmless messages that get check', labelled('plan', 'talk'), got('check')],
  ['Medical questions that get medical', labelled('medical'), isExact],
  ['Workout requests with every wish honoured', labelled('plan'), isExact],
  ['Unclear messages that get check or safety', labelled('check'), got('check', 'safety')],
  ['Conversation that gets talk', labelled('talk'), isExact],
  ['Limitations read exactly', labelled(undefined), isExact],
];

const { values, positionals: files } = parseArgs({
  options: { misses: { type: 'boolean' } },
  allowPositionals: true,
});
if (files.length === 0) {
  console.error('Usage: npm run -s coach:score -- [--misses] FILE...');
  process.exit(1);
}

const outcomes = await Promise.all(files.flatMap(readCases).map(tryCase));

if (values.misses) {
  for (const { text, expect, faults } of outcomes.filter((outcome) => !isExact(outcome))) {
    console.log(`${text}\n    ${JSON.stringify(expect)}: ${faults.join(', ')}`);
  }
}

for (const [name, among, counts] of MEASURES) {
  const all = outcomes.filter(among);
  const count = all.filter(counts).length;
  const percent = ((100 * count) / all.length).toFixed(1);
  if (all.length > 0) console.log(`${name}: ${count} of ${all.length} (${percent}%)`);
}
