import type { Records } from '#app/data/store/records.ts';
import type { LoadsKg } from '#core/session/dumbbells.ts';

/** About four months of workouts. An older weight is no longer a good guess. */
const RATINGS_TO_SEARCH = 50;

/** The dumbbell that was last used for each move. */
export async function readLastLoads(records: Records): Promise<LoadsKg> {
  const newestFirst = await records.latest('feedback', RATINGS_TO_SEARCH);
  return newestFirst.reduce<LoadsKg>((newer, { loadsKg }) => ({ ...loadsKg, ...newer }), {});
}
