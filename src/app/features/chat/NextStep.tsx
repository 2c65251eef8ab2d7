import { useAtomValue } from 'jotai';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { checkInAtom } from '#app/state/coach/checkIn.ts';
import {
  awaitedQuestionsAtom,
  coachSetbackAtom,
  useAskForPlan,
} from '#app/state/coach/questions.ts';
import { profileAtom } from '#app/state/profile.ts';
import { Button } from '#app/ui/Button.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { awaitsClearance } from '#core/plan/preferences.ts';
import { ClearanceStep } from './ClearanceStep.tsx';
import { copy } from './copy.ts';

/** What stands between the member and a plan: a clinician's go-ahead, or just asking. */
export function NextStep({ hasTalkedToday }: { hasTalkedToday: boolean }): ReactNode {
  const profile = useAtomValue(profileAtom);
  const checkIn = useAtomValue(checkInAtom);
  const isWaiting = useAtomValue(awaitedQuestionsAtom).length > 0;
  const setback = useAtomValue(coachSetbackAtom);
  const askForPlan = useAskForPlan();

  if (awaitsClearance(profile)) return <ClearanceStep />;
  if (hasTalkedToday || isWaiting || setback) return null;
  return (
    <EmptyState icon={MessageCircle} {...(checkIn ? copy.openingAfterCheckIn : copy.opening)}>
      <Button label={copy.getPlan} onPress={askForPlan} />
    </EmptyState>
  );
}
