import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ChatScreen } from '#app/features/chat/index.ts';
import { LockedCoach } from '#app/features/paywall/index.ts';
import { ProgressScreen } from '#app/features/progress/index.ts';
import { SettingsScreen } from '#app/features/settings/index.ts';
import { TodayScreen } from '#app/features/today/index.ts';
import { isEntitledAtom } from '#app/state/account/access.ts';
import { isNewcomerAtom } from '#app/state/profile.ts';
import type { TabRoutes } from './routes.ts';
import { screenLayout } from './ScreenBoundary.tsx';
import { TabBar } from './TabBar.tsx';
import { useShortcutLinks } from './useShortcutLinks.ts';

const Tab = createBottomTabNavigator<TabRoutes>();

function CoachTab(): ReactNode {
  return useAtomValue(isEntitledAtom) ? <ChatScreen /> : <LockedCoach />;
}

export function Tabs(): ReactNode {
  const isNewcomer = useAtomValue(isNewcomerAtom);
  useShortcutLinks();
  return (
    <Tab.Navigator
      initialRouteName={isNewcomer ? 'Coach' : 'Today'}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Coach" component={CoachTab} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
