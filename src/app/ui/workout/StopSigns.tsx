import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import Shell from 'lucide-react-native/icons/shell';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactNode } from 'react';
import { STOP_SIGNS } from '#core/safety/wording.ts';
import { type Glyph, Icon, IconBadge } from '../Icon.tsx';
import { Row, Stack } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { space } from '../tokens.ts';
import { copy } from './copy.ts';

const ICONS: Record<(typeof STOP_SIGNS)[number], Glyph> = {
  'Pain or pressure in your chest, jaw or arm': Heart,
  'Feeling faint or dizzy': Shell,
  'Being too breathless to talk': Wind,
  'A racing or uneven heartbeat': Activity,
  'Sharp or severe pain': Zap,
};

/** When to stop exercising. The large form is for reading from a few steps away. */
export const StopSigns = memo(function StopSigns({ isLarge }: { isLarge?: boolean }): ReactNode {
  const gap = isLarge ? 'sm' : 'xs';
  return (
    <Stack gap={gap}>
      <Text variant="cardTitle">{copy.stopSigns}</Text>
      {STOP_SIGNS.map((sign) => (
        <Row key={sign} gap={gap} align={isLarge ? 'center' : 'flex-start'}>
          {isLarge ? (
            <IconBadge glyph={ICONS[sign]} />
          ) : (
            <Icon glyph={ICONS[sign]} color="brand" size={space.lg} />
          )}
          <Text variant={isLarge ? 'body' : 'caption'}>{sign}</Text>
        </Row>
      ))}
    </Stack>
  );
});
