import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { Hero } from '#app/ui/Hero.tsx';
import { Icon } from '#app/ui/Icon.tsx';
import { Row, Stack } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { PosterArches } from '#app/ui/workout/PosterArches.tsx';
import { copy } from './copy.ts';

const PICTURED_MOVES = ['seated-dumbbell-curl', 'standing-march', 'sumo-squat'];

const BENEFITS = [
  { glyph: Sun, text: copy.benefits.plans },
  { glyph: CalendarHeart, text: copy.benefits.week },
  { glyph: MessageCircle, text: copy.benefits.chat },
];

/** `standing` says where the member's trial or subscription stands. */
export function Pitch({ standing }: { standing: string }): ReactNode {
  return (
    <>
      <Hero title={copy.title} subtitle={standing}>
        <PosterArches exerciseIds={PICTURED_MOVES} />
      </Hero>
      <Stack gap="xs">
        {BENEFITS.map(({ glyph, text }) => (
          <Row key={text}>
            <Icon glyph={glyph} color="brand" />
            <Text>{text}</Text>
          </Row>
        ))}
      </Stack>
    </>
  );
}
