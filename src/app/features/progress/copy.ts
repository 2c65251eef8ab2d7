export const copy = { title: 'Progress' };
