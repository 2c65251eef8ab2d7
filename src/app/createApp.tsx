import { type ComponentType, useState, useSyncExternalStore } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Ports } from './ports/Ports.ts';
import { Shell } from './shell/Shell.tsx';
import { type AtomStore, startState } from './state/startState.ts';
import { PickerContext } from './ui/DateTimeField.tsx';
import { ProblemState } from './ui/states.tsx';
import { ThemeProvider } from './ui/theme.tsx';

/** The whole app, on whatever device the ports stand for. */
export function createApp(ports: Ports): ComponentType {
  // Android can mount the app again in a runtime that lives on, so the start is kept outside it.
  let started: Promise<AtomStore> | undefined;

  return function App() {
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const textScale = useSyncExternalStore(ports.textScale.subscribe, ports.textScale.get);
    const [starting, setStarting] = useState(() => (started ??= startState(ports)));

    // A store that did open is kept: only a start that went wrong is tried again.
    function retry() {
      started = starting.catch(() => startState(ports));
      setStarting(started);
    }

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider scheme={scheme} textScale={textScale}>
            <PickerContext value={ports}>
              <ErrorBoundary
                onError={(error) => ports.crashes.report(error)}
                onReset={retry}
                fallbackRender={({ resetErrorBoundary }) => (
                  <ProblemState onRetry={resetErrorBoundary} />
                )}
              >
                <Shell starting={starting} />
              </ErrorBoundary>
            </PickerContext>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
