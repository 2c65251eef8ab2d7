import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { Button } from '#app/ui/Button.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { copy } from './copy.ts';

export function NoWorkouts(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState icon={Dumbbell} title={copy.empty.title} message={copy.empty.message}>
      <Button
        label={copy.empty.action}
        variant="tinted"
        onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
      />
    </EmptyState>
  );
}
