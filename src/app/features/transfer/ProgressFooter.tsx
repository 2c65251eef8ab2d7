import type { ReactNode } from 'react';
import { Button } from '#app/ui/Button.tsx';
import { Fill, Row, Stack } from '#app/ui/layout.tsx';
import { ProgressBar } from '#app/ui/ProgressBar.tsx';
import { Text } from '#app/ui/Text.tsx';
import { copy } from './copy.ts';
import type { Progress } from './useLongWork.ts';

interface Props extends Progress {
  onCancel: () => void;
}

export function ProgressFooter({ label, share, onCancel }: Props): ReactNode {
  return (
    <Stack gap="xs">
      <Row>
        <Fill>
          <Text variant="button" isLive>
            {label}
          </Text>
        </Fill>
        <Text variant="caption" color="inkSoft">
          {copy.percent(share)}
        </Text>
      </Row>
      <ProgressBar label={label} share={share} />
      <Button label={copy.cancel} variant="plain" onPress={onCancel} />
    </Stack>
  );
}
