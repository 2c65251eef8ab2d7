import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from '#app/ui/Icon.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { radius, space } from '#app/ui/tokens.ts';
import { Touchable } from '#app/ui/Touchable.tsx';
import type { TabRoutes } from './routes.ts';

const ICONS: Record<keyof TabRoutes, Glyph> = {
  Today: House,
  Coach: MessageCircle,
  Progress: ChartLine,
  Settings,
};

/** iOS has no trait for a tab, and VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.sunken };
  return (
    <View role="tablist" style={[styles.bar, surface, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'inkSoft';
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.icon,
                { backgroundColor: isSelected ? colors.brandTint : colors.card },
              ]}
            >
              <Icon glyph={ICONS[name as keyof TabRoutes]} color={color} />
            </View>
            <Text variant="small" color={color}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingVertical: space.xs },
  icon: { paddingHorizontal: space.md, paddingVertical: space.xxs, borderRadius: radius.pill },
});
