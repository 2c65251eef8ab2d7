import { inSameBreath, isOneOf, marksOf, overlaps, tagsOf } from '#core/language/marks.ts';
import type { Mark } from '#core/language/phrases.ts';
import type { Reading } from '#core/language/reader.ts';
import { distinct, sumOf } from '#core/lists.ts';
import type { SafetyTag } from './vocabulary/index.ts';
import { SENSATIONS } from './vocabulary/sensations.ts';

type Points = Partial<Record<SafetyTag, number>>;

const WARNING = 7;

/** Nobody trains these, so to name one in a workout app is already to say that it is troubling. */
const ORGANS = {
  heart: 5,
  breath: 5,
  face: 5,
  throat: 5,
  sight: 5,
  urine: 5,
  stool: 4,
  eyes: 3,
  speech: 3,
  jaw: 3,
  hearing: 2,
  head: 2,
  skin: 2,
} satisfies Points;

/** These are trained too, so they count only with something felt in them. */
const TRUNK = { chest: 5, flank: 3, belly: 2 } satisfies Points;
const LIMBS = ['limb', 'leftArm', 'oneSide', 'calf'] as const;

const TROUBLES: Points = {
  vomiting: 6,
  accident: 5,
  lostAbility: 6,
  illness: 5,
  dizzy: 5,
  clammy: 5,
  confused: 5,
  unsteady: 5,
  breathless: 5,
  wheezy: 5,
  fever: 4,
  fall: 4,
  shaky: 3,
  extreme: 3,
  sweaty: 3,
  parched: 3,
  hoarse: 3,
  diarrhea: 3,
  rash: 3,
  diabetes: 2,
  drowsy: 2,
  snap: 2,
  cannotBearWeight: 2,
  thinners: 2,
  nausea: 1,
  heartburn: 1,
  constipated: 1,
};

/** How it is told. Each counts once, and only beside a trouble. */
const TELLING: Points = {
  extreme: 2,
  severe: 4,
  sudden: 4,
  fear: 4,
  excuse: 3,
  lasting: 3,
  onEffort: 3,
  oneSide: 3,
  atRest: 3,
  spreading: 3,
  simile: 3,
  strong: 2,
  unable: 2,
  ongoing: 2,
  afterInjecting: 1,
  mild: -2,
  query: -3,
  goodNews: -5,
};
const LEAST_TROUBLE = 3;

const FELT = { inAnOrgan: 5, signInALimb: 5, signAlone: 3, inALimb: 3, alone: 1 } as const;
/** No workout leaves these behind. */
const SIGNS = ['numb', 'tingling', 'swollen', 'blood', 'yellow', 'lump'] as const;
/** "Something feels odd in my side" is too vague for anything but a question. */
const VAGUE = ['odd', 'stiff'] as const;

const ORGAN_TAGS = tagsOf(ORGANS);
const TRUNK_TAGS = tagsOf(TRUNK);
const FEELINGS = [...tagsOf(SENSATIONS), 'physical' as const].filter((tag) => !isOneOf(tag, VAGUE));

function pointsForFeeling(reading: Reading<SafetyTag>, felt: Mark<SafetyTag>): number {
  const isIn = (...parts: readonly SafetyTag[]) =>
    marksOf(reading, ...parts).some(
      (part) => inSameBreath(reading, part, felt) && !overlaps(part, felt),
    );

  if (isIn(...ORGAN_TAGS, ...TRUNK_TAGS)) return FELT.inAnOrgan;
  if (isOneOf(felt.tag, SIGNS)) return isIn(...LIMBS) ? FELT.signInALimb : FELT.signAlone;
  if (felt.tag === 'pain' || isIn('frame', 'spine', 'neck')) return 0;
  return isIn(...LIMBS) ? FELT.inALimb : FELT.alone;
}

function pointsFor(reading: Reading<SafetyTag>, mark: Mark<SafetyTag>): number {
  const { tag } = mark;
  if (isOneOf(tag, FEELINGS)) return pointsForFeeling(reading, mark);
  if (isOneOf(tag, ORGAN_TAGS)) return ORGANS[tag];
  if (!isOneOf(tag, TRUNK_TAGS)) return TROUBLES[tag] ?? 0;

  const isFelt = marksOf(reading, ...FEELINGS, 'simile').some((felt) =>
    inSameBreath(reading, felt, mark),
  );
  return isFelt ? TRUNK[tag] : 0;
}

/** Enough troubles together are a warning sign, even when they match no sign that has a name. */
export function addsUpToWarning(reported: Reading<SafetyTag>): boolean {
  const scored = reported.marks
    .map((mark) => ({ mark, points: pointsFor(reported, mark) }))
    .filter(({ points }) => points > 0)
    .sort((one, other) => other.points - one.points);
  if ((scored[0]?.points ?? 0) < LEAST_TROUBLE) return false;

  // Words that can be read in two ways count once, in the graver way.
  const troubles = scored.filter(
    ({ mark }, at) => !scored.slice(0, at).some((graver) => overlaps(graver.mark, mark)),
  );
  const tags = distinct(reported.marks.map(({ tag }) => tag));
  return (
    sumOf(troubles, ({ points }) => points) + sumOf(tags, (tag) => TELLING[tag] ?? 0) >= WARNING
  );
}
