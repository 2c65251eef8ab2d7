import { clearManualSteps } from '#app/data/tracking/steps.ts';
import { useRemoval } from '#app/state/entries/useRemoval.ts';
import { useRecords } from '#app/state/services.ts';
import type { StepTotal } from '#core/steps/stepTotals.ts';
import { copy } from './copy.ts';

/** Removes a count that was entered by hand, with Undo. */
export function useManualRemoval(onRemoved?: () => void): (total: StepTotal) => void {
  const records = useRecords();
  return useRemoval<StepTotal>({
    message: copy.form.removed,
    onRemoved,
    remove: ({ date }) => clearManualSteps(records, date),
    restore: (total) => records.add('stepDay', total),
  });
}
