import { useSetAtom } from 'jotai';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { usePorts } from '#app/state/services.ts';
import { refreshStepsAtom, useHealthAccess } from '#app/state/steps.ts';
import { useToast } from '#app/state/toast.ts';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { copy } from './copy.ts';

/** Shown for as long as no steps arrive from the phone's health store. */
export function ConnectBanner(): ReactNode {
  const { steps } = usePorts();
  const { link, request } = useHealthAccess();
  const refresh = useSetAtom(refreshStepsAtom);
  const toast = useToast();

  const connect = useAction(
    async () => {
      const outcome = await request();
      if (outcome !== link) return;
      if (outcome === 'unavailable') {
        toast({ text: copy.connect.stillUnavailable });
        return;
      }

      // Both systems stop asking after a refusal, and then only their settings can change it.
      await steps.openSettings();
      await refresh();
    },
    { problem: copy.connect.problem },
  );

  if (link === undefined || link === 'connected') return null;
  return (
    <Notice tone="steps" icon={HeartPulse} message={copy.connect.help[link]}>
      <Button
        label={copy.connect.action}
        variant="outlined"
        tone="steps"
        isBusy={connect.isRunning}
        onPress={connect.run}
      />
    </Notice>
  );
}
