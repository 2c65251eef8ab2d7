import { useAtomValue } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { streakAtom } from '#app/state/tracking/streak.ts';
import { useIsOnline } from '#app/state/useIsOnline.ts';
import { weekAtom } from '#app/state/workout/training.ts';
import { Row } from '#app/ui/layout.tsx';
import { Pill } from '#app/ui/Pill.tsx';
import { RoutinePills } from '#app/ui/workout/RoutinePills.tsx';
import { copy } from './copy.ts';

export function DayPills(): ReactNode {
  const streak = useAtomValue(streakAtom);
  const week = useAtomValue(weekAtom);
  const isOnline = useIsOnline();
  return (
    <Row gap="xs" wraps>
      <RoutinePills streak={streak} week={week} />
      {!isOnline && <Pill icon={WifiOff} text={copy.offline} />}
    </Row>
  );
}
