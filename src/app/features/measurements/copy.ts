import type { MeasurementKind } from '#core/records/kinds/measurement.ts';

const WHERE_TO_MEASURE: Record<MeasurementKind, string> = {
  waist: 'Around your middle, level with your navel, after breathing out.',
  hips: 'Around the widest part, with your feet together.',
  chest: 'Around the fullest part, with your arms relaxed.',
  thigh: 'Around the widest part, on the same leg each time.',
  arm: 'Halfway from shoulder to elbow, on the same arm each time.',
};

export const copy = {
  title: 'Measurements',
  add: 'Add measurement',
  edit: 'Edit measurement',
  all: 'All measurements',
  /** For large text, where the long word does not fit a button on a card. */
  brief: { add: 'Add', all: 'All' },
  value: 'Measurement',
  part: 'Body part',
  entries: 'Entries',
  period: 'Measurement period',
  saved: 'Measurement saved',
  deleted: 'Measurement deleted',
  whereToMeasure: WHERE_TO_MEASURE,
  empty: {
    title: 'Add your first measurement',
    message: 'Waist, hips, chest, thigh or arm. Each gets its own chart.',
  },
  emptyPart: (part: MeasurementKind) => `Add your first ${part} measurement`,
};
