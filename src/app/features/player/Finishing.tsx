import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { momentOf } from '#app/data/moment.ts';
import { completePlan } from '#app/data/workout/plans.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { usePorts, useRecords } from '#app/state/services.ts';
import { Button } from '#app/ui/Button.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import type { Playback } from '#core/session/playback.ts';
import { copy } from './copy.ts';

/** Reaching the end completes the workout, so it is kept even if it is never rated. */
export function Finishing({ planId, playback }: { planId: string; playback: Playback }): ReactNode {
  const navigation = useAppNavigation();
  const records = useRecords();
  const { clock, crashes, haptics } = usePorts();
  const [isUnsaved, setIsUnsaved] = useState(false);

  function finish() {
    completePlan(records, planId, playback, momentOf(clock)).then(
      () => {
        haptics.play('success');
        navigation.popTo('Tabs', { screen: 'Today' });
        navigation.navigate('Feedback', { planId });
      },
      (error: unknown) => {
        crashes.report(error);
        setIsUnsaved(true);
      },
    );
  }

  const finishOnArrival = useEffectEvent(finish);
  useEffect(() => finishOnArrival(), []);

  return (
    <Screen exit={isUnsaved ? 'close' : 'none'} isLoading={!isUnsaved}>
      <Notice message={copy.unsaved.workout}>
        <Button label={copy.unsaved.retry} onPress={finish} />
      </Notice>
    </Screen>
  );
}
