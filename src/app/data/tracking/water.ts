import type { Moment } from '#app/data/moment.ts';
import type { Records } from '#app/data/store/records.ts';
import { type Day, oneDay } from '#core/time/day.ts';

export async function readGlassCount(records: Records, day: Day): Promise<number> {
  return (await records.between('waterGlass', oneDay(day))).length;
}

export async function addGlass(records: Records, moment: Moment): Promise<void> {
  await records.add('waterGlass', moment);
}

/** Takes the day's newest glass, so two phones that undo the same glass remove only that one. */
export function removeGlass(records: Records, day: Day): Promise<void> {
  return records.transaction(async (inside) => {
    const newest = (await inside.between('waterGlass', oneDay(day))).at(-1);
    if (newest) await inside.remove('waterGlass', newest.id);
  });
}
