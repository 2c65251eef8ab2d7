export const AIRPLANE_COOKIE = 'airplane-mode';
