import { CATALOG } from '#core/catalog/catalog.ts';
import type { Focus } from '#core/catalog/exercise.ts';
import {
  covers,
  has,
  inSameClause,
  isBeside,
  isOneOf,
  keepMarks,
  marksOf,
  overlaps,
  type Span,
} from '#core/language/marks.ts';
import { isCorrected } from '#core/limits/soundness.ts';
import { distinct } from '#core/lists.ts';
import type { Wishes } from '#core/plan/wishes.ts';
import { readBody } from './body.ts';
import { readEffort, readEnergy } from './effort.ts';
import { readLength, type Length } from './length.ts';
import { ordinaryTroubles } from './lowDay.ts';
import type { CoachMark, CoachReading, Message } from './message.ts';
import { readEquipment, readPosition } from './setting.ts';
import { isAboutAnotherTime, isRefused, refusedMoves } from './stance.ts';

export interface WorkoutRequest {
  /** Without the minutes, which `length` decides once it is known what they start from. */
  wishes: Wishes;
  length: Length | null;
  /** Which main move to swap: its place from 1, the last one, or one that is yet to be named. */
  swap: number | 'last' | 'any' | null;
  wantsDifferent: boolean;
}

export const ANY_WORKOUT: WorkoutRequest = {
  wishes: {},
  length: null,
  swap: null,
  wantsDifferent: false,
};

/** A wish that was not stated is absent, so that it cannot overwrite an earlier one. */
export function statedOnly(wishes: Wishes): Wishes {
  const entries = Object.entries<unknown>(wishes).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries);
}

export function listOrNothing<Item>(items: readonly Item[]): Item[] | undefined {
  return items.length > 0 ? distinct(items) : undefined;
}

function isAskedNow(reading: CoachReading, mark: CoachMark): boolean {
  return !isRefused(reading, mark) && !isAboutAnotherTime(reading, mark);
}

/** By kind where the words name one ("wall push-ups" rules out push-ups), and otherwise by id. */
function namesOf(moves: CoachMark[]): string[] {
  const kinds = moves.filter(({ tag }) => tag !== 'exercise');
  const others = moves.filter((move) => !kinds.some((kind) => overlaps(kind, move)));
  return [...kinds, ...others].map(({ value }) => value);
}

/** A plan cannot promise one move, but "I want squats" can at least get leg work. */
function focusOfWantedMove(reading: CoachReading, unwanted: CoachMark[]): Focus | undefined {
  const move = marksOf(reading, 'move').find(
    (mark) => isBeside(reading, mark, 'wanting') && !isAboutAnotherTime(reading, mark),
  );
  if (!move || unwanted.length > 0) return undefined;
  return CATALOG.find(({ tags }) => tags.includes(move.value))?.focus[0];
}

function readExtra(reading: CoachReading): boolean {
  const isAsked = (tag: 'extra' | 'another') =>
    marksOf(reading, tag).some((mark) => isAskedNow(reading, mark));
  return (
    isAsked('extra') ||
    has(reading, 'trainedToday') ||
    (isAsked('another') && has(reading, 'alreadyTrained'))
  );
}

/** "Add five minutes as an extra" asks for five. */
function lengthOfExtra(length: Length | null): Length | null {
  const isAdded = length !== null && length !== 'brief' && 'moreMinutes' in length;
  return isAdded && length.moreMinutes > 0 ? { minutes: length.moreMinutes } : length;
}

function readSwap(reading: CoachReading, wishes: Wishes): WorkoutRequest['swap'] {
  const [place] = marksOf(reading, 'place');
  if (place && (has(reading, 'swap') || isRefused(reading, place))) {
    return place.value === 'last' ? 'last' : Number(place.value);
  }
  return has(reading, 'swapAMove') && !wishes.without && !wishes.protect ? 'any' : null;
}

function readWishes(message: Message): Wishes {
  const unwanted = refusedMoves(message.meant);
  // "No seated rows" says nothing about sitting.
  const meant = keepMarks(
    message.meant,
    (mark) =>
      unwanted.includes(mark) ||
      !(
        unwanted.some((move) => covers(move, mark)) ||
        (isOneOf(mark.tag, ['focus', 'gear']) && isCorrected(message.meant, mark))
      ),
  );

  const body = readBody(meant);
  const energy = readEnergy({ ...message, meant });
  const troubles = ordinaryTroubles(message);
  // Sore legs need no lighter plan from someone who asks to train their arms.
  const isOffColour =
    troubles.some(({ tag }) => tag !== 'pain') ||
    ((troubles.length > 0 || (body.hasSoreMuscles && !has(meant, 'refusal'))) &&
      body.focus === undefined);
  const names = namesOf(unwanted);
  // Whoever rules out jumping jacks does not want other jumps either.
  const without = [...names, ...(names.includes('jack') ? ['jump'] : []), ...body.without];

  return statedOnly({
    energy,
    effort: readEffort(meant, { energy, isOffColour }),
    extra: readExtra(meant) || undefined,
    focus: body.focus ?? focusOfWantedMove(meant, unwanted),
    position: readPosition(meant),
    equipment: readEquipment(meant),
    protect: listOrNothing(body.protect),
    without: listOrNothing(without),
    lowImpact: has(meant, 'lowImpact', 'quiet') || without.includes('jump') || undefined,
  });
}

/** Many messages name a body part or a feeling. Only some say that a workout is wanted. */
export function asksOutright({ meant }: Message, request: WorkoutRequest): boolean {
  const { wishes, length, swap, wantsDifferent } = request;
  // "Where did my plan go?" names a workout without wanting one.
  const isAboutWorkouts = has(meant, 'openQuestion') && Object.keys(wishes).length === 0;
  return (
    Boolean(length ?? swap ?? wishes.extra ?? wishes.without ?? wantsDifferent) ||
    has(meant, 'wanting') ||
    (has(meant, 'verdict') && !has(meant, 'question')) ||
    marksOf(meant, 'ask', 'effort', ...(isAboutWorkouts ? [] : (['workout'] as const))).some(
      (mark) => isAskedNow(meant, mark),
    )
  );
}

/** What is asked of a workout, outside the clauses of `questions` and `news`. Null if nothing is. */
export function readRequest(
  message: Message,
  questions: readonly Span[] = [],
  news: readonly Span[] = [],
): WorkoutRequest | null {
  const aside = [...questions, ...news];
  const meant = keepMarks(
    message.meant,
    (mark) =>
      isOneOf(mark.tag, ['alreadyTrained', 'dropThem']) ||
      !aside.some((span) => inSameClause(message.meant, span, mark)),
  );

  const wishes = readWishes({ ...message, meant });
  const swap = readSwap(meant, wishes);
  const request = {
    wishes: swap === null ? wishes : statedOnly({ ...wishes, extra: undefined }),
    length: wishes.extra ? lengthOfExtra(readLength(meant)) : readLength(meant),
    swap,
    wantsDifferent: !wishes.extra && !wishes.without && has(meant, 'different', 'another'),
  };

  // Feeling good is news. Feeling low is a reason for a different plan.
  const { energy, effort, ...specifics } = wishes;
  const statesWish =
    Object.keys(specifics).length > 0 ||
    (effort === 'lighter' && questions.length === 0) ||
    (effort !== undefined && has(meant, 'effort', 'verdict'));

  const isAsked =
    statesWish ||
    request.length !== null ||
    request.swap !== null ||
    request.wantsDifferent ||
    marksOf(meant, 'ask', 'workout', 'wholeBody', 'move', 'effort', 'verdict').some((mark) =>
      isAskedNow(meant, mark),
    );
  return isAsked ? request : null;
}
