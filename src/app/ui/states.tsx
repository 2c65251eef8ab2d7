import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { type ReactNode, use } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button.tsx';
import { IsOnCardContext } from './Card.tsx';
import { copy } from './copy.ts';
import { type Glyph, IconBadge } from './Icon.tsx';
import { Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { size, space, type Tone } from './tokens.ts';

export function Loading(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.centred}>
      <ActivityIndicator aria-label={copy.loading} size="large" color={colors.brand} />
    </View>
  );
}

interface EmptyProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyProps): ReactNode {
  // A card has its own icon and heading, and several empty ones may follow each other.
  if (use(IsOnCardContext)) {
    return (
      <Stack>
        <Stack gap="xxs">
          <Text variant="button">{title}</Text>
          {message !== undefined && <Text color="inkSoft">{message}</Text>}
        </Stack>
        {children}
      </Stack>
    );
  }
  return (
    <View style={[styles.centred, styles.spacious]}>
      <IconBadge glyph={icon} tone={tone} size={size.playerControl} />
      <Text variant="cardTitle" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="inkSoft" align="center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A whole screen's ground, for what shows outside any navigator. */
function Canvas({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.canvas, { backgroundColor: colors.canvas }]}>{children}</View>;
}

export function LoadingCanvas(): ReactNode {
  return (
    <Canvas>
      <Loading />
    </Canvas>
  );
}

interface ProblemProps {
  onRetry: () => void;
  onBack?: () => void;
}

export function ProblemState({ onRetry, onBack }: ProblemProps): ReactNode {
  return (
    <Canvas>
      <EmptyState icon={CloudAlert} title={copy.problem.title} message={copy.problem.message}>
        <Button label={copy.problem.retry} onPress={onRetry} />
        {onBack && <Button label={copy.back} variant="plain" onPress={onBack} />}
      </EmptyState>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  spacious: { paddingVertical: space.xxl },
  canvas: { flex: 1, justifyContent: 'center', padding: space.lg },
});
