import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fill, Row, Stack } from '../layout.tsx';
import { Text } from '../Text.tsx';
import type { TextVariant } from '../tokens.ts';

interface Props {
  items: readonly string[];
  variant?: TextVariant;
}

export function Bullets({ items, variant }: Props): ReactNode {
  return (
    <Stack gap="xxs">
      {items.map((item) => (
        <Row key={item} gap="xs" align="flex-start">
          <View aria-hidden>
            <Text variant={variant} color="brand">
              •
            </Text>
          </View>
          <Fill>
            <Text variant={variant}>{item}</Text>
          </Fill>
        </Row>
      ))}
    </Stack>
  );
}
