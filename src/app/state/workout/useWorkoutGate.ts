import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useCallback, useState } from 'react';
import { saveProfile } from '#app/data/profile.ts';
import { safetyHoldAtom } from '#app/state/coach/safety.ts';
import { profileAtom } from '#app/state/profile.ts';
import { useRecords } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';
import type { ClearanceReason } from '#core/limits/limits.ts';
import { awaitsClearance } from '#core/plan/preferences.ts';

type Enter = () => void;

interface Question {
  /** What a clinician has to have cleared. With none, the check question is asked. */
  reasons: ClearanceReason[];
  onCleared: () => void;
  onWell: () => void;
  onClose: () => void;
}

export interface WorkoutGate {
  /** Runs `enter` at once, or after the questions that stand in its way. */
  pass: (enter: Enter) => void;
  /** The props of a `GateSheet`, while there is something to ask. */
  question: Question | null;
}

/** Stands before every way into a workout. An answer lasts only until the screen is left. */
export function useWorkoutGate({ hasJustPassed = false } = {}): WorkoutGate {
  const records = useRecords();
  const profile = useAtomValue(profileAtom);
  // A hold that is still being read counts as one.
  const isHeld = useAtomValue(safetyHoldAtom) !== false;
  const [isAnswered, setIsAnswered] = useState(hasJustPassed);
  const [waiting, setWaiting] = useState<{ enter: Enter } | null>(null);

  const needsCheck = isHeld && !isAnswered;
  const reasons = awaitsClearance(profile) ? profile.limits.needsClearance : [];

  useFocusEffect(useCallback(() => () => setIsAnswered(false), []));

  function close() {
    setWaiting(null);
  }

  function admit() {
    close();
    waiting?.enter();
  }

  const confirmClearance = useAction(async () => {
    await saveProfile(records, { clearedFor: reasons });
    if (!needsCheck) admit();
  });

  const question: Question = {
    reasons,
    onCleared: confirmClearance.run,
    onWell() {
      setIsAnswered(true);
      admit();
    },
    onClose: close,
  };

  const mustAsk = needsCheck || reasons.length > 0;
  return {
    pass: (enter) => (mustAsk ? setWaiting({ enter }) : enter()),
    question: waiting && mustAsk ? question : null,
  };
}
