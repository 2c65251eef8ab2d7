import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Row, Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { type ColorName, radius, size, space } from './tokens.ts';

export interface FieldProps {
  label: string;
  /** For a field whose purpose is plain from what stands above it. Screen readers still get it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      {!isLabelHidden && <Text variant="button">{label}</Text>}
      {children}
      {error !== undefined && (
        <View role="alert">
          <Row gap="xs" align="flex-start">
            <Icon glyph={CircleAlert} color="danger" size={space.lg} />
            <Text variant="caption" color="danger" isLive>
              {error}
            </Text>
          </Row>
        </View>
      )}
      {hint !== undefined && (
        <Text variant="caption" color="inkSoft">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export function FieldBox({ edge, children }: { edge: ColorName; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.card, borderColor: colors[edge] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.button,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1.5,
  },
});
