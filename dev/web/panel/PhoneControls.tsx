import type { ReactNode } from 'react';
import { appLink, type LinkName } from '#core/links.ts';
import { useWatched } from '#dev/stand-ins/setting.ts';
import type { PreviewPhone } from '../previewPhone.ts';

const TEXT_SCALES = [1, 1.3, 1.5, 2];
const SHORTCUTS: [LinkName, string][] = [
  ['logInjection', 'Log injection'],
  ['startWorkout', "Start today's workout"],
  ['addWeight', 'Add weight'],
];

export function PhoneControls({ phone }: { phone: PreviewPhone }): ReactNode {
  const isGrounded = useWatched(phone.airplaneMode);
  const textScale = useWatched(phone.textScale);
  return (
    <>
      <section>
        <h2>Phone</h2>
        <label>
          <input
            type="checkbox"
            checked={isGrounded}
            onChange={({ target }) => phone.airplaneMode.set(target.checked)}
          />
          Airplane mode
        </label>
        <label>
          Text size
          <select
            value={textScale}
            onChange={({ target }) => phone.textScale.set(Number(target.value))}
          >
            {TEXT_SCALES.map((scale) => (
              <option key={scale} value={scale}>
                {scale * 100}%
              </option>
            ))}
          </select>
        </label>
      </section>
      <section>
        <h2>Icon shortcuts</h2>
        {SHORTCUTS.map(([name, label]) => (
          <button key={name} onClick={() => phone.links.open(appLink(name))}>
            {label}
          </button>
        ))}
      </section>
    </>
  );
}
