import { useAtomValue } from 'jotai';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { profileAtom } from '#app/state/profile.ts';
import { LinkRow } from '#app/ui/rows.tsx';
import { copy } from './copy.ts';
import { WeekSheet } from './WeekSheet.tsx';

/** One row for a `RowGroup`: the weekly goal, low days and busy days. */
export function WeekSettings(): ReactNode {
  const profile = useAtomValue(profileAtom);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <LinkRow
        icon={CalendarDays}
        label={copy.settings.title}
        detail={copy.settings.summary(profile)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <WeekSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
