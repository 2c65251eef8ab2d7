import { type ReactNode, useSyncExternalStore } from 'react';
import type { NotifierAccess } from '#app/ports/Notifier.ts';
import { clockTimeAt, dayAt, daysIn, lastDays } from '#core/time/day.ts';
import { formatLongDate } from '#core/time/format.ts';
import type { StepAccess } from '#dev/stand-ins/scriptedSteps.ts';
import { useWatched } from '#dev/stand-ins/setting.ts';
import type { PreviewPhone } from '../previewPhone.ts';

const PERMISSIONS: Record<NotifierAccess['permission'], string> = {
  unasked: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Denied',
};
const STEP_ACCESS: Record<StepAccess, string> = {
  allowed: 'Allowed when asked',
  denied: 'Denied (Android)',
  hidden: 'Denied and hidden (iOS)',
  missing: 'No health module',
};
const LISTED_REMINDERS = 4;
const SAMPLE_WALKS = [6400, 4100, 7900, 5200, 2800, 6900, 8300, 3600, 6100];

interface Props {
  phone: PreviewPhone;
}

/** The app learns of system settings and new steps as it does on a phone: by being returned to. */
function returnToApp({ clock }: PreviewPhone): void {
  clock.travelTo(clock.zone());
}

interface ChoiceProps<T extends string> {
  label: string;
  names: Record<T, string>;
  value: T;
  onChange: (value: T) => void;
}

function Choice<T extends string>({ label, names, value, onChange }: ChoiceProps<T>): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as T)}>
        {Object.entries<string>(names).map(([option, name]) => (
          <option key={option} value={option}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

function NotificationControls({ phone }: Props): ReactNode {
  const { notifier, clock } = phone;
  const access = useWatched(notifier.granted);
  const scheduled = useWatched(notifier.scheduled);
  const zone = useSyncExternalStore(
    (onJump) => clock.subscribe(onJump),
    () => clock.zone(),
  );
  const [next] = scheduled;

  function change(changes: Partial<NotifierAccess>) {
    notifier.granted.set({ ...access, ...changes });
    returnToApp(phone);
  }

  return (
    <section>
      <h2>Notifications</h2>
      <Choice
        label="Permission"
        names={PERMISSIONS}
        value={access.permission}
        onChange={(permission) => change({ permission })}
      />
      <label>
        <input
          type="checkbox"
          checked={access.isExact}
          onChange={({ target }) => change({ isExact: target.checked })}
        />
        Exact alarms
      </label>
      <p>{scheduled.length} pending</p>
      <ul>
        {scheduled.slice(0, LISTED_REMINDERS).map(({ id, at }) => (
          <li key={id}>
            {formatLongDate(dayAt(at, zone))}, {clockTimeAt(at, zone)}
          </li>
        ))}
      </ul>
      {next && <button onClick={() => void clock.moveTo(next.at)}>Jump to the next one</button>}
    </section>
  );
}

function HealthControls({ phone }: Props): ReactNode {
  const { steps, clock } = phone;
  const access = useWatched(steps.access);

  function changeAccess(chosen: StepAccess) {
    steps.access.set(chosen);
    returnToApp(phone);
  }

  function walk(dayCount: number, stepsOn: (index: number) => number) {
    const days = daysIn(lastDays(dayCount, dayAt(clock.now(), clock.zone())));
    days.forEach((day, index) => steps.walk(day, stepsOn(index)));
    returnToApp(phone);
  }

  return (
    <section>
      <h2>Health store</h2>
      <Choice label="Access" names={STEP_ACCESS} value={access} onChange={changeAccess} />
      <button onClick={() => walk(1, () => 1000)}>Walk 1,000 today</button>
      <button onClick={() => walk(30, (index) => SAMPLE_WALKS[index % SAMPLE_WALKS.length] ?? 0)}>
        Walk for a month
      </button>
    </section>
  );
}

export function TrackerControls({ phone }: Props): ReactNode {
  return (
    <>
      <NotificationControls phone={phone} />
      <HealthControls phone={phone} />
    </>
  );
}
