import { FOCUSES, JOINTS, type Focus, type Joint } from '#core/catalog/exercise.ts';
import {
  asTyped,
  has,
  inSameBreath,
  inSameClause,
  isBeside,
  marksOf,
  valuesOf,
  wordsBetween,
  wordsOf,
  type Span,
} from '#core/language/marks.ts';
import { wordSet } from '#core/language/wordSet.ts';
import { isCalledFine, troubledJoints } from '#core/limits/soundness.ts';
import type { CoachMark, CoachReading } from './message.ts';
import { isAboutAnotherTime, isRefused } from './stance.ts';

/** What the member says about parts of the body: which to train, and which to spare. */
interface BodyWishes {
  focus: Focus | undefined;
  protect: Joint[];
  /** Catalog tags of the areas that are ruled out. */
  without: string[];
  hasSoreMuscles: boolean;
}

const REGIONS: readonly string[] = ['upper', 'lower', 'core'];
const TAG_OF_FOCUS: Record<Focus, string> = {
  upper: 'arms',
  lower: 'legs',
  core: 'core',
  cardio: 'cardio',
  mobility: 'stretch',
  balance: 'balance',
};
const FOCUS_OF_JOINT: Partial<Record<string, Focus>> = {
  back: 'upper',
  shoulder: 'upper',
  hip: 'lower',
};

const STIFFNESS = wordSet('stiff tight');
/** These turn up in too many sayings to mean a joint without a word of pain or care. */
const EXTREMITIES = wordSet('hand hands finger fingers thumb thumbs foot feet toe toes heels');
/** In "legs mind the knees", the joint is meant although it stands further off. */
const JOINT_HEAD_START = 1.5;
const MAX_LIST_WORDS = 3;
const OPENS_A_DESCRIPTION = wordSet(`is are has have been being a bit still feel feels feeling
  playing giving acting very really both keep keeps went gone`);
