import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#app/ui/Icon.tsx';
import { Fill, Row, Stack } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { radius, space } from '#app/ui/tokens.ts';
import type { Day } from '#core/time/day.ts';
import { shortWeekday } from '#core/time/format.ts';
import type { WeekDay } from '#core/training/week.ts';
import { copy } from './copy.ts';
import { ACTIVITY_GLYPHS, DayMark } from './DayMark.tsx';

const KEYED = ['strength', 'gentle'] as const;

interface DayProps {
  day: WeekDay;
  isToday: boolean;
}

function spoken({ day, isToday }: DayProps): string {
  return `${copy.dayName(day, isToday)}: ${copy.dayDetail(day)}`;
}

function DayColumn({ day, isToday }: DayProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={spoken({ day, isToday })}
      style={[styles.column, isToday && { backgroundColor: colors.sunken }]}
    >
      <Text variant="small" color={isToday ? 'ink' : 'inkSoft'}>
        {shortWeekday(day.weekday)}
      </Text>
      <DayMark {...day} />
      {day.isLow && (
        <Text variant="small" color="injection">
          {copy.low}
        </Text>
      )}
    </View>
  );
}

function DayRow({ day, isToday }: DayProps): ReactNode {
  return (
    <View accessible role="img" aria-label={spoken({ day, isToday })}>
      <Row>
        <DayMark {...day} />
        <Fill>
          <Text variant="caption" color={isToday ? 'brand' : 'ink'}>
            {copy.dayName(day, isToday)}
          </Text>
          <Text variant="caption" color="inkSoft">
            {copy.dayDetail(day)}
          </Text>
        </Fill>
      </Row>
    </View>
  );
}

/** Seven columns cannot hold large text, so with it the days that have a workout become a list. */
export function WeekStrip({ days, today }: { days: readonly WeekDay[]; today: Day }): ReactNode {
  const { isStacked } = useTheme();
  if (isStacked) {
    return days
      .filter(({ activity }) => activity !== 'rest')
      .map((day) => <DayRow key={day.date} day={day} isToday={day.date === today} />);
  }

  return (
    <Stack gap="xs">
      <Row gap="none" align="stretch">
        {days.map((day) => (
          <DayColumn key={day.date} day={day} isToday={day.date === today} />
        ))}
      </Row>
      <View aria-hidden>
        <Row gap="md" justify="center">
          {KEYED.map((activity) => (
            <Row key={activity} gap="xxs">
              <Icon glyph={ACTIVITY_GLYPHS[activity]} color="brand" size={space.md} />
              <Text variant="small" color="inkSoft">
                {copy.activities[activity]}
              </Text>
            </Row>
          ))}
        </Row>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
});
