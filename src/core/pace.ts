/** Long work awaits this between slices, with the share that is done, so that the screen can draw. */
export type Pace = (share: number) => Promise<void>;

export const SLICE_SIZE = 250;

export const unpaced: Pace = () => Promise.resolve();

/** The pace of a step that takes the whole work from one share to another. */
export function partOf(pace: Pace, from: number, to: number): Pace {
  return (share) => pace(from + share * (to - from));
}

export async function inSlices<T>(
  items: readonly T[],
  pace: Pace,
  work: (slice: T[], start: number) => Promise<void> | void,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_SIZE) {
    const slice = items.slice(start, start + SLICE_SIZE);
    await work(slice, start);
    await pace((start + slice.length) / items.length);
  }
}

export function eachInSlices<T>(
  items: readonly T[],
  pace: Pace,
  work: (item: T, index: number) => void,
): Promise<void> {
  return inSlices(items, pace, (slice, start) =>
    slice.forEach((item, index) => work(item, start + index)),
  );
}
