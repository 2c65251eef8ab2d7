import { useState } from 'react';
import { momentOf } from '#app/data/moment.ts';
import { useNoteScreening } from '#app/state/coach/safety.ts';
import { type EntryEditor, useEntryEditor } from '#app/state/entries/useEntryEditor.ts';
import { usePorts, useRecords } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';
import { daysAround, type Injection, possibleDuplicate } from '#core/injections/nearby.ts';
import { type ChosenTime, problemWithTaken, takenFrom } from '#core/injections/taken.ts';
import { copy } from './copy.ts';
import type { Place } from './describe.ts';

export interface InjectionForm {
  when: ChosenTime;
  place: Place;
  dose: string;
  note: string;
}

export interface Duplicate {
  unsaved: Injection;
  logged: Injection;
}

export interface InjectionEditor extends Omit<EntryEditor<'injection'>, 'save'> {
  problemWithTime: (when: ChosenTime) => string | undefined;
  /** Saves, unless another entry is so near that the member should be asked first. */
  submit: (form: InjectionForm) => void;
  duplicate: Duplicate | null;
  saveAnyway: (injection: Injection) => void;
  dismissDuplicate: () => void;
}

export function useInjectionEditor(id: string | undefined): InjectionEditor {
  const records = useRecords();
  const { clock, haptics } = usePorts();
  const screenNote = useNoteScreening();
  const { save, ...editor } = useEntryEditor('injection', id, copy);
  const [duplicate, setDuplicate] = useState<Duplicate | null>(null);

  const { entry } = editor;
  const stored = entry?.taken ?? null;
  const present = () => ({ now: clock.now(), zone: clock.zone() });

  async function saveAndScreen(injection: Injection) {
    setDuplicate(null);
    await save(injection);
    haptics.play('success');
    if (injection.note !== entry?.note) await screenNote(injection.note);
  }

  async function findDuplicate({ taken }: Injection) {
    if (taken === stored) return undefined;
    const around = await records.between('injection', daysAround(taken.date));
    return possibleDuplicate(
      taken,
      around.filter((other) => other.id !== id),
    );
  }

  const confirming = useAction(saveAndScreen);
  const submitting = useAction(async ({ when, place, dose, note }: InjectionForm) => {
    if (editor.isDone) return;
    const unsaved = {
      ...place,
      taken: takenFrom(when, stored, present()),
      dose: dose.trim() || null,
      note: note.trim() || null,
      createdAt: (entry ?? momentOf(clock)).createdAt,
    };
    const logged = await findDuplicate(unsaved);
    if (logged) setDuplicate({ unsaved, logged });
    else await saveAndScreen(unsaved);
  });

  return {
    ...editor,
    duplicate,
    problemWithTime: (when) =>
      problemWithTaken(takenFrom(when, stored, present()), stored, present()),
    submit: submitting.run,
    saveAnyway: confirming.run,
    dismissDuplicate: () => setDuplicate(null),
  };
}
