import { cubicAt } from '../geometry/cubic.ts';
import { cyclic } from '../geometry/cyclic.ts';
import type { Triple } from '../geometry/space.ts';
import type { Weighted } from '../rig/pose.ts';

export interface Sample<T> {
  phase: number;
  value: T;
}

/** A value at every phase of the loop. */
export type Track<T> = (phase: number) => T;

type Channels = Record<string, number | Triple>;

/**
 * A periodic monotone cubic: it flows through keys, rests at turning points and never overshoots.
 */
function spline(samples: Sample<number>[]): Track<number> {
  const phaseOf = (i: number) => cyclic(samples, i).phase + Math.floor(i / samples.length);
  const valueOf = (i: number) => cyclic(samples, i).value;
  const slope = (i: number) => (valueOf(i + 1) - valueOf(i)) / (phaseOf(i + 1) - phaseOf(i));
  const tangent = (i: number) =>
    slope(i - 1) * slope(i) > 0 ? 2 / (1 / slope(i - 1) + 1 / slope(i)) : 0;
  const spans = samples.map(({ phase, value }, i) => {
    const length = phaseOf(i + 1) - phase;
    return {
      start: phase,
      length,
      from: value,
      to: valueOf(i + 1),
      leaving: length * tangent(i),
      arriving: length * tangent(i + 1),
    };
  });

  return (phase) => {
    const span = cyclic(
      spans,
      spans.findLastIndex(({ start }) => start <= phase),
    );
    return cubicAt(span, ((phase - span.start + 1) % 1) / span.length);
  };
}

export function mapSamples<A, B>(samples: Sample<A>[], read: (value: A) => B): Sample<B>[] {
  return samples.map(({ phase, value }) => ({ phase, value: read(value) }));
}

function channelTrack(samples: Sample<Channels>[], name: string): Track<number | Triple> {
  const axis = (index: number) =>
    spline(mapSamples(samples, (channels) => cyclic([channels[name] ?? []].flat(), index)));
  if (typeof cyclic(samples, 0).value[name] === 'number') return axis(0);
  const [x, y, z] = [axis(0), axis(1), axis(2)];
  return (phase) => [x(phase), y(phase), z(phase)];
}

/** Interpolates each channel of a group on its own. */
export function groupTrack<T extends Channels>(samples: Sample<T>[]): Track<T> {
  const tracks = Object.keys(cyclic(samples, 0).value).map(
    (name) => [name, channelTrack(samples, name)] as const,
  );
  return (phase) => Object.fromEntries(tracks.map(([name, track]) => [name, track(phase)])) as T;
}

/** Follows the keys that use a group, and fades out toward those that do not. */
export function fadingTrack<T extends Channels>(
  samples: Sample<T | undefined>[],
): Track<Weighted<T> | undefined> {
  const used = samples.flatMap(({ phase, value }) => (value ? [{ phase, value }] : []));
  if (used.length === 0) return () => undefined;
  const weight = spline(mapSamples(samples, (value) => (value ? 1 : 0)));
  const value = groupTrack(used);
  return (phase) => ({ weight: weight(phase), value: value(phase) });
}
