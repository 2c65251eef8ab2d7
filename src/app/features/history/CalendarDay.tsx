import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { type ColorName, radius, space } from '#app/ui/tokens.ts';
import type { Day } from '#core/time/day.ts';
import { formatLongDate } from '#core/time/format.ts';
import { copy } from './copy.ts';

const DAY_SIZE = 34;

export type Mark = keyof typeof copy.routine.marks;

/** A workout is a disc and a step goal a ring, so they differ by more than their colour. */
const LOOKS = {
  workout: { fill: 'brand', edge: 'brand', ink: 'onBrand' },
  steps: { fill: 'stepsTint', edge: 'steps', ink: 'steps' },
  today: { fill: 'sunken', edge: 'sunken', ink: 'ink' },
  quiet: { fill: 'card', edge: 'card', ink: 'inkSoft' },
} satisfies Record<string, Record<string, ColorName>>;

interface DiscProps {
  look: keyof typeof LOOKS;
  size?: number;
  children?: ReactNode;
}

export function Disc({ look, size = space.md, children }: DiscProps): ReactNode {
  const { colors } = useTheme();
  const { fill, edge } = LOOKS[look];
  const surface = {
    width: size,
    height: size,
    backgroundColor: colors[fill],
    borderColor: colors[edge],
  };
  return <View style={[styles.disc, surface]}>{children}</View>;
}

interface Props {
  day: Day;
  mark: Mark | undefined;
  isToday: boolean;
}

/** Screen readers stop only on the days with something to tell. */
export function CalendarDay({ day, mark, isToday }: Props): ReactNode {
  const look = mark ?? (isToday ? 'today' : 'quiet');
  const disc = (
    <Disc look={look} size={DAY_SIZE}>
      <Text variant="small" color={LOOKS[look].ink}>
        {Number(day.slice(-2))}
      </Text>
    </Disc>
  );
  if (!mark) return <View aria-hidden>{disc}</View>;
  return (
    <View accessible role="img" aria-label={`${formatLongDate(day)}: ${copy.routine.marks[mark]}`}>
      {disc}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});
