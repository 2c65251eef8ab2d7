import { type ReactNode, useState } from 'react';
import type { ClearanceReason } from '#core/limits/limits.ts';
import {
  CHECK_ANSWERS,
  CHECK_QUESTION,
  SAFETY_REPLY_WITH_CRISIS_LINE,
} from '#core/safety/wording.ts';
import { Button } from '../Button.tsx';
import { Stack } from '../layout.tsx';
import { Notice } from '../Notice.tsx';
import { ClearanceNotice } from '../profile/ClearanceNotice.tsx';
import { Sheet } from '../Sheet.tsx';
import { Text } from '../Text.tsx';
import { copy } from './copy.ts';

/** Neither answer is the filled button, so that neither is suggested. */
function CheckQuestion({ onWell }: { onWell: () => void }): ReactNode {
  const [isUnwell, setIsUnwell] = useState(false);
  if (isUnwell) return <Notice tone="danger" message={SAFETY_REPLY_WITH_CRISIS_LINE} />;
  return (
    <>
      <Text>{CHECK_QUESTION}</Text>
      <Stack gap="xs">
        <Button label={CHECK_ANSWERS.clear} variant="tinted" onPress={onWell} />
        <Button label={CHECK_ANSWERS.warning} variant="tinted" onPress={() => setIsUnwell(true)} />
      </Stack>
    </>
  );
}

interface Props {
  reasons: ClearanceReason[];
  onCleared: () => void;
  onWell: () => void;
  onClose: () => void;
}

export function GateSheet({ reasons, onCleared, onWell, onClose }: Props): ReactNode {
  return (
    <Sheet title={copy.gate.title} onClose={onClose}>
      {reasons.length > 0 ? (
        <ClearanceNotice reasons={reasons} onConfirm={onCleared} />
      ) : (
        <CheckQuestion onWell={onWell} />
      )}
    </Sheet>
  );
}
