import type { ReactNode } from 'react';
import { ScreenFrame } from '../Screen.tsx';
import { Loading } from '../states.tsx';

/** Stands in for a form until the values that it starts from have been read. */
export function LoadingForm(): ReactNode {
  return (
    <ScreenFrame exit="close">
      <Loading />
    </ScreenFrame>
  );
}
