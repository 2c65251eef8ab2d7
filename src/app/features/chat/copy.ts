import type { CoachProblem } from '#app/data/coach/askCoach.ts';
import { MAX_MESSAGE_LENGTH } from '#core/coach/conversation.ts';
import { formatCount } from '#core/words.ts';

const problems: Record<CoachProblem, { title: string; message?: string }> = {
  offline: { title: 'Coach needs a connection' },
  busy: { title: 'Coach is busy, try again' },
  unusable: { title: "That reply didn't come through whole", message: 'Please try again.' },
  locked: {
    title: 'Coaching needs the trial or Pro',
    message: 'If you have just subscribed, try again.',
  },
};

export const copy = {
  title: 'Coach',
  opening: {
    title: 'How are you today?',
    message:
      'Tell me your energy, your time and anything that is sore, and I will fit a workout to it.',
  },
  openingAfterCheckIn: {
    title: 'Ready when you are',
    message: 'I have your check-in. Tell me if anything is sore, or go straight to a plan.',
  },
  getPlan: "Get today's plan",
  earlier: 'Show earlier messages',
  waiting: 'Coach is working on it',
  safetyTitle: 'Please get help now',
  understood: 'I understand',

  review: 'Review plan',
  pastPlan: (minutes: number) => `${minutes}-minute plan`,
  unfitPlan: 'No longer fits your limits',
  offerSaved: 'Saved for future plans',

  chips: { lighter: 'Lighter', swap: 'Swap a move', extra: 'Extra workout' },
  message: 'Message',
  placeholder: 'Message your coach',
  length: (length: number) =>
    `${formatCount(length)} of ${formatCount(MAX_MESSAGE_LENGTH)} characters`,
  tooLong: (length: number) =>
    `${formatCount(length)} characters. Shorten it to ${formatCount(MAX_MESSAGE_LENGTH)} to send.`,
  send: 'Send',

  notSent: 'Not sent',
  sendAgain: 'Send again',
  remove: 'Remove',
  problems,
  messagesWait: 'Messages wait until you send them again.',
  hasQuestion: 'Your coach has one question before any new plan.',
  openChat: 'Open the chat',
  retry: 'Try again',
  lastPlan: 'Use my last approved plan',
  starterPlan: 'Use the starter plan',
};
