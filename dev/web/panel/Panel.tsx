import type { ReactNode } from 'react';
import type { PreviewPhone } from '../previewPhone.ts';
import { AccountControls } from './AccountControls.tsx';
import { ClockControls } from './ClockControls.tsx';
import { PhoneControls } from './PhoneControls.tsx';
import { SampleControls } from './SampleControls.tsx';
import { TrackerControls } from './TrackerControls.tsx';

export function Panel({ phone }: { phone: PreviewPhone }): ReactNode {
  return (
    <>
      <ClockControls clock={phone.clock} />
      <PhoneControls phone={phone} />
      <TrackerControls phone={phone} />
      <AccountControls phone={phone} />
      <SampleControls />
    </>
  );
}
