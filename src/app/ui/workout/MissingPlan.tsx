import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Screen } from '../Screen.tsx';
import { EmptyState } from '../states.tsx';
import { copy } from './copy.ts';

/** The whole screen while its plan is being read, or when there is no such plan. */
export function MissingPlan({ isLoading }: { isLoading: boolean }): ReactNode {
  return (
    <Screen isLoading={isLoading}>
      <EmptyState icon={SearchX} {...copy.gone} />
    </Screen>
  );
}
