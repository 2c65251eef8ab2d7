import { useSetAtom } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { refreshAtom } from '#app/state/liveAtom.ts';
import { usePorts } from '#app/state/services.ts';
import { ProblemState } from '#app/ui/states.tsx';
import { useAppNavigation } from './routes.ts';

/** Every screen's error state: a read or a drawing that throws costs that one screen, not the app. */
function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashes } = usePorts();
  const navigation = useAppNavigation();
  const refresh = useSetAtom(refreshAtom);
  return (
    <ErrorBoundary
      onError={(error) => crashes.report(error)}
      onReset={() => refresh(['everything'])}
      fallbackRender={({ resetErrorBoundary }) => (
        <ProblemState
          onRetry={resetErrorBoundary}
          onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
