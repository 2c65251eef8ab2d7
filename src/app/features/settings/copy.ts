import { limitNames } from '#app/ui/profile/limitNames.ts';
import { EQUIPMENT_NAMES } from '#core/catalog/names.ts';
import type { Limits } from '#core/limits/limits.ts';
import type { Profile } from '#core/records/kinds/profile.ts';
import { capitalised, counted, dotted } from '#core/words.ts';

const glasses = (count: number) => counted(count, 'glass', 'glasses');

function summary(parts: (string | null | false)[]): string {
  return dotted(...parts) || 'None';
}

export const copy = {
  title: 'Settings',
  save: 'Save',

  workouts: 'Workouts and equipment',
  workoutsDetail: ({ sessionMinutes, gear }: Profile) =>
    summary([counted(sessionMinutes, 'minute'), ...gear.map((item) => EQUIPMENT_NAMES[item])]),
  limits: 'Limitations',
  limitsLead: 'Every plan keeps to the choices ticked below.',
  limitsDetail: (limits: Limits) => summary(limitNames(limits)),
  hidden: 'Hidden moves',
  hiddenDetail: (count: number) => (count > 0 ? `${count} hidden` : 'None'),
  hiddenLead: 'These stay out of every plan.',
  hiddenKind: (tag: string) => `${capitalised(tag)}, every kind`,
  showAgain: 'Show again',
  noneHiddenTitle: 'No hidden moves',
  noneHidden: "When you swap a move, choose “Don't show this move again” to keep it out of plans.",

  goals: 'Goals',
  goalsDetail: ({ stepGoal, waterGoalGlasses }: Profile) =>
    summary([
      counted(stepGoal, 'step'),
      waterGoalGlasses === null ? 'Water off' : glasses(waterGoalGlasses),
    ]),
  height: 'Height (optional)',
  water: 'Water goal',
  waterDetail: 'It never affects your streak.',
  waterAmount: 'Glasses a day',
  glasses,

  data: 'Your data',
  export: 'Export data',
  exportDetail: 'Everything as JSON, or a page for an appointment',
  import: 'Import data',
  importDetail: 'From a CSV file or an earlier export',
  delete: 'Delete data',
  disclaimer: 'Disclaimer and privacy',
};