const ENDS_IN_IS = /['’]s$/i;
const CONCLUDES = wordSet('so today');
const ASKS_FOR = wordSet('me us want');
const LIST_WORDS = wordSet('and or my the left right');

const says = (reading: CoachReading, span: Span, words: ReadonlySet<string>) =>
  wordsOf(reading, span).some(({ text }) => words.has(text));

function areListed(reading: CoachReading, one: Span, other: Span): boolean {
  if (wordsBetween(one, other) > MAX_LIST_WORDS) return false;

  const between = reading.words.slice(
    Math.min(one.end, other.end),
    Math.max(one.start, other.start),
  );
  return (
    inSameClause(reading, one, other) &&
    between.length > 0 &&
    between.every(({ text }) => LIST_WORDS.has(text))
  );
}

/** A cue such as "sore" is about the nearest part in its clause, and any listed with that one. */
function partsCuedBy(reading: CoachReading, cues: CoachMark[], parts: CoachMark[]): CoachMark[] {
  return cues.flatMap((cue) => {
    const remoteness = (part: CoachMark) =>
      wordsBetween(cue, part) + (part.tag === 'focus' ? JOINT_HEAD_START : 0);
    const [nearest] = parts
      .filter((part) => (part.tag === 'focus' ? inSameBreath : inSameClause)(reading, cue, part))
      .sort((one, other) => remoteness(one) - remoteness(other));

    return parts.filter(
      (part) => part === nearest || (nearest && areListed(reading, part, nearest)),
    );
  });
}

/** Whatever is said of a joint is a complaint, unless it is praise: "hip's a bit ornery". */
function isDescribed(reading: CoachReading, mark: CoachMark): boolean {
  const next = reading.words[mark.end];
  if (!next || next.afterPause) return false;
  return OPENS_A_DESCRIPTION.has(next.text) || ENDS_IN_IS.test(asTyped(reading, mark));
}

/** "Back and shoulders" and "hip mobility" name what to train; "my back" alone, what to spare. */
function isTarget(reading: CoachReading, joint: CoachMark): boolean {
  const beside = marksOf(reading, 'focus', 'wholeBody', 'trainIt').filter((mark) =>
    inSameClause(reading, mark, joint),
  );
  if (beside.some(({ value }) => value === 'mobility')) return true;
  if (!FOCUS_OF_JOINT[joint.value] || isDescribed(reading, joint)) return false;

  const isOwned = joint.end - joint.start > 1 || reading.words[joint.start - 1]?.text === 'my';
  return (
    beside.length > 0 || !(isOwned || isBeside(reading, joint, 'refusal') || has(reading, 'care'))
  );
}

/** In "new tattoo on my arm, so legs", the arm is only talked about. */
function isBareWish(reading: CoachReading, mark: CoachMark): boolean {
  return (
    !isDescribed(reading, mark) &&
    !isBeside(reading, mark, 'everyday', 'fromTraining', 'idiom', 'healthTopic', 'offColour')
  );
}

function chooseFocus(reading: CoachReading, named: CoachMark[]): Focus | undefined {
  const bare = named.filter(
    (mark) => isBareWish(reading, mark) || isBeside(reading, mark, 'wanting'),
  );
  const concluded = named.filter(
    ({ start, end }) =>
      reading.words[end]?.text === 'only' ||
      (CONCLUDES.has(reading.words[start - 1]?.text ?? '') && !reading.words[start]?.afterPause),
  );
  // In "my legs need steadying, give me balance", the legs are the reason and not the wish.
  const asked = bare.filter(
    ({ value, start }) =>
      !REGIONS.includes(value) && ASKS_FOR.has(reading.words[start - 1]?.text ?? ''),
  );
  const chosen = [concluded, asked, bare].find(({ length }) => length > 0) ?? named;
  const wanted = valuesOf(chosen, FOCUSES);
  if (wanted.includes('upper') && wanted.includes('lower')) {
    return wanted.find((focus) => !REGIONS.includes(focus));
  }
  return wanted[0];
}

export function readBody(reading: CoachReading): BodyWishes {
  // "No chest trouble" is about neither training the chest nor sparing it.
  const focuses = marksOf(reading, 'focus').filter(
    (mark) =>
      !(
        marksOf(reading, 'problem', 'ailing').some(({ start }) => start === mark.end) &&
        isRefused(reading, mark)
      ),
  );
  const joints = troubledJoints(reading);
  const parts = [...joints, ...focuses.filter(({ value }) => REGIONS.includes(value))];

  const stretches = focuses.filter(({ value }) => value === 'mobility');
  const complaints = marksOf(reading, 'ailing', 'replaced');
  const stiffness = complaints.filter((cue) => says(reading, cue, STIFFNESS));
  // Someone who asks to stretch a tight hip wants it moved, not spared.
  const aches = complaints.filter((cue) => stretches.length === 0 || !stiffness.includes(cue));

  const sore = partsCuedBy(reading, aches, parts);
  const spared = [...sore, ...partsCuedBy(reading, marksOf(reading, 'care'), parts)];
  const isSpared = (part: CoachMark) => spared.includes(part) || isRefused(reading, part);

  const protectedJoints = joints.filter(
    (joint) =>
      joint.tag !== 'joint' ||
      isSpared(joint) ||
      !(
        isTarget(reading, joint) ||
        (says(reading, joint, EXTREMITIES) && !isDescribed(reading, joint))
      ),
  );

  const wanted = [...focuses, ...joints.filter((joint) => !protectedJoints.includes(joint))]
    .filter((mark) => !isSpared(mark) && !isCalledFine(reading, mark))
    .filter((mark) => !isAboutAnotherTime(reading, mark))
    // "Leg stretches" are mobility work.
    .filter(
      (mark) =>
        !parts.includes(mark) ||
        ![...stretches, ...stiffness].some((one) => inSameClause(reading, one, mark)),
    )
    .map((mark) => ({ ...mark, value: FOCUS_OF_JOINT[mark.value] ?? mark.value }));

  const ruledOut = focuses.filter((mark) => !sore.includes(mark) && isRefused(reading, mark));
  const isStiffAllOver = stiffness.length > 0 && joints.length === 0;

  return {
    focus: chooseFocus(reading, wanted) ?? (isStiffAllOver ? 'mobility' : undefined),
    protect: valuesOf(protectedJoints, JOINTS),
    without: valuesOf(ruledOut, FOCUSES).map((focus) => TAG_OF_FOCUS[focus]),
    hasSoreMuscles: sore.some(({ tag }) => tag === 'focus'),
  };
}
