import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import { type ComponentType, type ReactNode, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { OnboardingScreen } from '#app/features/onboarding/index.ts';
import { isOnboardedAtom } from '#app/state/profile.ts';
import { usePorts } from '#app/state/services.ts';
import { useTheme } from '#app/ui/theme.tsx';
import { linkingFor } from './linking.ts';
import type { Routes } from './routes.ts';
import { screenLayout } from './ScreenBoundary.tsx';
import { STACK_SCREENS } from './screens/all.ts';
import { Tabs } from './Tabs.tsx';

const Stack = createNativeStackNavigator<Routes>();

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.brand,
        background: colors.canvas,
        card: colors.card,
        text: colors.ink,
        border: colors.sunken,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );
}

/** A shortcut that arrives while an older entry is being edited opens a form of its own. */
function entryIdOf({ params }: { params?: object }): string | undefined {
  return params && 'id' in params ? String(params.id) : undefined;
}

export function RootNavigator(): ReactNode {
  const { crashes } = usePorts();
  const { isMotionReduced } = useTheme();
  const theme = useNavigationTheme();
  const container = useNavigationContainerRef<Routes>();
  const isOnboarded = useAtomValue(isOnboardedAtom);
  const linking = useMemo(() => linkingFor(isOnboarded), [isOnboarded]);
  const screens = STACK_SCREENS.filter(({ isPublic }) => isOnboarded || isPublic);

  function leaveBreadcrumb() {
    const route = container.getCurrentRoute();
    if (route) crashes.visit(route.name);
  }

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onStateChange={leaveBreadcrumb}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {isOnboarded ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* The key closes a public screen, such as Sign In, once it has brought a profile. */}
        <Stack.Group navigationKey={isOnboarded ? 'member' : 'newcomer'}>
          {screens.map(({ name, component, options }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
              options={options}
              getId={entryIdOf}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
