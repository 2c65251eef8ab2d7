import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row, Stack } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { useFont, useTheme } from '../theme.tsx';
import { radius } from '../tokens.ts';

export function MoveSteps({ steps }: { steps: readonly string[] }): ReactNode {
  const { colors } = useTheme();
  const { lineHeight } = useFont('body');
  const disc = { width: lineHeight, height: lineHeight, backgroundColor: colors.brandTint };

  return (
    <Stack gap="sm">
      {steps.map((step, index) => (
        <Row key={step} align="flex-start" stacks>
          <View style={[styles.number, disc]}>
            <Text variant="caption" color="brand">
              {index + 1}
            </Text>
          </View>
          <Fill>
            <Text>{step}</Text>
          </Fill>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  number: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
