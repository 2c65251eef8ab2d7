import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { ownerSlot } from '#app/data/account/owner.ts';
import { pendingMailSlot } from '#app/data/account/pendingMail.ts';
import { readProfile } from '#app/data/profile.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { type Services, servicesAtom } from '#app/state/services.ts';
import { isOnboarded } from '#core/records/kinds/profile.ts';
import { HOUR_MS } from '#core/time/day.ts';

/** Longer than the code lasts, so that a late reader is told that it expired and can ask again. */
const MAIL_MEMORY_MS = HOUR_MS;

/** `noHistory` is a newcomer who signed in to an account that has no profile to bring. */
export type SignInStage =
  { name: 'choose' | 'signedIn' | 'noHistory' } | { name: 'code'; email: string };

export async function readSignInStage({
  database,
  records,
  ports,
}: Services): Promise<SignInStage> {
  const owner = await ownerSlot.read(database);
  if (owner?.signedInAs && !owner.hasLapsed) {
    return { name: isOnboarded(await readProfile(records)) ? 'signedIn' : 'noHistory' };
  }

  const mail = await pendingMailSlot.read(database);
  const isAwaited = mail && ports.clock.now() - mail.sentAtMs < MAIL_MEMORY_MS;
  return isAwaited ? { name: 'code', email: mail.email } : { name: 'choose' };
}

/** Undefined while loading. Each screen reads afresh: the last one's `signedIn` would close it. */
export function useSignInStage(): SignInStage | undefined {
  const [stageAtom] = useState(() =>
    liveAtom(['profile', ownerSlot.topic, pendingMailSlot.topic], (_records, get) =>
      readSignInStage(get(servicesAtom)),
    ),
  );
  return useAtomValue(stageAtom);
}
