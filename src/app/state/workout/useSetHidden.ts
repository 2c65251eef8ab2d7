import { readProfile, saveProfile } from '#app/data/profile.ts';
import { useRecords } from '#app/state/services.ts';
import { useAction } from '#app/state/useAction.ts';

/** Keeps a move, or every move with a tag, out of plans, or lets it back in. */
export function useSetHidden(): (name: string, isHidden: boolean) => void {
  const records = useRecords();
  const setHidden = (name: string, isHidden: boolean) =>
    records.transaction(async (inside) => {
      const others = (await readProfile(inside)).hiddenMoves.filter((other) => other !== name);
      await saveProfile(inside, { hiddenMoves: isHidden ? [...others, name] : others });
    });
  return useAction(setHidden, { allowsRepeats: true }).run;
}
