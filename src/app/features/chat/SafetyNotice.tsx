import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { safetyNoticeAtom } from '#app/state/coach/safety.ts';
import { Button } from '#app/ui/Button.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { Sheet } from '#app/ui/Sheet.tsx';
import { copy } from './copy.ts';

/** The safety reply over any screen, for a warning sign that was written outside the chat. */
export function SafetyNotice(): ReactNode {
  const [reply, setReply] = useAtom(safetyNoticeAtom);
  const close = () => setReply(null);

  if (reply === null) return null;
  return (
    <Sheet title={copy.safetyTitle} onClose={close}>
      <Notice tone="danger" message={reply} />
      <Button label={copy.understood} onPress={close} />
    </Sheet>
  );
}
