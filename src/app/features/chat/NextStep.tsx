import { useAtomValue } from 'jotai';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { saveProfile } from '#app/data/profile.ts';
import { awaitedQuestionsAtom, coachSetbackAtom, useAskForPlan } from '#app/state/coach.ts';
import { profileAtom } from '#app/state/profile.ts';
import { useRecords } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { ClearanceNotice } from '#app/ui/profile/ClearanceNotice.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { awaitsClearance } from '#core/plan/preferences.ts';
import { copy } from './copy.ts';

/** What stands between the member and a plan: a clinician's go-ahead, or just asking. */
export function NextStep({ hasTalkedToday }: { hasTalkedToday: boolean }): ReactNode {
  const records = useRecords();
  const profile = useAtomValue(profileAtom);
  const isWaiting = useAtomValue(awaitedQuestionsAtom).length > 0;
  const setback = useAtomValue(coachSetbackAtom);
  const askForPlan = useAskForPlan();
  const reasons = profile.limits.needsClearance;

  const confirmClearance = useAction(async () => {
    await saveProfile(records, { clearedFor: reasons });
    askForPlan();
  });

  if (awaitsClearance(profile))
    return <ClearanceNotice reasons={reasons} onConfirm={confirmClearance.run} />;
  if (hasTalkedToday || isWaiting || setback) return null;
  return (
    <EmptyState icon={MessageCircle} title={copy.emptyTitle} message={copy.empty}>
      <Button label={copy.getPlan} onPress={askForPlan} />
    </EmptyState>
  );
}
