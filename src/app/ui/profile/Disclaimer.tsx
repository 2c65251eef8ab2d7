import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { Button } from '../Button.tsx';
import { Icon } from '../Icon.tsx';
import { Row, Stack } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { disclaimerCopy as copy } from './copy.ts';

const NOTES = [
  { glyph: Stethoscope, title: copy.medicalTitle, text: copy.medical },
  { glyph: Lock, title: copy.storageTitle, text: copy.storage },
];

export function Disclaimer({ onOpenPrivacy }: { onOpenPrivacy: () => void }): ReactNode {
  return (
    <>
      {NOTES.map(({ glyph, title, text }) => (
        <Stack key={title} gap="xxs">
          <Row gap="xs">
            <Icon glyph={glyph} color="brand" />
            <Text variant="button">{title}</Text>
          </Row>
          <Text variant="caption" color="inkSoft">
            {text}
          </Text>
        </Stack>
      ))}
      <Button label={copy.privacy} variant="plain" onPress={onOpenPrivacy} />
    </>
  );
}
