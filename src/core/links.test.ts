import { expect, test } from 'vitest';
import { readLink } from './links.ts';

test.each([
  ['glp1coach://add-weight', { name: 'addWeight', fragment: '' }],
  ['glp1coach://log-injection/?from=widget', { name: 'logInjection', fragment: '' }],
  ['https://coach.example/sign-in#abc', { name: 'signIn', fragment: 'abc' }],
  ['glp1coach://player/1', null],
  ['', null],
])('reads %s', (url, link) => expect(readLink(url)).toEqual(link));
