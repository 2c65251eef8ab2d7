export const copy = {
  title: 'Water',
  add: 'Add a glass',
  remove: 'Remove a glass',
  count: (glasses: number, goal: number) => `${glasses} of ${goal} glasses`,
  full: (limit: number) => `A day holds up to ${limit} glasses.`,
};
