import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { streakAtom } from '#app/state/tracking/streak.ts';
import { weekAtom } from '#app/state/workout/training.ts';
import { Hero } from '#app/ui/Hero.tsx';
import { Row, Stack } from '#app/ui/layout.tsx';
import { RoutinePills } from '#app/ui/workout/RoutinePills.tsx';
import { copy } from './copy.ts';
import { Sunrise } from './Sunrise.tsx';

/** What a finished workout came to, and where it leaves the streak and the week. */
export function Achievement({ minutes }: { minutes: number }): ReactNode {
  const streak = useAtomValue(streakAtom);
  const week = useAtomValue(weekAtom);
  return (
    <Stack gap="sm">
      <Hero title={copy.feedback.title} subtitle={copy.feedback.summary(minutes)}>
        <Sunrise />
      </Hero>
      <Row gap="xs" justify="center" wraps>
        <RoutinePills streak={streak} week={week} />
      </Row>
    </Stack>
  );
}
