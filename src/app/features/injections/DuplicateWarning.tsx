import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { todayAtom } from '#app/state/time.ts';
import { ConfirmSheet } from '#app/ui/Sheet.tsx';
import { copy } from './copy.ts';
import { describeInjection } from './describe.ts';
import type { InjectionEditor } from './useInjectionEditor.ts';

export function DuplicateWarning({ editor }: { editor: InjectionEditor }): ReactNode {
  const today = useAtomValue(todayAtom);
  if (!editor.duplicate) return null;

  const { unsaved, logged } = editor.duplicate;
  return (
    <ConfirmSheet
      title={
        unsaved.taken.date === logged.taken.date ? copy.duplicate.sameDay : copy.duplicate.nearby
      }
      message={copy.duplicate.message(describeInjection(logged, today))}
      confirmLabel={copy.duplicate.confirm}
      onConfirm={() => editor.saveAnyway(unsaved)}
      onCancel={editor.dismissDuplicate}
    />
  );
}
