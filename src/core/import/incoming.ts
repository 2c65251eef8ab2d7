import { eachInSlices, type Pace } from '#core/pace.ts';
import type { Kind, Value } from '#core/records/kinds.ts';
import { instantAt } from '#core/time/day.ts';
import type { History } from './csv/settle.ts';

/** A record that a file offers. Only an export gives it an id. */
export type Incoming = { [K in Kind]: { kind: K; id: string | null; value: Value<K> } }[Kind];

export async function recordsOf(history: History, now: number, pace: Pace): Promise<Incoming[]> {
  const { weights, measurements, injections } = history;
  const records: Incoming[] = [];
  // A millisecond apart, so that a day's entries with no time keep the order of the file.
  const start = now - weights.length - measurements.length - injections.length;
  const made = () => ({ createdAt: instantAt(start + records.length) });

  await eachInSlices(weights, pace, (weight) => {
    records.push({ kind: 'weight', id: null, value: { ...weight, ...made() } });
  });
  await eachInSlices(measurements, pace, (measurement) => {
    records.push({ kind: 'measurement', id: null, value: { ...measurement, ...made() } });
  });
  await eachInSlices(injections, pace, (injection) => {
    const side = injection.side === 'middle' ? null : injection.side;
    records.push({ kind: 'injection', id: null, value: { ...injection, side, ...made() } });
  });
  return records;
}
