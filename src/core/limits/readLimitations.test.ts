import { expect, test } from 'vitest';
import { NO_LIMITS, type Limits } from './limits.ts';
import { readLimitations } from './readLimitations.ts';

test.each<[string, Partial<Limits>]>([
  ['', {}],
  ['OA both knees, L4-L5', { protect: ['knee', 'back'] }],
  ['herniated disc in my neck', { protect: ['neck'] }],
  ['left knee bad, right knee fine', { protect: ['knee'] }],
  ['knee replacement in 2019, fine now', { protect: ['knee'] }],
  ['no pressure on my wrists', { protect: ['wrist'] }],
  ['no problems with my wrists', {}],
  ['osteopenia, GERD, HTN', { cautions: ['osteoporosis', 'reflux', 'bloodPressure'] }],
  ['I use a cane', { cautions: ['balance'] }],
  ['weak pelvic floor', { cautions: ['pelvicFloor'] }],
  ['umbilical hernia', { cautions: ['pelvicFloor'] }],
  ['hiatus hernia', { cautions: ['reflux'] }],
  ['no lunges or press ups, squats are fine', { without: ['lunge', 'push-up'] }],
  ['14 weeks pregnant', { needsClearance: ['pregnancy'] }],
  ['not pregnant, no heart problems', {}],
  ['heart attack in 2015', { needsClearance: ['heart'] }],
  ['AFib', { needsClearance: ['heart'] }],
  ['heart attack in 2015, fully recovered', { needsClearance: ['heart'] }],
  ['my dad had a heart attack', {}],
  ['gallbladder surgery 3 weeks ago', { needsClearance: ['surgery'] }],
  ['gallbladder surgery 10 years ago', {}],
  ['reflux when I was pregnant years ago', { cautions: ['reflux'] }],
])('reads "%s"', (text, limits) => {
  expect(readLimitations(text).limits).toEqual({ ...NO_LIMITS, ...limits });
});

test.each([
  ['Bad knees and Asthma', ['Asthma']],
  ['sciatica, flibbertigibbet syndrome', ['flibbertigibbet syndrome']],
  ['me duele la rodilla', ['me duele la rodilla']],
  ['arthritis', ['arthritis']],
  ['hips ok, frozen shoulder (left)', []],
  ['none', []],
])('says which parts of "%s" it did not understand', (text, unread) => {
  expect(readLimitations(text).unread).toEqual(unread);
});
