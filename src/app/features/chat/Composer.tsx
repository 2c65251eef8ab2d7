import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';
import { useAskForPlan } from '#app/state/coach/questions.ts';
import { IconButton } from '#app/ui/Button.tsx';
import { Field } from '#app/ui/Field.tsx';
import { Fill, Row } from '#app/ui/layout.tsx';
import { TextField } from '#app/ui/TextField.tsx';
import { MAX_MESSAGE_LENGTH } from '#core/coach/conversation.ts';
import { copy } from './copy.ts';

export function Composer(): ReactNode {
  const ask = useAskForPlan();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  // Cutting a pasted message to length could drop the very words that name a warning sign.
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const canSend = text !== '' && !isTooLong;

  function send() {
    if (!canSend) return;
    ask(text);
    setDraft('');
  }

  return (
    <Field
      label={copy.message}
      isLabelHidden
      hint={canSend ? copy.length(text.length) : undefined}
      error={isTooLong ? copy.tooLong(text.length) : undefined}
    >
      <Row gap="xs">
        <Fill>
          <TextField
            label={copy.message}
            isLabelHidden
            placeholder={copy.placeholder}
            lines={1}
            value={draft}
            onChange={setDraft}
          />
        </Fill>
        <IconButton
          label={copy.send}
          icon={ArrowUp}
          variant="filled"
          isDisabled={!canSend}
          onPress={send}
        />
      </Row>
    </Field>
  );
}
