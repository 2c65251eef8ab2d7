import { atom, useAtomValue, useSetAtom } from 'jotai';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { readActiveDays } from '#app/data/tracking/streak.ts';
import { readCompletedPlans } from '#app/data/workout/plans.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { todayAtom } from '#app/state/time.ts';
import { IconButton } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Fill, Row, Stack } from '#app/ui/layout.tsx';
import { Loading } from '#app/ui/states.tsx';
import { Text } from '#app/ui/Text.tsx';
import { minutesDoneIn } from '#core/session/workDone.ts';
import { addDays, type Day, WEEKDAYS } from '#core/time/day.ts';
import { formatMonth, WEEKDAY_NAMES } from '#core/time/format.ts';
import { monthOf, weeksOf } from '#core/time/month.ts';
import { CalendarDay, Disc, type Mark } from './CalendarDay.tsx';
import { copy } from './copy.ts';

const words = copy.routine;
const MARKS: Mark[] = ['workout', 'steps'];

/** Any day of the month in view. Null follows today. */
const shownDayAtom = atom<Day | null>(null);

const routineAtom = liveAtom(['completedPlans', 'stepDay'], async (records, get) => {
  const month = monthOf(get(shownDayAtom) ?? get(todayAtom));
  const [workouts, activeDays] = await Promise.all([
    readCompletedPlans(records, month),
    readActiveDays(records, month),
  ]);
  const markOf = (day: Day): Mark =>
    workouts.some(({ completion }) => completion?.date === day) ? 'workout' : 'steps';
  return { month, workouts, marks: new Map([...activeDays].map((day) => [day, markOf(day)])) };
});

function Week({ cells }: { cells: ReactNode[] }): ReactNode {
  return (
    <Row gap="none">
      {cells.map((cell, column) => (
        <View key={column} style={styles.cell}>
          {cell}
        </View>
      ))}
    </Row>
  );
}

function Month(): ReactNode {
  const today = useAtomValue(todayAtom);
  const routine = useAtomValue(routineAtom);
  const show = useSetAtom(shownDayAtom);
  if (!routine) return <Loading />;

  const { month, workouts, marks } = routine;
  const initials = WEEKDAYS.map((weekday) => (
    <Text variant="small" color="inkSoft">
      {WEEKDAY_NAMES[weekday].charAt(0)}
    </Text>
  ));
  return (
    <Stack gap="sm">
      <Row gap="none">
        <IconButton
          label={words.earlier}
          icon={ChevronLeft}
          onPress={() => show(addDays(month.from, -1))}
        />
        <Fill>
          <Text variant="caption" align="center" isLive>
            {formatMonth(month.from)}
          </Text>
        </Fill>
        <IconButton
          label={words.later}
          icon={ChevronRight}
          isDisabled={month.to >= today}
          onPress={() => show(addDays(month.to, 1))}
        />
      </Row>
      <Stack gap="xs">
        <View aria-hidden>
          <Week cells={initials} />
        </View>
        {weeksOf(month).map((week, row) => (
          <Week
            key={row}
            cells={week.map(
              (day) =>
                day && <CalendarDay day={day} mark={marks.get(day)} isToday={day === today} />,
            )}
          />
        ))}
      </Stack>
      <Row gap="md" wraps>
        {MARKS.map((mark) => (
          <Row key={mark} gap="xs">
            <Disc look={mark} />
            <Text variant="caption" color="inkSoft">
              {words.marks[mark]}
            </Text>
          </Row>
        ))}
      </Row>
      {workouts.length > 0 && (
        <Text>{words.summary(workouts.length, minutesDoneIn(workouts))}</Text>
      )}
    </Stack>
  );
}

export function RoutineCalendar(): ReactNode {
  return (
    <Card title={words.title} icon={CalendarDays}>
      <Month />
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center' },
});
