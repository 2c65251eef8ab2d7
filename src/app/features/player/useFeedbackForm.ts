import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { momentOf } from '#app/data/moment.ts';
import type { Plan } from '#app/data/workout/plans.ts';
import { useNoteScreening } from '#app/state/coach/safety.ts';
import { profileAtom } from '#app/state/profile.ts';
import { usePorts, useRecords } from '#app/state/services.ts';
import { useToast } from '#app/state/toast.ts';
import { type Action, useAction } from '#app/state/useAction.ts';
import { mainMoves, type PlannedMove } from '#core/plan/plannedMoves.ts';
import type { Value } from '#core/records/kinds.ts';
import type { Rating } from '#core/records/kinds/feedback.ts';
import { dumbbellUnitOf, likelyLoad, type LoadsKg, readLoad } from '#core/session/dumbbells.ts';
import { amountIn } from '#core/units/formatAmount.ts';
import type { WeightUnit } from '#core/units/units.ts';
import { copy } from './copy.ts';

export interface FeedbackDraft {
  rating: Rating;
  note: string;
  /** As typed, by exercise id. */
  loads: Record<string, string>;
}

interface FeedbackForm {
  control: Control<FeedbackDraft>;
  dumbbellMoves: PlannedMove[];
  hasChanges: boolean;
  isSaved: boolean;
  save: Action<[]>;
}

function loadsKgOf({ loads }: FeedbackDraft, weightUnit: WeightUnit): LoadsKg {
  const loadsKg: LoadsKg = {};
  for (const [exerciseId, text] of Object.entries(loads)) {
    const { value } = readLoad(text, weightUnit);
    if (value !== undefined) loadsKg[exerciseId] = value;
  }
  return loadsKg;
}

export function useFeedbackForm(
  { id, workout, completion }: Plan,
  lastLoadsKg: LoadsKg,
  earlier: Value<'feedback'> | null,
): FeedbackForm {
  const records = useRecords();
  const { clock } = usePorts();
  const toast = useToast();
  const screenNote = useNoteScreening();
  const { weightUnit } = useAtomValue(profileAtom);
  const [isSaved, setIsSaved] = useState(false);

  const dumbbellMoves = mainMoves(completion?.moves ?? []).filter(({ exercise }) =>
    exercise.equipment.includes('dumbbells'),
  );
  const loads = dumbbellMoves.map(({ item }): [string, string] => {
    const kg = earlier?.loadsKg[item.exerciseId] ?? likelyLoad(item, lastLoadsKg, workout);
    return [
      item.exerciseId,
      kg === undefined ? '' : String(amountIn(kg, dumbbellUnitOf(weightUnit))),
    ];
  });
  const { control, handleSubmit, formState } = useForm<FeedbackDraft>({
    defaultValues: {
      rating: earlier?.rating,
      note: earlier?.note ?? '',
      loads: Object.fromEntries(loads),
    },
  });

  async function store(draft: FeedbackDraft) {
    const note = draft.note.trim() || null;
    await records.put('feedback', id, {
      rating: draft.rating,
      note,
      loadsKg: loadsKgOf(draft, weightUnit),
      ...momentOf(clock),
    });
    await screenNote(note);
    setIsSaved(true);
    toast({ text: copy.feedback.saved });
  }

  // The rating has no text field to take the focus, and may be scrolled out of sight.
  const submit = handleSubmit(
    store,
    ({ rating }) => rating && toast({ text: copy.feedback.needsRating }),
  );
  const save = useAction(() => submit());
  return { control, dumbbellMoves, hasChanges: formState.isDirty, isSaved, save };
}
