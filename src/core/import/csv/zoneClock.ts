import { DateTime } from 'luxon';
import { type ClockTime, type Day, DAY_MS, instantAt, MINUTE_MS } from '#core/time/day.ts';
import { epochAt } from '#core/time/epochAt.ts';

/** No zone changes its clocks and changes them back within this time. */
const STRETCH_MS = 7 * DAY_MS;

export interface ZoneClock {
  wallClockAt(epochMs: number): { date: Day; time: ClockTime };
  epochAt(day: Day, time: ClockTime): number;
}

/** Asking for a zone's offset is slow, so it is asked once a week of history, and near a change. */
export function zoneClock(zone: string): ZoneClock {
  const offsets = new Map<number, number>();
  const exactOffset = (epochMs: number) =>
    DateTime.fromMillis(epochMs, { zone }).offset * MINUTE_MS;

  function knownOffset(epochMs: number): number {
    const offset = offsets.get(epochMs) ?? exactOffset(epochMs);
    offsets.set(epochMs, offset);
    return offset;
  }

  function offsetThroughout(epochMs: number, stretchMs: number): number | null {
    const start = Math.floor(epochMs / stretchMs) * stretchMs;
    return knownOffset(start) === knownOffset(start + stretchMs) ? knownOffset(start) : null;
  }

  function steadyOffset(epochMs: number): number | null {
    return offsetThroughout(epochMs, STRETCH_MS) ?? offsetThroughout(epochMs, DAY_MS);
  }

  return {
    wallClockAt(epochMs) {
      const shown = instantAt(epochMs + (steadyOffset(epochMs) ?? exactOffset(epochMs)));
      return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
    },
    epochAt(day, time) {
      const shown = Date.parse(`${day}T${time}:00Z`);
      const offset = steadyOffset(shown - DAY_MS);
      const isSteady = offset !== null && offset === steadyOffset(shown + DAY_MS);
      return isSteady ? shown - offset : epochAt(day, time, zone);
    },
  };
}
