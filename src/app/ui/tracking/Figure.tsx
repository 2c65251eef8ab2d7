import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { Row } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { useFont } from '../theme.tsx';

const UNIT = /( [a-z]+ ?)/;
const UNIT_SHARE = 0.55;

/** A card's one large number, with its units set smaller and a few words beside it. */
export function Figure({ value, caption }: { value: string; caption: string }): ReactNode {
  // Only the size differs: on a phone, a nested line height would apply to the whole line.
  const unitSize = { fontSize: useFont('figure').fontSize * UNIT_SHARE };
  const parts = value.split(UNIT).map((part) =>
    UNIT.test(part) ? (
      <NativeText key={part} style={unitSize}>
        {part}
      </NativeText>
    ) : (
      part
    ),
  );
  return (
    <Row gap="xs" align="baseline" justify="space-between" wraps>
      <Text variant="figure">{parts}</Text>
      <Text variant="caption" color="inkSoft">
        {caption}
      </Text>
    </Row>
  );
}
