import { atom } from 'jotai';
import { readAmountSeries } from '#app/data/tracking/amountSeries.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { todayAtom } from '#app/state/time.ts';
import type { ChartSpan } from '#core/charts/span.ts';
import { MEASUREMENT_KINDS, type MeasurementKind } from '#core/records/kinds/measurement.ts';

/** The newest entry of each body part that has one. */
export const latestMeasurementsAtom = liveAtom(['measurement'], async (records) => {
  const newest = MEASUREMENT_KINDS.map((facet) => records.latest('measurement', 1, { facet }));
  return (await Promise.all(newest)).flat();
});

const chosenPartAtom = atom<MeasurementKind | null>(null);

/** Until the member chooses, the first part that they have measured. */
export const partAtom = atom(
  (get) => get(chosenPartAtom) ?? get(latestMeasurementsAtom)?.[0]?.kind ?? MEASUREMENT_KINDS[0],
  (_get, set, part: MeasurementKind) => set(chosenPartAtom, part),
);

export const spanAtom = atom<ChartSpan>(90);

export const seriesAtom = liveAtom(['measurement'], async (records, get) => {
  const part = get(partAtom);
  const question = {
    kind: 'measurement',
    facet: part,
    span: get(spanAtom),
    today: get(todayAtom),
  } as const;
  return { part, ...(await readAmountSeries(records, question)) };
});
