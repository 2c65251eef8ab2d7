import type { AppTopic, TrainingTerm } from '../understanding/vocabulary/questions.ts';
import type { SmallTalk } from '../understanding/vocabulary/smallTalk.ts';
import type { Wordings } from './reply.ts';

/** A "yes" to a reply that ends with this is a request for a plan. */
export const INVITATION = 'Would you like a plan for today?';

export const APP_ANSWERS: Record<AppTopic, string> = {
  units: 'Units are in Settings. Weight can be shown in kg, lb, or stones and pounds.',
  subscription:
    'After the 7-day trial, coaching needs Pro, monthly or yearly. Logging and charts stay free. ' +
    'Settings shows where you stand. Choose Manage subscription there to change or cancel it, or ' +
    'Restore purchases on a new phone.',
  reminders:
    'Injection reminders are in Settings, with their day and time. If your phone is blocking them, ' +
    'it says so there.',
  injectionLog:
    'Tap Log injection on Today. The same card opens your log and your schedule, where you can ' +
    'edit either.',
  weightLog:
    'Add a weight or a measurement in Progress. To correct or delete one, open All weights and tap ' +
    'the entry. Your goal weight is in Settings, under Goals.',
  steps:
    'Steps come from Apple Health or Health Connect, so a watch counts if it writes there. You can ' +
    'also choose Enter steps on the Steps screen. Your step goal is in Settings, under Goals.',
  water:
    'Set a water goal in Settings, under Goals. Then use the plus and minus buttons on Today to ' +
    'add or remove a glass.',
  week:
    'The week on Today shows what you have done and what I suggest next: strength, gentle ' +
    'movement or rest. Your low days and weekly goal are in Settings, under Your week.',
  account:
    'Create an account or sign in from Settings. An account carries your history and Pro to ' +
    'another phone.',
  data:
    'Settings has Export data, Import data and Delete data. Disclaimer and privacy, also there, ' +
    'says what is stored.',
  limits:
    'Look in Settings under Limitations, Workouts and equipment, or Hidden moves. Every plan ' +
    'follows what you choose there.',
  player:
    'During a workout you can pause, skip, swap a move or mute the voice. A video that has not loaded yet ' +
    'shows its written steps, so workouts also run offline.',
  ratings:
    "Your check-in shapes today's plan, and you can redo it with Change check-in on Today. A saved " +
    'rating stays, but one alone changes little: your level moves after three alike in a row.',
  appearance: "The app follows your phone's own settings for text size and dark mode.",
  overview:
    'Tell me your time, your energy and anything sore, and I will plan a workout for you to review. ' +
    'I can also explain a move or sum up your progress.',
  identity:
    'I am an automated coach that follows written rules, not a person or a clinician. I plan ' +
    'workouts from what you tell me and from your recent activity.',
};

export const TRAINING_ANSWERS: Record<TrainingTerm, string> = {
  rounds:
    'A rep is a move done once, and a round is one pass through the main moves. The player counts ' +
    'both and times your rests. Pause whenever you want longer.',
  load:
    'A firm chair and a wall are all you need. With dumbbells, choose a weight that leaves two or ' +
    'three reps in reserve. I suggest the next one when you reach the top of your reps.',
  breathing: 'Breathe out on the effort and in as you return. Try not to hold your breath.',
  enough:
    'Short workouts add up, and doing them regularly matters more than their length. Many people ' +
    'find chairs and stairs easier within a month or two.',
  timing:
    'The best time is one that you can keep to, and not straight after a meal. Moving every day is ' +
    'fine: I leave two days before the same muscles work hard again.',
  soreness:
    'Muscles often feel stiff for a day or two after new moves, and I can plan something gentle ' +
    'meanwhile. Pain that is sharp, in a joint or lasting is one for your clinician.',
  warmUp:
    'The warm-up eases your joints into the work, and the cool-down lets you settle gradually.',
  strength:
    'Both count. Walking builds stamina, and strength work on two or more days a week makes ' +
    'stairs, chairs and carrying easier.',
};

export const SMALL_TALK_ANSWERS: Record<SmallTalk, Wordings> = {
  resting: [
    'Resting is fine. Come back when you are ready.',
    'Enjoy the rest. It is part of the routine too.',
    'That is fine. I will be here when it suits you.',
  ],
  lapse: [
    `Welcome back. There is nothing to make up: we start from today. ${INVITATION}`,
    `Breaks happen, and a short workout is a good way back. ${INVITATION}`,
  ],
  discouraged: [
    `That is disheartening, and you still turned up. A few easy minutes count. ${INVITATION}`,
    `It rarely goes in a straight line, and small is fine. ${INVITATION}`,
  ],
  win: [
    'That is lovely to hear. Thank you for telling me.',
    'Those are the changes that show in everyday life. Enjoy it.',
    'What good news. I am glad you shared it.',
  ],
  finished: [
    'That one is done. Your rating helps me pitch the next.',
    'Thanks for telling me how it went. Have some water and take it easy for a bit.',
    'Good to hear how it felt. Muscles get stronger in the rest that follows.',
  ],
  well: [`Glad to hear it. ${INVITATION}`, `That is good to hear. ${INVITATION}`],
  logged: [
    'Thanks for telling me. Chat does not add to your logs, so check that it shows on Today or in Progress.',
  ],
  misfire: ['No problem.', 'No harm done.'],
  criticism: [
    'Sorry about that. I do best with plain requests, such as “15 minutes, seated, no squats”.',
    'Sorry, I missed the mark. Tell me one thing to change, such as “shorter” or “no lunges”.',
  ],
  thanks: ['You are welcome.', 'Any time.', 'Glad to help.', 'My pleasure.'],
  farewell: ['See you next time.', 'Take care.', 'Bye for now.'],
  greeting: [`Hello. ${INVITATION}`, `Good to see you. ${INVITATION}`],
  agreement: ['All right. I am here when you need me.', 'Just say if you want anything.'],
};

export const OFF_TOPIC_ANSWERS: Wordings = [
  `That one is beyond me: I know workouts, your progress and this app. Health questions are for your clinician. ${INVITATION}`,
  `I cannot help with that, and anything about your health is for your clinician. ${INVITATION}`,
];

export const REMARK_ANSWERS: Wordings = [
  `Thanks for telling me. ${INVITATION}`,
  `Thanks for the update. I can fit a workout around your day. ${INVITATION}`,
];
