import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button.tsx';
import { copy } from './copy.ts';
import { Fill, Row } from './layout.tsx';
import { Loading } from './states.tsx';
import { Text } from './Text.tsx';
import { useGutter, useTheme } from './theme.tsx';
import { ToastOutlet } from './Toast.tsx';
import { space } from './tokens.ts';
import { useFocusedFieldInView } from './useFocusedFieldInView.ts';

const HasTopBarContext = createContext(false);

/** For a screen's ScrollView. iOS's number pads have no return key, so a drag closes them. */
export const SCREEN_SCROLLING = {
  tabIndex: 0,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'none',
} as const;

const EXIT_ICONS = { back: ChevronLeft, close: X };

interface FrameProps {
  /** Tabs have none; other screens go back unless they say otherwise. */
  exit?: keyof typeof EXIT_ICONS | 'none';
  onExit?: () => void;
  /** Sits beside the exit button. */
  topBar?: ReactNode;
  /** Stays in view, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Safe areas, the keyboard and the way out, for a screen that brings its own list. */
export function ScreenFrame({ exit, onExit, topBar, footer, children }: FrameProps): ReactNode {
  const { colors } = useTheme();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = use(TabBarLayoutContext) !== undefined;
  const way = exit ?? (isTab ? 'none' : 'back');
  const safeArea = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.canvas }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {way !== 'none' && (
          <View style={styles.topBar}>
            <IconButton
              label={copy[way]}
              icon={EXIT_ICONS[way]}
              onPress={onExit ?? (() => navigation.goBack())}
            />
            {topBar}
          </View>
        )}
        <View style={styles.fill}>
          <HasTopBarContext value={way !== 'none'}>{children}</HasTopBarContext>
          <ToastOutlet />
        </View>
        {footer && (
          <View style={[styles.footer, gutter, { borderColor: colors.sunken }]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

interface TitleProps {
  title: string;
  subtitle?: string;
  /** A small control at the end of the title's line. */
  accessory?: ReactNode;
}

export function ScreenTitle({ title, subtitle, accessory }: TitleProps): ReactNode {
  const isTopmost = !use(HasTopBarContext);
  return (
    <View style={[styles.title, isTopmost && styles.topmostTitle]}>
      <Row>
        <Fill>
          <Text variant="title">{title}</Text>
        </Fill>
        {accessory}
      </Row>
      {subtitle !== undefined && <Text color="inkSoft">{subtitle}</Text>}
    </View>
  );
}

interface ScreenProps extends FrameProps, Partial<TitleProps> {
  isLoading?: boolean;
}

export function Screen({
  title,
  subtitle,
  accessory,
  isLoading,
  children,
  ...frame
}: ScreenProps): ReactNode {
  const gutter = useGutter();
  const followingFocus = useFocusedFieldInView();
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        {...SCREEN_SCROLLING}
        {...followingFocus}
        contentContainerStyle={[styles.content, gutter]}
      >
        {title !== undefined && (
          <ScreenTitle title={title} subtitle={subtitle} accessory={accessory} />
        )}
        {isLoading ? <Loading /> : children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs },
  title: { gap: space.xxs, paddingBottom: space.xxs },
  topmostTitle: { paddingTop: space.lg },
  content: { flexGrow: 1, gap: space.md, paddingBottom: space.xl },
  footer: { gap: space.xs, paddingVertical: space.sm, borderTopWidth: 1 },
});
