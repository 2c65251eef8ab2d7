import { type ReactNode, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { keepCorrections } from '#core/limits/keepCorrections.ts';
import { type Limits, MAX_LIMITATIONS_LENGTH } from '#core/limits/limits.ts';
import { readLimitations } from '#core/limits/readLimitations.ts';
import { Notice } from '../Notice.tsx';
import { TextField } from '../TextField.tsx';
import { useSettled } from '../useSettled.ts';
import { copy } from './copy.ts';
import { LimitChips } from './LimitChips.tsx';
import type { ProfileFieldsProps } from './profileDraft.ts';

export function LimitsFields({ control }: ProfileFieldsProps): ReactNode {
  const { field: text } = useController({ control, name: 'limitations' });
  const { field: limits } = useController({ control, name: 'limits' });
  const reading = useMemo(() => readLimitations(text.value), [text.value]);
  const [corrections, setCorrections] = useState({ read: reading.limits, chosen: limits.value });
  // A half-typed word is never understood, so the notice waits for a pause.
  const unread = useSettled(reading.unread);

  function edit(typed: string) {
    text.onChange(typed);
    limits.onChange(keepCorrections(readLimitations(typed).limits, corrections));
  }

  function correct(change: Partial<Limits>) {
    const chosen = { ...limits.value, ...change };
    limits.onChange(chosen);
    setCorrections({ read: reading.limits, chosen });
  }

  return (
    <>
      <TextField
        label={copy.limitations}
        placeholder={copy.limitationsExample}
        hint={copy.limitationsLength(text.value.length)}
        lines={3}
        maxLength={MAX_LIMITATIONS_LENGTH}
        value={text.value}
        onChange={edit}
      />
      {unread.length > 0 && <Notice title={copy.unreadTitle} message={copy.unread(unread)} />}
      <LimitChips limits={limits.value} namedMoves={reading.limits.without} onChange={correct} />
    </>
  );
}
