import { GEAR, type Gear } from '#core/catalog/exercise.ts';
import { covers, has, inSameClause, isBeside, marksOf, valuesOf } from '#core/language/marks.ts';
import { isCalledFine } from '#core/limits/soundness.ts';
import type { Wishes } from '#core/plan/wishes.ts';
import type { CoachMark, CoachReading } from './message.ts';
import { isAboutAnotherTime, isRefused } from './stance.ts';

export function readPosition(reading: CoachReading): Wishes['position'] {
  const isWanted = (mark: CoachMark) =>
    !isRefused(reading, mark) &&
    !isAboutAnotherTime(reading, mark) &&
    // The "stand" of "can't stand lunges".
    !marksOf(reading, 'refusal').some((refusal) => covers(refusal, mark));

  if (has(reading, 'mustSit')) return 'seated';

  const last = marksOf(reading, 'chair', 'seat', 'upright').findLast(isWanted);
  if (last) return last.tag === 'upright' ? 'standing' : 'seated';

  const floors = marksOf(reading, 'floor');
  if (has(reading, 'noFloor') || floors.some((mark) => isRefused(reading, mark))) return 'no_floor';

  const floor = floors.find((mark) => isWanted(mark) && !isCalledFine(reading, mark));
  if (!floor) return undefined;
  // Sending someone to the floor by mistake is the worse error, so any doubt keeps them off it.
  return has(reading, 'floorWork') ? 'floor' : 'no_floor';
}

/** The gear to use, which is none when gear is only ever named to rule it out. */
export function readEquipment(reading: CoachReading): Gear[] | undefined {
  const named = marksOf(reading, 'gear', 'anyGear');
  // Weights "in the loft" are out of reach, unless that is where they were found.
  const refused = named.filter(
    (mark) =>
      marksOf(reading, 'dropThem').some(
        ({ start }) => start >= mark.end && start <= mark.end + 1,
      ) ||
      (isRefused(reading, mark) && !isBeside(reading, mark, 'unearthed')),
  );
  const wanted = named.filter(
    (mark) =>
      !refused.includes(mark) && (has(reading, 'acquired') || !isAboutAnotherTime(reading, mark)),
  );

  // Of "my weights are packed, so bodyweight", the last word stands.
  const none = marksOf(reading, 'noGear', 'anyGear').findLast(
    (mark) => mark.tag === 'noGear' || isRefused(reading, mark),
  );
  const gear = valuesOf(
    wanted.filter(
      (mark) =>
        !none ||
        mark.start > none.start ||
        inSameClause(reading, mark, none) ||
        isBeside(reading, mark, 'wanting'),
    ),
    GEAR,
  );
  return gear.length > 0 || refused.length > 0 || has(reading, 'noGear') ? gear : undefined;
}
