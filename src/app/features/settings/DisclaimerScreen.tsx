import type { ReactNode } from 'react';
import { useOpenPage } from '#app/state/useOpenPage.ts';
import { Disclaimer } from '#app/ui/profile/Disclaimer.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { copy } from './copy.ts';

export function DisclaimerScreen(): ReactNode {
  const openPrivacy = useOpenPage('/privacy');
  return (
    <Screen title={copy.disclaimer}>
      <Disclaimer onOpenPrivacy={openPrivacy} />
    </Screen>
  );
}
