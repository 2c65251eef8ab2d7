import { useAtomValue, useSetAtom } from 'jotai';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { syncNowAtom, type SyncState, syncStateAtom } from '#app/state/account/sync.ts';
import { todayAtom, zoneAtom } from '#app/state/time.ts';
import { useToast } from '#app/state/toast.ts';
import { useAction } from '#app/state/useAction.ts';
import { useIsOnline } from '#app/state/useIsOnline.ts';
import { InfoRow, LinkRow, RowGroup } from '#app/ui/rows.tsx';
import { clockTimeAt, type Day, dayAt } from '#core/time/day.ts';
import { formatClockTime, formatDay } from '#core/time/format.ts';
import { accountCopy as copy } from './copy.ts';

function lastSync({ lastSyncedAt }: SyncState, today: Day, zone: string): string {
  if (lastSyncedAt === null) return copy.neverSynced;
  const atMs = Date.parse(lastSyncedAt);
  return copy.lastSynced(
    formatDay(dayAt(atMs, zone), today),
    formatClockTime(clockTimeAt(atMs, zone)),
  );
}

export function SyncSection(): ReactNode {
  const sync = useAtomValue(syncStateAtom);
  const today = useAtomValue(todayAtom);
  const zone = useAtomValue(zoneAtom);
  const isOnline = useIsOnline();
  const toast = useToast();
  const runSync = useSetAtom(syncNowAtom);

  const syncNow = useAction(async () => {
    const outcome = await runSync();
    toast({ text: outcome === 'idle' ? copy.syncFinished : copy.syncLabels[outcome] });
  });
  if (!sync) return null;

  const status = isOnline ? sync.status : 'offline';
  const isSynced = status === 'idle' && sync.pendingOps === 0 && sync.lastSyncedAt !== null;
  const syncedLabel = sync.refused > 0 ? copy.restSynced : copy.synced;

  return (
    <RowGroup title={copy.syncSection}>
      <InfoRow
        icon={isSynced ? CloudCheck : CloudUpload}
        label={isSynced ? syncedLabel : copy.syncLabels[status]}
        detail={`${copy.waiting(sync.pendingOps)}\n${lastSync(sync, today, zone)}`}
      />
      {sync.refused > 0 && (
        <InfoRow
          icon={CloudAlert}
          tone="streak"
          label={copy.refused(sync.refused)}
          detail={copy.refusedDetail}
        />
      )}
      {sync.isClockWrong && (
        <InfoRow
          icon={ClockAlert}
          tone="streak"
          label={copy.wrongClock}
          detail={copy.wrongClockDetail}
        />
      )}
      <LinkRow icon={RefreshCw} label={copy.syncNow} onPress={syncNow.run} />
    </RowGroup>
  );
}
