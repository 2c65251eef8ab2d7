import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { AlwaysDark } from './theme.tsx';
import { EMBLEM, radius, space } from './tokens.ts';

interface Props {
  title: string;
  subtitle: string;
  /** A picture, which stands on the lower edge. */
  children: ReactNode;
}

/** The title of a screen that marks a moment: the first start, a finished workout, Pro. */
export function Hero({ title, subtitle, children }: Props): ReactNode {
  return (
    <AlwaysDark>
      <View style={styles.hero}>
        <Stack gap="xxs">
          <Text variant="title" align="center">
            {title}
          </Text>
          <Text variant="caption" align="center">
            {subtitle}
          </Text>
        </Stack>
        {children}
      </View>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.md,
    paddingTop: space.lg,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    backgroundColor: EMBLEM.ground,
  },
});
