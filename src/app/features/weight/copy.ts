export const copy = {
  title: 'Weight',
  add: 'Add weight',
  edit: 'Edit weight',
  all: 'All weights',
  entries: 'Entries',
  period: 'Weight period',
  saved: 'Weight saved',
  deleted: 'Weight deleted',
  empty: {
    title: 'Add your first weight',
    message: 'Weigh in as often or as seldom as suits you.',
  },
  last: (amount: string, day: string) => `Last entry: ${amount} · ${day}`,
  facts: {
    first: (date: string) => `First, ${date}`,
    change: 'Since then',
    goal: (distance: string | null) =>
      distance === null ? 'Goal, reached' : `Goal, ${distance} away`,
    bodyMassIndex: 'BMI',
  },
};
