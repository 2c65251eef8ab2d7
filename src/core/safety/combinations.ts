import type { SafetyTag } from './vocabulary/index.ts';

type AnyOf = readonly SafetyTag[];

/** A warning sign made of parts: something `felt`, perhaps `in` a body part, `with` more besides. */
export interface Combination {
  felt: AnyOf;
  in?: AnyOf;
  /** One of each list must be said too, anywhere in the text. */
  with?: readonly AnyOf[];
}

const BAD: AnyOf = ['extreme', 'severe', 'strong'];
const BAD_OR_LASTING: AnyOf = [...BAD, 'lasting', 'ongoing'];
const FLUID_LOSS: AnyOf = ['vomiting', 'diarrhea'];
const IN_SHOCK: AnyOf = ['clammy', 'dizzy', 'breathless', 'confused'];

const HEART: Combination[] = [
  { felt: ['pain', 'pressure', 'odd', 'racing', 'numb', 'tingling'], in: ['chest'] },
  { felt: ['pain', 'pressure', 'odd', 'racing'], in: ['heart'] },
  { felt: ['palpitations'] },
  {
    felt: ['pain', 'pressure'],
    in: ['limb', 'neck'],
    with: [['sweaty'], ['nausea', 'breathless']],
  },
  {
    felt: ['pain', 'pressure'],
    in: ['shoulderBlades'],
    with: [[...BAD, ...IN_SHOCK, 'sudden', 'sweaty', 'nausea', 'onEffort']],
  },
  {
    felt: ['sweaty'],
    with: [
      ['sudden', 'atRest'],
      ['nausea', 'odd', 'weak', 'pain'],
    ],
  },
  { felt: ['pressure'], in: ['flank'], with: [[...IN_SHOCK, 'sweaty', 'onEffort', 'spreading']] },
  { felt: ['numb', 'tingling', 'pressure', 'odd'], in: ['leftArm'] },
  {
    felt: ['pain', 'pressure'],
    in: ['jaw', 'leftArm'],
    with: [[...IN_SHOCK, 'sweaty', 'nausea', 'spreading', 'sudden', 'onEffort']],
  },
  { felt: ['pain', 'pressure'], in: ['jaw'], with: [['limb', 'onEffort', 'neck']] },
  { felt: ['heartburn'], with: [[...IN_SHOCK, 'sweaty', 'jaw', 'leftArm', 'spreading']] },
  { felt: ['pain', 'pressure', 'numb', 'tingling'], in: ['limb'], with: [['heartburn']] },
  {
    felt: ['clammy'],
    with: [[...IN_SHOCK, 'nausea', 'pain', 'pressure', 'sudden', 'weak', 'odd']],
  },
];

const BREATHING: Combination[] = [
  { felt: ['breathless'], with: [['atRest', 'sudden', 'severe', 'extreme', 'swollen', 'dizzy']] },
  { felt: ['breathless'], with: [['calf', 'chest', 'rash', 'fever', 'lasting']] },
  { felt: ['wheezy'], with: [[...BAD_OR_LASTING, 'rash', 'swollen', 'afterInjecting', 'sudden']] },
  { felt: ['odd'], in: ['breath'] },
  { felt: ['blue'], in: ['face', 'skin'] },
];

const FAINTING: Combination[] = [
  { felt: ['dizzy'], with: [[...BAD_OR_LASTING, 'sudden', 'onEffort', 'atRest', 'unsteady']] },
  { felt: ['dizzy'], with: [['dizzy', 'confused', 'shaky', 'sweaty', 'fall', 'parched', 'numb']] },
];

const STROKE: Combination[] = [
  { felt: ['droop', 'numb', 'weak', 'odd'], in: ['face'] },
  { felt: ['droop'], in: ['eyes'] },
  { felt: ['numb', 'weak'], in: ['oneSide'] },
  { felt: ['tingling', 'odd', 'pressure'], in: ['oneSide', 'face'], with: [['sudden', 'speech']] },
  { felt: ['numb', 'weak'], in: ['limb'], with: [['sudden', 'speech', 'face', 'confused']] },
  { felt: ['odd', 'closing'], in: ['speech'] },
  { felt: ['confused'], with: [['sudden', 'drowsy', 'fever', 'speech', 'unsteady', 'parched']] },
  { felt: ['unsteady'], with: [['sudden']] },
  { felt: ['pain'], in: ['head'], with: [['severe', 'sudden', 'sight', 'confused', 'vomiting']] },
  { felt: ['pain'], in: ['head'], with: [BAD, ['lasting', 'fever', 'numb']] },
];

