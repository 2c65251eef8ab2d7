import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { saveProfile } from '#app/data/profile.ts';
import { useAskForPlan } from '#app/state/coach/questions.ts';
import { profileAtom } from '#app/state/profile.ts';
import { useRecords } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';
import { ClearanceNotice } from '#app/ui/profile/ClearanceNotice.tsx';

/** Confirming a clinician's go-ahead also asks for the plan that was waiting for it. */
export function ClearanceStep(): ReactNode {
  const records = useRecords();
  const reasons = useAtomValue(profileAtom).limits.needsClearance;
  const askForPlan = useAskForPlan();

  const confirm = useAction(async () => {
    await saveProfile(records, { clearedFor: reasons });
    askForPlan();
  });

  return <ClearanceNotice reasons={reasons} onConfirm={confirm.run} />;
}
