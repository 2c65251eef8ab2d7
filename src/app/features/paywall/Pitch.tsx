import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { Icon } from '#app/ui/Icon.tsx';
import { Fill, Row, Stack } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { MovePoster } from '#app/ui/workout/MovePoster.tsx';
import { copy } from './copy.ts';

const PICTURED_MOVES = ['seated-dumbbell-shoulder-press', 'standing-march', 'wall-push-up'];

const BENEFITS = [
  { glyph: Sun, text: copy.benefits.plans },
  { glyph: CalendarHeart, text: copy.benefits.week },
  { glyph: MessageCircle, text: copy.benefits.chat },
];

export function Pitch(): ReactNode {
  return (
    <>
      <Row gap="xs">
        {PICTURED_MOVES.map((exerciseId) => (
          <Fill key={exerciseId}>
            <MovePoster exerciseId={exerciseId} />
          </Fill>
        ))}
      </Row>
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
