import { inSameBreath, marksOf, valuesOf } from '#core/language/marks.ts';
import { ENERGIES, type Energy, type Wishes } from '#core/plan/wishes.ts';
import { isOver, standingOf } from '#core/safety/standing.ts';
import { countIn } from './length.ts';
import type { CoachMark, CoachReading, Message } from './message.ts';
import { isAboutAnotherTime, isRefused } from './stance.ts';

type Effort = NonNullable<Wishes['effort']>;

const EFFORTS = ['lighter', 'harder'] as const;
const OPPOSITE: Record<Effort, Effort> = { lighter: 'harder', harder: 'lighter' };
export const LOW_ENERGY = 2;
const TOP_ENERGY = 5;

/** "Not too easy but not too hard" asks for neither. */
function askedEffort(reading: CoachReading): Effort | 'neither' | undefined {
  const marks = marksOf(reading, 'effort').filter((mark) => !isAboutAnotherTime(reading, mark));
  const refused = marks.filter((mark) => isRefused(reading, mark));

  const [wanted] = valuesOf(marks.filter((mark) => !refused.includes(mark)).reverse(), EFFORTS);
  if (wanted) return wanted;

  const [unwanted, alsoUnwanted] = valuesOf(refused, EFFORTS);
  return alsoUnwanted ? 'neither' : unwanted && OPPOSITE[unwanted];
}

/** "Too hard" calls for a lighter plan, whether it is a complaint or follows "nothing". */
function impliedEffort(reading: CoachReading): Effort | 'neither' | undefined {
  const [effort, other] = valuesOf(marksOf(reading, 'verdict'), EFFORTS);
  return other ? 'neither' : effort;
}

export function isFeltNow({ found, meant }: Message, mark: CoachMark): boolean {
  const isPast = marksOf(meant, 'otherTime').some(
    (time) => meant.words[time.start]?.text === 'yesterday' && inSameBreath(meant, time, mark),
  );
  return (
    !(isPast && isAboutAnotherTime(meant, mark)) &&
    standingOf(found, mark) !== 'denied' &&
    !isOver(found, mark)
  );
}

export function readEnergy(message: Message): Energy | undefined {
  const { meant } = message;
  const levels = marksOf(meant, 'energy', 'energyScore')
    .filter((mark) => isFeltNow(message, mark))
    .map((mark) => (mark.tag === 'energy' ? Number(mark.value) : countIn(meant, mark)));

  // Of "I'm fine, just tired", it is the tiredness that shapes a plan.
  return ENERGIES.find((energy) => levels.includes(energy));
}

/** What is asked outranks a verdict on the last workout, which outranks how the member feels. */
export function readEffort(
  reading: CoachReading,
  { energy, isOffColour }: { energy: Energy | undefined; isOffColour: boolean },
): Effort | undefined {
  const stated = askedEffort(reading) ?? impliedEffort(reading);
  if (stated) return stated === 'neither' ? undefined : stated;

  if (isOffColour || (energy !== undefined && energy <= LOW_ENERGY)) return 'lighter';
  return energy === TOP_ENERGY ? 'harder' : undefined;
}
