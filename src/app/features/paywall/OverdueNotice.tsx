import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useManageSubscription } from '#app/state/account/useManageSubscription.ts';
import { Button } from '#app/ui/Button.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { copy } from './copy.ts';

export function OverdueNotice(): ReactNode {
  const manage = useManageSubscription();
  return (
    <Notice tone="streak" icon={CreditCard} {...copy.overdue}>
      <Button label={copy.openStore} variant="outlined" onPress={manage} />
    </Notice>
  );
}
