import type { ReactNode } from 'react';
import type { PreviewPhone } from '../previewPhone.ts';

export function TrackerControls(_: { phone: PreviewPhone }): ReactNode {
  return null;
}
