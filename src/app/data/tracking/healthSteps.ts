import { z } from 'zod';
import type { Change } from '#app/data/store/applyChanges.ts';
import { defineSlot } from '#app/data/store/deviceState.ts';
import type { Store } from '#app/data/store/openStore.ts';
import type { Ports } from '#app/ports/Ports.ts';
import type { DailySteps } from '#app/ports/StepSource.ts';
import { STEPS } from '#core/records/kinds/stepDay.ts';
import { type Day, dayAt, type DayRange, daySchema, lastDays } from '#core/time/day.ts';
import { readStepGoals } from './steps.ts';

const HEALTH_DAYS = 30;

/** `empty` is 30 days without a step, which is how a refusal looks on iOS. */
const linkSchema = z.enum(['unasked', 'unavailable', 'denied', 'empty', 'unreadable', 'connected']);
export type HealthLink = z.infer<typeof linkSchema>;
export const healthLinkSlot = defineSlot('healthLink', linkSchema, 'unasked');

const readerSchema = z.object({
  /** Part of each reading's id, so that one phone never overwrites another's count. */
  id: z.string(),
  zone: z.string(),
  lastDay: daySchema,
  /** Earlier days were counted between another zone's midnights, and are not read again. */
  firstOpenDay: daySchema,
});
type Reader = z.infer<typeof readerSchema>;
const readerSlot = defineSlot('stepReader', readerSchema.nullable(), null);

export interface HealthServices extends Store {
  ports: Pick<Ports, 'steps' | 'clock' | 'ids'>;
}

function firstOpenDay(last: Reader | null, zone: string, today: Day): Day {
  const { from } = lastDays(HEALTH_DAYS, today);
  if (!last) return from;
  const open = last.zone === zone ? last.firstOpenDay : last.lastDay;
  if (open > today) return today;
  return open > from ? open : from;
}

async function saveReadings(
  store: Store,
  readerId: string,
  days: DayRange,
  totals: DailySteps[],
): Promise<void> {
  const goalOf = await readStepGoals(store, days, days.to);
  const stored = await store.records.between('stepDay', days);

  const changes = totals.flatMap(({ date, steps: counted }): Change[] => {
    const steps = Math.min(Math.round(counted), STEPS.max);
    // A count only grows. A lower one is partial, as when a watch has not caught up.
    const isKnown = stored.some(
      (reading) => reading.date === date && reading.source === 'health' && reading.steps >= steps,
    );
    if (isKnown || date < days.from || date > days.to) return [];
    return [
      {
        kind: 'stepDay',
        id: `${date}:${readerId}`,
        values: { date, steps, source: 'health', goal: goalOf(date) },
      },
    ];
  });
  if (changes.length > 0) await store.records.apply(changes);
}

async function readHealthStore(services: HealthServices, link: HealthLink): Promise<HealthLink> {
  const { database, ports } = services;
  const zone = ports.clock.zone();
  const today = dayAt(ports.clock.now(), zone);

  let totals: DailySteps[];
  try {
    totals = await ports.steps.dailyTotals(lastDays(HEALTH_DAYS, today), zone);
  } catch {
    // Withdrawn access and a locked phone both throw. The member is told, and can type steps in.
    return link === 'denied' ? link : 'unreadable';
  }

  const walked = totals.filter(({ steps }) => steps > 0);
  if (walked.length === 0) return link === 'denied' ? link : 'empty';
  // The member's data may have been deleted while the health store was answering.
  if ((await healthLinkSlot.read(database)) === 'unasked') return 'unasked';

  const last = await readerSlot.read(database);
  const reader = {
    id: last?.id ?? ports.ids.uuid(),
    zone,
    lastDay: today,
    firstOpenDay: firstOpenDay(last, zone, today),
  };
  if (last?.zone !== zone || last.lastDay !== today) await readerSlot.write(database, reader);
  await saveReadings(services, reader.id, { from: reader.firstOpenDay, to: today }, walked);
  return 'connected';
}

/** Brings in the last 30 days. It tries after a refusal too, which system settings can reverse. */
export async function refreshHealthSteps(services: HealthServices): Promise<HealthLink> {
  const { database } = services;
  const link = await healthLinkSlot.read(database);
  // HealthKit can crash an app that reads before it has asked.
  if (link === 'unasked' || link === 'unavailable') return link;

  const outcome = await readHealthStore(services, link);
  const isStillCurrent = outcome !== link && (await healthLinkSlot.read(database)) === link;
  if (isStillCurrent) await healthLinkSlot.write(database, outcome);
  return outcome;
}

export async function connectHealthSteps(services: HealthServices): Promise<HealthLink> {
  let link: HealthLink;
  try {
    const answer = await services.ports.steps.requestAccess();
    link = answer === 'asked' ? 'empty' : answer;
  } catch {
    link = 'unavailable';
  }
  await healthLinkSlot.write(services.database, link);
  return refreshHealthSteps(services);
}
