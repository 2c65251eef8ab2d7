import type { ReactNode } from 'react';
import { usePorts } from '#app/state/services.ts';
import { Disclaimer } from '#app/ui/profile/Disclaimer.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { copy } from './copy.ts';

export function DisclaimerScreen(): ReactNode {
  const { http } = usePorts();
  return (
    <Screen title={copy.disclaimer}>
      <Disclaimer serverUrl={http.baseUrl} />
    </Screen>
  );
}
