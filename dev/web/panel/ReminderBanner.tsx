import type { ReactNode } from 'react';
import type { PreviewPhone } from '../previewPhone.ts';

export function ReminderBanner(_: { phone: PreviewPhone }): ReactNode {
  return null;
}
