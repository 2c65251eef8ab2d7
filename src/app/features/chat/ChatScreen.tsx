import type { ReactNode } from 'react';
import { ScreenFrame } from '#app/ui/Screen.tsx';
import { Loading } from '#app/ui/states.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { Composer } from './Composer.tsx';
import { Conversation } from './Conversation.tsx';
import { QuickChips } from './QuickChips.tsx';
import { useThread } from './useThread.ts';

export function ChatScreen(): ReactNode {
  const thread = useThread();
  // With large text the chips scroll with the thread, which they would otherwise crowd out.
  const { isStacked } = useTheme();

  return (
    <ScreenFrame
      footer={
        <>
          {!isStacked && <QuickChips />}
          <Composer />
        </>
      }
    >
      {thread ? (
        <Conversation thread={thread}>{isStacked && <QuickChips />}</Conversation>
      ) : (
        <Loading />
      )}
    </ScreenFrame>
  );
}
