import { DateTime } from 'luxon';
import { type ReactNode, useEffect, useState } from 'react';
import { distinct } from '#core/lists.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '#core/time/day.ts';
import type { MovableClock } from '#dev/stand-ins/movableClock.ts';

const JUMPS = {
  '+1 minute': MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};
const ZONES = Intl.supportedValuesOf('timeZone');

function wallTime(clock: MovableClock): string {
  return DateTime.fromMillis(clock.now(), { zone: clock.zone() }).toFormat("yyyy-LL-dd'T'HH:mm");
}

export function ClockControls({ clock }: { clock: MovableClock }): ReactNode {
  const [time, setTime] = useState(() => wallTime(clock));
  const [zone, setZone] = useState(() => clock.zone());

  useEffect(() => {
    const read = () => {
      setTime(wallTime(clock));
      setZone(clock.zone());
    };
    const timer = setInterval(read, 5 * SECOND_MS);
    const unsubscribe = clock.subscribe(read);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);

  function moveTo(typed: string) {
    const moment = DateTime.fromISO(typed, { zone });
    if (!moment.isValid) return;
    setTime(typed);
    void clock.moveTo(moment.toMillis());
  }

  return (
    <section>
      <h2>Clock</h2>
      <label>
        Now
        <input type="datetime-local" value={time} onChange={({ target }) => moveTo(target.value)} />
      </label>
      <label>
        Zone
        <select value={zone} onChange={({ target }) => clock.travelTo(target.value)}>
          {distinct([zone, ...ZONES]).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      {Object.entries(JUMPS).map(([label, ms]) => (
        <button key={label} onClick={() => void clock.moveTo(clock.now() + ms)}>
          {label}
        </button>
      ))}
      <button onClick={() => void clock.moveTo(Date.now())}>Real time</button>
    </section>
  );
}
