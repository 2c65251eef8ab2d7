import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { todayAtom } from '#app/state/time.ts';
import { Card } from '#app/ui/Card.tsx';
import { Fill, Row, Stack } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { dotsPath } from '#core/charts/paths.ts';
import type { Injection } from '#core/injections/nearby.ts';
import { daysBetween } from '#core/time/day.ts';
import { formatDay } from '#core/time/format.ts';
import { BodyFigure, covers, SPOTS } from './BodyFigure.tsx';
import { copy } from './copy.ts';
import { describePlace, describeTime } from './describe.ts';

const FIGURE_SCALE = 0.5;
const MARK_RADIUS = 15;

export function LastInjectionCard({ last }: { last: Injection }): ReactNode {
  const { colors } = useTheme();
  const today = useAtomValue(todayAtom);
  const daysAgo = daysBetween(last.taken.date, today);
  const spots = SPOTS.filter((spot) => covers(last, spot));

  return (
    <Card>
      <Row stacks>
        <Fill>
          <Stack gap="xxs">
            <Text variant="caption" color="injection">
              {copy.last.title}
            </Text>
            <Text variant="heading">
              {daysAgo > 1 ? copy.last.daysAgo(daysAgo) : formatDay(last.taken.date, today)}
            </Text>
            <Text>{describePlace(last)}</Text>
            <Text variant="caption" color="inkSoft">
              {describeTime(last.taken, today)}
            </Text>
          </Stack>
        </Fill>
        <BodyFigure scale={FIGURE_SCALE}>
          <Path d={dotsPath(spots, MARK_RADIUS)} fill={colors.injection} />
        </BodyFigure>
      </Row>
    </Card>
  );
}
