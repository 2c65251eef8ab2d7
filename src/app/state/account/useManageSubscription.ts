import { useAtomValue } from 'jotai';
import { usePorts } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';
import { entitlementAtom } from './access.ts';

const NOT_OPENED = "The store couldn't be opened. Please try again.";

/** Opens the store's own page, the only place where a subscription can be changed or cancelled. */
export function useManageSubscription(): () => void {
  const { entitlements } = usePorts();
  const access = useAtomValue(entitlementAtom);
  const plan = access?.store === entitlements.store ? access.plan : null;
  return useAction(() => entitlements.manage(plan), { problem: NOT_OPENED }).run;
}
