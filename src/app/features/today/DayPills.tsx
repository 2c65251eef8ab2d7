import { useAtomValue } from 'jotai';
import Sun from 'lucide-react-native/icons/sun';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { WeeklyGoalPill } from '#app/features/week/index.ts';
import { useIsOnline } from '#app/state/device.ts';
import { streakAtom } from '#app/state/streak.ts';
import { Row } from '#app/ui/layout.tsx';
import { Pill } from '#app/ui/Pill.tsx';
import { copy } from './copy.ts';

export function DayPills(): ReactNode {
  const streak = useAtomValue(streakAtom);
  const isOnline = useIsOnline();
  return (
    <Row gap="xs" wraps>
      {streak !== undefined && (
        <Pill icon={Sun} tone="streak" text={streak > 0 ? copy.streak(streak) : copy.noStreak} />
      )}
      <WeeklyGoalPill />
      {!isOnline && <Pill icon={WifiOff} text={copy.offline} />}
    </Row>
  );
}
