import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import type { OutgoingMessage } from '#app/data/coach/chat.ts';
import { askAtom, awaitedQuestionsAtom, coachSetbackAtom } from '#app/state/coach/questions.ts';
import { markMessageAtom } from '#app/state/coach/unsentMessages.ts';
import { useAction } from '#app/state/useAction.ts';
import { Chip } from '#app/ui/Chip.tsx';
import { Row, Stack } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { Bubble } from './Bubble.tsx';
import { copy } from './copy.ts';

export function UnsentMessage({ message }: { message: OutgoingMessage }): ReactNode {
  const isOnItsWay = useAtomValue(awaitedQuestionsAtom).some(
    (question) => question?.id === message.id,
  );
  const mark = useSetAtom(markMessageAtom);
  const setSetback = useSetAtom(coachSetbackAtom);
  const sendAgain = useAction(useSetAtom(askAtom));
  const remove = useAction(async () => {
    await mark(message, 'settled');
    setSetback(null);
  });

  return (
    <Stack gap="xs">
      <Bubble from="user">
        <Text>{message.text}</Text>
      </Bubble>
      {!isOnItsWay && (
        <Row gap="xs" justify="flex-end" wraps>
          <Text variant="caption" color="inkSoft">
            {copy.notSent}
          </Text>
          <Chip label={copy.remove} onPress={remove.run} />
          <Chip label={copy.sendAgain} onPress={() => sendAgain.run(message)} />
        </Row>
      )}
    </Stack>
  );
}
