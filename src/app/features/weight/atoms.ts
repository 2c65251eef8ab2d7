import { atom } from 'jotai';
import { readAmountSeries } from '#app/data/tracking/amountSeries.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { todayAtom } from '#app/state/time.ts';
import type { ChartSpan } from '#core/charts/span.ts';

const RECENT_COUNT = 3;

export const spanAtom = atom<ChartSpan>(30);

export const seriesAtom = liveAtom(['weight'], (records, get) =>
  readAmountSeries(records, { kind: 'weight', span: get(spanAtom), today: get(todayAtom) }),
);

export const recentWeightsAtom = liveAtom(['weight'], (records) =>
  records.latest('weight', RECENT_COUNT),
);

export const firstWeightAtom = liveAtom(['weight'], (records) => records.earliest('weight'));

export const isWeightLoadedAtom = atom((get) => get(seriesAtom) !== undefined);
