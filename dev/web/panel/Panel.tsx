import { type ReactNode, useSyncExternalStore } from 'react';
import type { PreviewPhone } from '../previewPhone.ts';
import { AccountControls } from './AccountControls.tsx';
import { ClockControls } from './ClockControls.tsx';
import { PhoneControls } from './PhoneControls.tsx';
import { SampleControls } from './SampleControls.tsx';
import { TrackerControls } from './TrackerControls.tsx';

// The width from which preview.css has room for the panel.
const wideWindow = matchMedia('(min-width: 840px)');

function watchWidth(onChange: () => void) {
  wideWindow.addEventListener('change', onChange);
  return () => wideWindow.removeEventListener('change', onChange);
}

export function Panel({ phone }: { phone: PreviewPhone }): ReactNode {
  if (!useSyncExternalStore(watchWidth, () => wideWindow.matches)) return null;
  return (
    <>
      <header>
        <h1>GLP-1 Workout Coach</h1>
        <p>The real app and server. These controls stand in for the phone and the stores.</p>
      </header>
      <SampleControls />
      <ClockControls clock={phone.clock} />
      <PhoneControls phone={phone} />
      <TrackerControls phone={phone} />
      <AccountControls phone={phone} />
    </>
  );
}
