import { useAtomValue } from 'jotai';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { todayAtom } from '#app/state/time.ts';
import { streakAtom } from '#app/state/tracking/streak.ts';
import { weekAtom } from '#app/state/workout/training.ts';
import { IconButton } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Loading } from '#app/ui/states.tsx';
import { Text } from '#app/ui/Text.tsx';
import { Figure } from '#app/ui/tracking/Figure.tsx';
import type { WeekPlan } from '#core/training/week.ts';
import { copy } from './copy.ts';
import { LowDaysOffer } from './LowDaysOffer.tsx';
import { WeekSheet } from './WeekSheet.tsx';
import { WeekStrip } from './WeekStrip.tsx';

function Week({ week }: { week: WeekPlan }): ReactNode {
  const today = useAtomValue(todayAtom);
  const streak = useAtomValue(streakAtom);
  const thisDay = week.days.find(({ date }) => date === today);
  const nextStrength = week.days.find(
    ({ date, activity, isDone }) => date > today && activity === 'strength' && !isDone,
  );
  return (
    <>
      <Figure value={copy.figure(week)} caption={copy.caption(week)} />
      <WeekStrip days={week.days} today={today} />
      {thisDay && <Text color="inkSoft">{copy.outlook(thisDay, nextStrength)}</Text>}
      {streak === 0 && <Text color="inkSoft">{copy.noStreak}</Text>}
    </>
  );
}

export function WeekCard(): ReactNode {
  const week = useAtomValue(weekAtom);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card
      title={copy.title}
      icon={CalendarDays}
      accessory={<IconButton label={copy.edit} icon={Pencil} onPress={() => setIsEditing(true)} />}
    >
      {week ? <Week week={week} /> : <Loading />}
      <LowDaysOffer />
      {isEditing && <WeekSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
