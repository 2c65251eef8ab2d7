import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row, Stack } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { useFont, useTheme } from '../theme.tsx';
import { radius, type TextVariant } from '../tokens.ts';

interface Props {
  steps: readonly string[];
  variant?: TextVariant;
}

export function MoveSteps({ steps, variant = 'body' }: Props): ReactNode {
  const { colors } = useTheme();
  const { lineHeight } = useFont(variant);
  const disc = { width: lineHeight, height: lineHeight, backgroundColor: colors.brandTint };

  return (
    <Stack gap="sm">
      {steps.map((step, index) => (
        <Row key={step} align="flex-start" gap="xs">
          <View style={[styles.number, disc]}>
            <Text variant="caption" color="brand">
              {index + 1}
            </Text>
          </View>
          <Fill>
            <Text variant={variant}>{step}</Text>
          </Fill>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  number: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
