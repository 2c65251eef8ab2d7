import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { useAccountActions } from '#app/state/account/account.ts';
import { syncNowAtom, syncStateAtom } from '#app/state/account/sync.ts';
import { useAction } from '#app/state/useAction.ts';
import { ConfirmSheet } from '#app/ui/Sheet.tsx';
import { accountCopy as copy } from './copy.ts';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const sync = useAtomValue(syncStateAtom);
  const syncNow = useSetAtom(syncNowAtom);
  const signOut = useAction(useAccountActions().signOut, { problem: copy.signOutProblem });

  // With a connection, the warning about unsent changes goes by itself.
  useEffect(() => void syncNow(), [syncNow]);
  if (!sync) return null;

  const unsent = sync.pendingOps + sync.refused;
  const wording =
    unsent > 0
      ? { message: copy.unsent(unsent), confirmLabel: copy.signOutAnyway, tone: 'danger' as const }
      : { message: copy.signOutMessage, confirmLabel: copy.signOutConfirm };

  function confirm() {
    onClose();
    signOut.run();
  }
  return (
    <ConfirmSheet title={copy.signOutTitle} {...wording} onConfirm={confirm} onCancel={onClose} />
  );
}
