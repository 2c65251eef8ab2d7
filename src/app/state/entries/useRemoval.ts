import { useRecords } from '#app/state/services.ts';
import { useToast } from '#app/state/toast.ts';
import { useAction } from '#app/state/useAction.ts';
import type { Entry, Kind } from '#core/records/kinds.ts';

const UNDO = 'Undo';
const NOT_REMOVED = "That wasn't removed. Please try again.";

interface Removal<T> {
  /** Says what is gone. */
  message: string;
  remove: (item: T) => Promise<unknown>;
  restore: (item: T) => Promise<unknown>;
  onRemoved?: () => void;
}

/** Removes at once and offers Undo, in place of asking first. */
export function useRemoval<T>({
  message,
  remove,
  restore,
  onRemoved,
}: Removal<T>): (item: T) => void {
  const toast = useToast();
  const undo = useAction(restore);
  const removal = useAction(
    async (item: T) => {
      await remove(item);
      toast({ text: message, action: { label: UNDO, onPress: () => undo.run(item) } });
      onRemoved?.();
    },
    { problem: NOT_REMOVED },
  );
  return removal.run;
}

export function useEntryRemoval<K extends Kind>(
  kind: K,
  message: string,
  onRemoved?: () => void,
): (entry: Entry<K>) => void {
  const records = useRecords();
  return useRemoval<Entry<K>>({
    message,
    onRemoved,
    remove: ({ id }) => records.remove(kind, id),
    restore: (entry) => records.add<K>(kind, { ...entry, id: undefined }),
  });
}
