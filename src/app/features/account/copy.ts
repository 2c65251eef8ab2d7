import type { SyncStatus } from '#app/data/sync/createSync.ts';
import { CODE_DIGITS, CODE_MINUTES } from '#core/access/signIn.ts';
import type { SignedInAs } from '#core/api/account.ts';
import { counted, plural } from '#core/words.ts';

const METHODS: Record<SignedInAs['method'], string> = {
  email: 'email',
  apple: 'Apple',
  google: 'Google',
};

const problems = {
  wrongCode: "That code isn't right. Check the newest email from us.",
  expired: 'That code or link has expired, or was used. Ask for a new email.',
  strayLink: `A link works for ${CODE_MINUTES} minutes, on the phone that asked for it.`,
  refused: 'Try again, or choose another way to sign in.',
  tooManyTries: 'There have been too many tries. Wait up to an hour, then try again.',
  unreachable: "We couldn't reach the server. Check your connection, then try again.",
  otherAccount: "This phone holds another account's history. Sign out in Settings first.",
  upgradeNeeded: 'Update the app, then try again.',
};
export type SignInProblem = keyof typeof problems;

export const signInCopy = {
  signIn: 'Sign in',
  signInIntro: 'Your plan, your history and Pro come with you. Use the same way as before.',
  create: 'Create account',
  createIntro: 'Keep your plan, your history and Pro when you change phones.',
  proIsActive: 'Pro is active',
  skip: 'Not now',
  continueWith: (method: SignedInAs['method']) => `Continue with ${METHODS[method]}`,
  or: 'or',
  email: 'Email',
  emailExample: 'Enter an email address, such as name@example.com.',
  sendMail: 'Email me a link',

  checkMail: 'Check your email',
  mailSent: (email: string) =>
    `We sent a link and a code to ${email}. Open the link on this phone, or type the code.`,
  code: 'Code',
  codeHint: `It works for ${CODE_MINUTES} minutes. If nothing arrives, look in your spam folder.`,
  codeLength: `Enter the ${CODE_DIGITS} digits from the email.`,
  useCode: 'Continue',
  resend: 'Send a new email',
  resent: 'A new email is on its way',
  startOver: 'Change address or method',

  couldNot: "Couldn't sign in",
  problems,
  waiting: {
    title: 'Waiting for a connection',
    message: "We'll keep trying. Everything you log stays on this phone meanwhile.",
  },
  signedIn: "You're signed in",
  alreadySignedIn: "You're already signed in",

  noHistory: {
    title: 'This account has no history yet',
    message:
      'If you expected some, you may have used another email address or another way to sign in.',
    setUp: 'Set up my plan',
    other: 'Try another account',
  },
};

export const limitationsCopy = {
  title: 'Which limitations apply?',
  intro: 'Your account and this phone list different ones. Plans will follow your choice.',
  account: 'On your account',
  phone: 'On this phone',
  keepBoth: 'Keep both',
  keepAccounts: "Keep my account's",
  keepPhones: "Keep this phone's",
};

const syncLabels: Record<SyncStatus, string> = {
  idle: 'Waiting to sync',
  syncing: 'Syncing',
  offline: 'Waiting for a connection',
  retrying: "The server is busy. We'll keep trying",
  signInNeeded: 'Sign in again to sync',
  upgradeNeeded: 'Update the app to sync',
};

export const accountCopy = {
  section: 'Account',
  guest: "You're a guest",
  guestDetail: 'An account is the only way to sync your history to a new phone.',
  signedInWith: (method: SignedInAs['method']) => `Signed in with ${METHODS[method]}`,
  signInAgain: 'Sign in again',
  lapsed: 'Your sign-in has expired. Everything is still on this phone.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your history stays in your account, and is removed from this phone until you sign in again.',
  unsent: (count: number) =>
    `This phone has ${counted(count, 'change')} that your account doesn't. Signing out now loses ${plural(count, 'it', 'them')}. Sync or export your data first.`,
  signOutConfirm: 'Sign out of this phone',
  signOutAnyway: 'Sign out anyway',
  signOutProblem: "You weren't signed out. Please try again.",

  syncSection: 'Sync',
  synced: 'Everything is synced',
  restSynced: 'Synced, with exceptions',
  syncLabels,
  waiting: (count: number) => `${counted(count, 'change')} waiting`,
  lastSynced: (day: string, time: string) => `Last synced: ${day}, ${time}`,
  neverSynced: 'Not synced yet',
  refused: (count: number) => `${counted(count, 'entry', 'entries')} not accepted`,
  refusedDetail: 'Kept on this phone only. Editing an entry, or updating the app, sends it again.',
  wrongClock: "This phone's clock looks wrong",
  wrongClockDetail:
    "New entries take their date from it. Check the date and time in your phone's settings.",
  syncNow: 'Sync now',
  syncFinished: 'Sync finished',
};

export const deletionCopy = {
  title: 'Delete data',
  intro: 'This removes everything from this phone and our server, for good.',
  whatGoes: 'What is deleted',
  logs: 'Weights, measurements, steps, water and injections',
  workouts: 'Plans, workouts and chats with the coach',
  settings: 'Your profile and reminders',
  account: 'Your account, and the copy on each other phone when it next connects',
  billing: {
    title: 'This does not cancel billing',
    message: 'If you subscribe to Pro, it keeps renewing until you cancel it in the store.',
  },
  manage: 'Manage subscription',
  exportFirst: 'Export a copy first',
  offline: {
    title: "You're offline",
    message:
      "This phone is cleared at once. Keep the app installed, and open it once you're online, so that the server's copy goes too.",
  },
  signInNeeded: {
    title: 'Sign in again first',
    message:
      'Your sign-in has expired, so the server cannot tell that this is you. Nothing has been deleted.',
  },
  delete: 'Delete my data',
  confirmTitle: 'Delete everything?',
  confirmMessage: 'Your history cannot be brought back.',
  confirm: 'Delete everything',
  done: 'Your data has been deleted',
  pending: "Deleted from this phone. The server's copy goes when the app next connects.",
  understood: 'OK',
  problem: "Deleting didn't finish. Please try again.",
};
