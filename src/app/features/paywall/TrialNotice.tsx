import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { entitlementAtom } from '#app/state/account/access.ts';
import { LinkRow, RowGroup } from '#app/ui/rows.tsx';
import { copy } from './copy.ts';
import { OverdueNotice } from './OverdueNotice.tsx';

const NOTICE_DAYS = 2;

/** Speaks only when the coach is about to close: late in the trial, or after a declined renewal. */
export function TrialNotice(): ReactNode {
  const navigation = useAppNavigation();
  const access = useAtomValue(entitlementAtom);

  if (access?.status === 'pro' && access.payment === 'overdue') return <OverdueNotice />;
  if (access?.status !== 'trial' || access.trialDaysLeft > NOTICE_DAYS) return null;
  return (
    <RowGroup>
      <LinkRow
        label={copy.trialLeft(access.trialDaysLeft)}
        detail={copy.seePlans}
        onPress={() => navigation.navigate('Paywall')}
      />
    </RowGroup>
  );
}
