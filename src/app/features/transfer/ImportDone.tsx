import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { Button } from '#app/ui/Button.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { copy } from './copy.ts';
import type { Outcome } from './useImport.ts';

export function ImportDone({ added, restoresSettings }: Outcome): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen
      title={copy.import.title}
      footer={<Button label={copy.import.done} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon={Check}
        title={added === 0 && restoresSettings ? copy.import.restored : copy.import.added(added)}
        message={added > 0 && restoresSettings ? copy.import.restored : undefined}
      >
        <Button
          label={copy.import.seeProgress}
          variant="tinted"
          onPress={() => navigation.popTo('Tabs', { screen: 'Progress' })}
        />
      </EmptyState>
    </Screen>
  );
}
