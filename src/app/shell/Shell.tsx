import { Provider, useAtomValue } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { LimitationsQuestion } from '#app/features/account/index.ts';
import { SafetyNotice } from '#app/features/chat/index.ts';
import { RootNavigator } from '#app/navigation/RootNavigator.tsx';
import { isProfileLoadedAtom } from '#app/state/profile.ts';
import type { AtomStore } from '#app/state/startState.ts';
import { LoadingCanvas } from '#app/ui/states.tsx';
import { BackgroundWork } from './BackgroundWork.tsx';
import { Toasts } from './Toasts.tsx';

function LoadedApp(): ReactNode {
  if (!useAtomValue(isProfileLoadedAtom)) return <LoadingCanvas />;
  return (
    <Toasts>
      <RootNavigator />
      <SafetyNotice />
      <LimitationsQuestion />
      <BackgroundWork />
    </Toasts>
  );
}

export function Shell({ starting }: { starting: Promise<AtomStore> }): ReactNode {
  const { showBoundary } = useErrorBoundary();
  const [store, setStore] = useState<AtomStore | null>(null);
  // Not Suspense, which holds its fallback for 300 ms however soon the database opens.
  useEffect(() => void starting.then(setStore, showBoundary), [starting, showBoundary]);

  if (!store) return <LoadingCanvas />;
  return (
    <Provider store={store}>
      <LoadedApp />
    </Provider>
  );
}
