import { useAtomValue } from 'jotai';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { saveProfile } from '#app/data/profile.ts';
import { profileAtom } from '#app/state/profile.ts';
import { servicesAtom } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { answeredLowDaysSlot, offeredLowDaysAtom } from './atoms.ts';
import { copy } from './copy.ts';

export function LowDaysOffer(): ReactNode {
  const { records, database } = useAtomValue(servicesAtom);
  const { lowDays } = useAtomValue(profileAtom);
  const offered = useAtomValue(offeredLowDaysAtom);

  const answer = useAction(async ({ isAccepted }: { isAccepted: boolean }) => {
    if (isAccepted) await saveProfile(records, { lowDays: [...lowDays, ...offered] });
    const answered = await answeredLowDaysSlot.read(database);
    await answeredLowDaysSlot.write(database, [...answered, ...offered]);
  });

  if (offered.length === 0) return null;
  return (
    <Notice
      tone="injection"
      icon={Lightbulb}
      title={copy.offer.title}
      message={copy.offer.message(offered)}
    >
      <Stack gap="xxs">
        <Button
          label={copy.offer.accept}
          variant="outlined"
          tone="injection"
          onPress={() => answer.run({ isAccepted: true })}
        />
        <Button
          label={copy.offer.decline}
          variant="plain"
          tone="injection"
          onPress={() => answer.run({ isAccepted: false })}
        />
      </Stack>
    </Notice>
  );
}
