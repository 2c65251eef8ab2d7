import { createContext, type ReactNode, use } from 'react';
import { type FlexStyle, StyleSheet, View } from 'react-native';
import { useTheme } from './theme.tsx';
import { type Space, space } from './tokens.ts';

const IsRowStackedContext = createContext(false);

interface StackProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  children: ReactNode;
}

export function Stack({ gap = 'md', align, children }: StackProps): ReactNode {
  return <View style={{ gap: space[gap], alignItems: align }}>{children}</View>;
}

interface RowProps extends StackProps {
  justify?: FlexStyle['justifyContent'];
  wraps?: boolean;
  /** Becomes a column when the text is large. */
  stacks?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wraps,
  stacks,
  children,
}: RowProps): ReactNode {
  const { isStacked } = useTheme();
  if (stacks && isStacked) {
    return (
      <IsRowStackedContext value>
        <Stack gap={gap}>{children}</Stack>
      </IsRowStackedContext>
    );
  }
  return (
    <View
      style={[
        styles.row,
        wraps && styles.wraps,
        { gap: space[gap], alignItems: align, justifyContent: justify },
      ]}
    >
      {children}
    </View>
  );
}

/** Takes the room that is left in a row. Several share it equally. */
export function Fill({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View style={use(IsRowStackedContext) ? styles.stackedFill : styles.fill}>{children}</View>
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.sunken }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  // In a column, `flex: 1` would take away its height.
  stackedFill: { width: '100%', flexShrink: 1 },
  divider: { height: 1 },
});
