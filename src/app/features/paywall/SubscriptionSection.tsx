import { useAtomValue } from 'jotai';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { entitlementAtom } from '#app/state/account/access.ts';
import { useManageSubscription } from '#app/state/account/useManageSubscription.ts';
import { usePorts } from '#app/state/services.ts';
import { zoneAtom } from '#app/state/time.ts';
import { useToast } from '#app/state/toast.ts';
import { InfoRow, LinkRow, RowGroup } from '#app/ui/rows.tsx';
import { copy } from './copy.ts';
import { describeAccess } from './describeAccess.ts';
import { SetbackNotice } from './SetbackNotice.tsx';
import { useStoreErrands } from './useStoreErrands.ts';

const PAYMENT_NOTES = { pending: copy.setbacks.pending, overdue: copy.overdue };

export function SubscriptionSection(): ReactNode {
  const navigation = useAppNavigation();
  const { entitlements } = usePorts();
  const access = useAtomValue(entitlementAtom);
  const zone = useAtomValue(zoneAtom);
  const toast = useToast();
  const store = useStoreErrands(
    () => toast({ text: copy.restored }),
    // The notice under the rows may be out of view.
    (setback) => toast({ text: copy.setbacks[setback].title }),
  );
  const manage = useManageSubscription();
  if (!access) return null;

  const note = access.payment && PAYMENT_NOTES[access.payment];
  const otherStore = access.pro && access.store !== entitlements.store ? access.store : null;
  const isOutdated = access.pro && store.setback !== 'unreachable';

  return (
    <>
      <RowGroup title={copy.section}>
        <InfoRow icon={access.pro ? BadgeCheck : Clock} {...describeAccess(access, zone)} />
        {note && (
          <InfoRow icon={CreditCard} tone="streak" label={note.title} detail={note.message} />
        )}
        {!access.pro && (
          <LinkRow
            icon={Sparkles}
            label={copy.seePlans}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <LinkRow
          icon={RotateCcw}
          label={copy.restore}
          detail={store.running ? copy.restoring : undefined}
          onPress={() => store.run('restore')}
        />
        {otherStore ? (
          <InfoRow
            icon={CreditCard}
            label={copy.manage}
            detail={copy.managedElsewhere(otherStore)}
          />
        ) : (
          <LinkRow
            icon={CreditCard}
            label={copy.manage}
            detail={copy.manageIn(entitlements.store)}
            onPress={manage}
          />
        )}
      </RowGroup>
      {store.setback && !isOutdated && <SetbackNotice setback={store.setback} />}
    </>
  );
}
