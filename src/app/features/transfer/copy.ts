import { MAX_FILE_MEGABYTES } from '#core/import/problems.ts';
import type { Kind } from '#core/records/kinds.ts';
import { counted, formatCount, plural } from '#core/words.ts';

const entries = (count: number) => counted(count, 'entry', 'entries');

/** A kind that has no name here is counted among the other entries. */
export const KIND_NAMES: Partial<Record<Kind, [one: string, many?: string]>> = {
  weight: ['weight'],
  measurement: ['measurement'],
  injection: ['injection'],
  plan: ['workout plan'],
  stepDay: ['step count'],
  waterGlass: ['glass of water', 'glasses of water'],
  chatMessage: ['chat message'],
};

export const copy = {
  cancel: 'Cancel',
  percent: (share: number) => `${Math.round(share * 100)}%`,
  export: {
    title: 'Export data',
    problem: "The file couldn't be made. Check that your phone has space, then try again.",
    privacy: 'These files are not encrypted, so share them with care.',
    summary: {
      title: 'For an appointment',
      message: 'One page with your weight chart, injections, activity and strength.',
      period: 'Period of the summary',
      action: 'Share PDF',
      working: 'Making your page',
    },
    everything: {
      title: 'All your data',
      message: 'Every entry and setting in one JSON file, which you can import again later.',
      action: 'Export JSON',
      working: 'Gathering your data',
    },
  },
  import: {
    title: 'Import data',
    subtitle: 'You see what will be added before anything is saved.',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    csv: {
      label: 'From another app',
      detail: 'A CSV file of weights, measurements or injections. Your own spreadsheet works too.',
    },
    backup: {
      label: 'From this app',
      detail: 'An earlier JSON export, with your history and settings.',
    },
    limits: `Files can be up to ${MAX_FILE_MEGABYTES} MB. Entries that you already have are not added again.`,
    reading: 'Reading your file',
    saving: 'Adding your entries',
    refused: "This file can't be imported",
    notRead: "That file couldn't be opened. Please try again.",
    notSaved: 'Nothing was imported. Check that your phone has space, then try again.',
    toAdd: 'Ready to add',
    others: (count: number) => counted(count, 'other entry', 'other entries'),
    latest: (amount: string) => `Latest: ${amount}`,
    alreadyHere: (count: number) =>
      `${entries(count)} in this file ${plural(count, 'is', 'are')} already here.`,
    nothingNew: 'No new entries',
    settings: {
      label: 'Restore profile and settings',
      detail: (keepsLimitations: boolean) =>
        keepsLimitations
          ? 'Uses the units, goals, equipment and injection schedule in the file. Your current limitations stay.'
          : 'Uses the units, goals, equipment, limitations and injection schedule in the file.',
    },
    skipped: (count: number) => `${formatCount(count)} skipped`,
    showMore: 'Show more',
    moreSkipped: (count: number) => `And ${formatCount(count)} more.`,
    add: (count: number) => `Add ${entries(count)}`,
    restore: 'Restore settings',
    added: (count: number) => `${entries(count)} added`,
    restored: 'Profile and settings restored',
    seeProgress: 'See your progress',
    done: 'Done',
  },
};
