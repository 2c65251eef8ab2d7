import { expect, test } from 'vitest';
import { createListeners } from './listeners.ts';

test('a listener that is added or removed during a notice does not hear it', () => {
  const { subscribe, notify } = createListeners<[string]>();
  const heard: string[] = [];
  const late = (news: string) => heard.push(`late: ${news}`);
  subscribe(() => {
    leave();
    subscribe(late);
  });
  const leave = subscribe((news) => heard.push(`gone: ${news}`));

  notify('first');
  notify('second');

  expect(heard).toEqual(['late: second']);
});
