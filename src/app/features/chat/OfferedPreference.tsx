import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { profileAtom, useSaveProfile } from '#app/state/profile.ts';
import { Button } from '#app/ui/Button.tsx';
import { Pill } from '#app/ui/Pill.tsx';
import { acceptOffer } from '#core/coach/acceptOffer.ts';
import type { Offer } from '#core/coach/conversation.ts';
import { isSameValue } from '#core/sameValue.ts';
import { copy } from './copy.ts';

export function OfferedPreference({ offer }: { offer: Offer }): ReactNode {
  const profile = useAtomValue(profileAtom);
  const save = useSaveProfile();
  const change = acceptOffer(offer, profile);
  const isSaved = isSameValue({ ...profile, ...change }, profile);

  if (isSaved) return <Pill text={copy.offerSaved} icon={Check} tone="brand" />;
  return <Button label={offer.label} variant="outlined" onPress={() => save(change)} />;
}
