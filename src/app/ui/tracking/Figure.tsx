import type { ReactNode } from 'react';
import { Row } from '../layout.tsx';
import { Text } from '../Text.tsx';

/** A card's one large number, with a few words after it. */
export function Figure({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <Row gap="xs" align="baseline" wraps>
      <Text variant="figure">{value}</Text>
      <Text variant="caption" color="inkSoft">
        {caption}
      </Text>
    </Row>
  );
}
