import type { ReactNode } from 'react';
import { Button } from '#app/ui/Button.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { copy } from './copy.ts';
import { usePlanNavigation } from './usePlanNavigation.ts';

export function UnfitPlan(): ReactNode {
  const { askCoach } = usePlanNavigation();
  return (
    <Notice message={copy.review.unfit}>
      <Button label={copy.review.askAgain} onPress={askCoach} />
    </Notice>
  );
}
