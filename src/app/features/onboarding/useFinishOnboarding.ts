import { useSetAtom } from 'jotai';
import { momentOf } from '#app/data/moment.ts';
import { saveProfile, saveSchedule } from '#app/data/profile.ts';
import { useAskForPlan } from '#app/state/coach/questions.ts';
import { useLimitationsScreening } from '#app/state/coach/safety.ts';
import { isNewcomerAtom } from '#app/state/profile.ts';
import { usePorts, useRecords } from '#app/state/services.ts';
import { useNotificationAccess } from '#app/state/tracking/reminders.ts';
import { type ProfileDraft, profileOf } from '#app/ui/profile/profileDraft.ts';
import { clockTimeAt } from '#core/time/day.ts';
import { readAmount } from '#core/units/readAmount.ts';

/** Creates the guest's profile, which starts the trial, and asks for the first plan. */
export function useFinishOnboarding(): (draft: ProfileDraft) => Promise<void> {
  const { clock, crashes } = usePorts();
  const records = useRecords();
  const setIsNewcomer = useSetAtom(isNewcomerAtom);
  const screenLimitations = useLimitationsScreening();
  const notifications = useNotificationAccess();
  const askForPlan = useAskForPlan();

  return async (draft) => {
    const moment = momentOf(clock);
    const { disclaimerAcceptedAt, ...answers } = profileOf(draft);
    const { slot, weightKg } = draft.firstEntries;
    const kg = readAmount(weightKg, 'weight', draft.weightUnit).value;

    setIsNewcomer(true);
    await records.transaction(async (inside) => {
      await saveProfile(inside, { ...answers, createdAt: moment.createdAt });
      if (slot) await saveSchedule(inside, { slot, timezone: clock.zone() });
      if (kg !== undefined) {
        await inside.add('weight', {
          ...moment,
          kg,
          typedIn: draft.weightUnit,
          time: clockTimeAt(clock.now(), clock.zone()),
        });
      }
    });
    await screenLimitations(draft.limitations);
    askForPlan();

    // Whoever chose a day expects its reminder, and may not have scrolled to the button.
    if (slot && notifications.access?.permission === 'unasked') {
      await notifications.request().catch((error: unknown) => crashes.report(error));
    }
  };
}
