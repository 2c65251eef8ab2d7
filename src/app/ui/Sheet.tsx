import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './Button.tsx';
import { copy } from './copy.ts';
import { Fill, Row, Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { useGutter, useTheme } from './theme.tsx';
import { radius, SCRIM, space, type Tone } from './tokens.ts';
import { useSheetTurn } from './useSheetTurn.ts';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { colors, isMotionReduced } = useTheme();
  const isTurn = useSheetTurn();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isTurn}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <View
          style={styles.outside}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: colors.canvas,
              borderColor: colors.sunken,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, gutter]}
          >
            <Row>
              <Fill>
                <Text variant="heading">{title}</Text>
              </Fill>
              <IconButton label={copy.close} icon={X} onPress={onClose} />
            </Row>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = copy.cancel,
  tone,
  onConfirm,
  onCancel,
}: ConfirmProps): ReactNode {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text>{message}</Text>
      <Stack gap="xs">
        <Button label={confirmLabel} tone={tone} onPress={onConfirm} />
        <Button label={cancelLabel} variant="tinted" onPress={onCancel} />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  outside: { flexGrow: 1, minHeight: space.xxxl },
  sheet: {
    flexShrink: 1,
    // In the dark theme the edge is what sets the sheet apart from the screen behind.
    borderTopWidth: 2,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    overflow: 'hidden',
  },
  content: { gap: space.md, paddingVertical: space.lg },
});
