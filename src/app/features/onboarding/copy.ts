export const copy = {
  headline: 'Workouts that fit your injection week',
  lead: 'For people on semaglutide or tirzepatide',
  accept: 'I understand and agree',
  haveAccount: 'I already have an account',
  signInTitle: 'Before you sign in',
  signIn: 'This app gives no medical advice, and what you log is also stored on our server.',

  progress: (step: number, count: number) => `Step ${step} of ${count}`,
  next: 'Continue',
  finish: 'See my first plan',

  goals: { title: 'Your goals', subtitle: 'You can change any answer later in Settings.' },
  currentWeight: 'Current weight (optional)',
  workouts: { title: 'Your workouts', subtitle: 'Plans start where you are and grow with you.' },
  limits: {
    title: 'Anything to work around?',
    subtitle: 'Say it in your own words. Every plan keeps to the choices ticked below.',
  },
  week: {
    title: 'Your week',
    subtitle: 'All optional. Your 7-day free trial starts next, with no card and no account.',
  },

  notifications: 'Reminders',
  notificationsWhy: 'A weekly nudge to log your injection.',
  allowNotifications: 'Allow notifications',
  notificationsOn: 'Notifications are on',
  notificationsOff: 'Notifications are off. You can turn them on in Settings.',
  health: 'Steps',
  healthWhy: "Daily step totals from this phone's health data, and nothing else.",
  allowHealth: 'Connect health data',
  healthOn: 'Steps are connected',
  healthOff: 'No steps came through. You can enter them yourself, or connect later from Today.',
};