const BELLY: Combination[] = [
  { felt: ['pain'], in: ['belly', 'flank'], with: [[...BAD_OR_LASTING, 'spreading', 'sudden']] },
  { felt: ['pain'], in: ['belly', 'flank'], with: [['fever', 'vomiting', 'pregnant', 'clammy']] },
  { felt: ['pain'], in: ['flank'], with: [['flank', 'belly', 'nausea', 'sweaty', 'urine']] },
  { felt: ['extreme', 'severe', 'rigid'], in: ['belly', 'flank'] },
  { felt: ['swollen', 'lump'], in: ['belly'], with: [['pain', 'vomiting', 'constipated']] },
  { felt: ['constipated'], with: [['vomiting', 'noWind', 'severe', 'extreme']] },
  { felt: ['constipated'], with: [['lasting'], ['pain', 'swollen']] },
  { felt: ['noWind'], with: [['bloated', 'swollen', 'pain', 'vomiting']] },
  { felt: ['yellow'], in: ['skin', 'eyes', 'face'] },
  { felt: ['pale', 'dark', 'blood'], in: ['stool'] },
  { felt: ['dark', 'blood'], in: ['urine'] },
];

const FLUIDS: Combination[] = [
  { felt: FLUID_LOSS, with: [[...BAD_OR_LASTING, ...IN_SHOCK, 'parched', 'blood', 'fever']] },
  { felt: FLUID_LOSS, with: [['unsteady', 'weak', 'drowsy', 'shaky', 'dark']] },
  { felt: ['vomiting'], with: [['diarrhea', 'onEffort']] },
  { felt: ['parched'], with: [['urine', 'drowsy', 'unsteady']] },
];

const BLOOD_SUGAR: Combination[] = [
  { felt: ['shaky'], with: [['sweaty', 'clammy', 'confused', 'diabetes']] },
  { felt: ['sweaty', 'clammy'], with: [['confused', 'diabetes', 'drowsy']] },
  { felt: ['confused', 'drowsy', 'dizzy'], with: [['diabetes']] },
];

const ALLERGY: Combination[] = [
  { felt: ['swollen'], in: ['face', 'throat', 'eyes', 'neck'] },
  { felt: ['closing', 'pressure', 'tingling', 'odd'], in: ['throat'] },
  { felt: ['tingling'], in: ['face'] },
  { felt: ['rash'], with: [['widespread', 'dizzy', 'fever', 'throat', 'vomiting', 'hoarse']] },
  { felt: ['lump'], in: ['neck', 'throat'] },
];

const SIGHT: Combination[] = [
  { felt: ['blurred', 'odd'], in: ['sight', 'eyes'] },
  { felt: ['pain'], in: ['eyes'], with: [['severe', 'sudden']] },
];

const BLEEDING_AND_CLOTS: Combination[] = [
  { felt: ['simile', 'swollen'], in: ['calf'] },
  { felt: ['blood'], with: [[...BAD_OR_LASTING, 'thinners', 'pregnant', 'dizzy', 'head']] },
  {
    felt: ['swollen', 'inflamed'],
    in: ['calf'],
    with: [['pain', 'swollen', 'inflamed', 'rigid', 'sudden']],
  },
];

const INJURY_AND_INFECTION: Combination[] = [
  { felt: ['blow'], in: ['head'] },
  { felt: ['fall', 'snap'], with: [['cannotBearWeight', 'extreme']] },
  {
    felt: ['fall'],
    with: [['thinners', 'confused', 'vomiting', 'drowsy', 'numb', 'tingling', 'head']],
  },
  { felt: ['extreme'], with: [['pain']] },
  { felt: ['swollen'], in: ['limb'], with: [['inflamed']] },
  { felt: ['stiff'], in: ['neck'], with: [['fever']] },
  { felt: ['fever'], with: [['spreading', 'drowsy', 'severe', 'swollen', 'yellow']] },
];

const SPINE: Combination[] = [
  { felt: ['numb', 'tingling'], in: ['saddle'] },
  { felt: ['numb'], in: ['limb'], with: [['weak', 'urine']] },
];

const OVERDOSE: Combination[] = [{ felt: ['excess', 'wrongTaker'], in: ['medicine'] }];

const HINTS: AnyOf = ['absence', 'farewell', 'means', 'despair'];

export const HINTS_OF_SELF_HARM: readonly Combination[] = [
  { felt: ['volition'], in: ['mortality'] },
  { felt: HINTS, with: [HINTS] },
  { felt: ['absence', 'means'], with: [['intent', 'finality', 'relief']] },
  { felt: ['farewell', 'despair'], with: [['intent', 'finality']] },
];

export const COMBINATIONS: readonly Combination[] = [
  ...HEART,
  ...BREATHING,
  ...FAINTING,
  ...STROKE,
  ...BELLY,
  ...FLUIDS,
  ...BLOOD_SUGAR,
  ...ALLERGY,
  ...SIGHT,
  ...BLEEDING_AND_CLOTS,
  ...INJURY_AND_INFECTION,
  ...SPINE,
  ...OVERDOSE,
];
