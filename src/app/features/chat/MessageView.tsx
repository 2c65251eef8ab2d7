import type { ReactNode } from 'react';
import { useAskForPlan } from '#app/state/coach/questions.ts';
import { Button } from '#app/ui/Button.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { Text } from '#app/ui/Text.tsx';
import { Bubble } from './Bubble.tsx';
import { copy } from './copy.ts';
import { OfferedPreference } from './OfferedPreference.tsx';
import { ProposedPlan } from './ProposedPlan.tsx';
import type { Message } from './useThread.ts';

function Responses({ message: { answers, offer } }: { message: Message }): ReactNode {
  const send = useAskForPlan();
  return (
    <>
      {/* The end of the thread already asks for a clearance. */}
      {offer && !offer.change.clearedFor && <OfferedPreference offer={offer} />}
      {answers.map((answer) => (
        <Button key={answer} label={answer} variant="outlined" onPress={() => send(answer)} />
      ))}
    </>
  );
}

interface Props {
  message: Message;
  /** Names the day above its first message. */
  dayName: string | null;
  /** Only today's latest reply can still be answered. */
  isOpen: boolean;
}

export function MessageView({ message, dayName, isOpen }: Props): ReactNode {
  return (
    <Stack gap="xs">
      {dayName !== null && (
        <Text variant="caption" color="inkSoft" align="center">
          {dayName}
        </Text>
      )}
      {message.kind === 'safety' ? (
        <Notice
          tone="danger"
          title={copy.safetyTitle}
          message={message.text}
          isAnnounced={isOpen}
        />
      ) : (
        <Bubble from={message.role}>
          <Text isLive={isOpen}>{message.text}</Text>
        </Bubble>
      )}
      {message.plan && <ProposedPlan plan={message.plan} />}
      {isOpen && <Responses message={message} />}
    </Stack>
  );
}
