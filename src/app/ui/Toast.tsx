import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { radius, size, space } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

/** The toast that is showing. Each screen draws it itself, clear of its footer and the tab bar. */
export const ToastContext = createContext<ReactNode>(null);

export function ToastOutlet(): ReactNode {
  const toast = use(ToastContext);
  return useIsFocused() ? toast : null;
}

interface Props {
  text: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({ text, action }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="status"
      style={[styles.toast, !action && styles.passive, { backgroundColor: colors.ink }]}
    >
      <Row stacks>
        <Fill>
          <Text variant="caption" color="canvas">
            {text}
          </Text>
        </Fill>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="button" color="brandTint">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.sm,
    justifyContent: 'center',
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radius.field,
  },
  passive: { pointerEvents: 'none' },
  action: { justifyContent: 'center' },
});
