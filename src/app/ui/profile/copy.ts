import {
  CLEARANCE_PHRASES,
  type ClearanceReason,
  MAX_LIMITATIONS_LENGTH,
} from '#core/limits/limits.ts';
import { STEP_GOAL } from '#core/records/kinds/stepDay.ts';
import { formatCount, listed } from '#core/words.ts';

export const copy = {
  units: 'Units',
  unitNames: { kg: 'Kilograms', lb: 'Pounds', st: 'Stones' },
  unitSystems: {
    metric: 'Metric: measurements in centimetres.',
    imperial: 'Imperial: measurements in inches.',
  },
  goalWeight: 'Goal weight (optional)',
  stepGoal: 'Daily step goal',
  steps: 'steps',
  stepGoalRange: `Enter a goal from ${formatCount(STEP_GOAL.min)} to ${formatCount(STEP_GOAL.max)} steps.`,

  sessionLength: 'Preferred session length',
  minutes: (count: number) => `${count} min`,
  activity: 'How active are you now?',
  activityNames: { new: 'Just starting', some: 'Active some days', regular: 'Training regularly' },
  gear: 'Equipment (optional)',
  gearHint: 'A sturdy chair and a wall are all you need.',
  dumbbells: 'Which dumbbells?',
  otherDumbbell: 'Another dumbbell weight',
  addDumbbell: 'Add this weight',

  limitations: 'Limitations (optional)',
  limitationsExample: "Such as: sore knees, can't get on the floor",
  limitationsLength: (length: number) => `${length} of ${MAX_LIMITATIONS_LENGTH} characters`,
  unreadTitle: 'Part of that was not understood',
  unread: (parts: readonly string[]) =>
    `Plans can't allow for ${listed(parts.map((part) => `“${part}”`))}. Choose anything below that fits.`,
  joints: 'Go easy on',
  position: 'Position and pace',
  positionNames: {
    seated: 'Seated only',
    standing: 'Standing only',
    no_floor: 'No floor work',
    lowImpact: 'Low impact',
  },
  cautions: 'Take care with',
  without: 'Leave out',
  withoutMove: (move: string) => `No ${move}`,
  clearance: "Needs a clinician's go-ahead",
  clearanceNames: { pregnancy: 'Pregnancy', surgery: 'Recent surgery', heart: 'Heart condition' },

  holdTitle: 'Check with your clinician first',
  hold: (reasons: readonly ClearanceReason[]) =>
    `You mentioned ${listed(reasons.map((reason) => CLEARANCE_PHRASES[reason]))}. Plans wait until a clinician has cleared you to exercise. The trackers all work meanwhile.`,
  cleared: 'My clinician has cleared me',
};

export const disclaimerCopy = {
  medicalTitle: 'Not a medical device',
  medical:
    "It gives no medical advice, diagnosis or treatment, and is not for emergencies. It is for adults under a clinician's care, whose advice comes first. It is independent of the medication brands and their makers.",
  storageTitle: 'What is stored',
  storage:
    'Your answers, chats and all you log, such as weight and injections, are kept on this phone and our server, even without an account. You can delete them at any time.',
  privacy: 'Privacy policy',
};
