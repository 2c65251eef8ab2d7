import { expect, test } from 'vitest';
import { safetyReplyTo, safetyReplyToLimitations } from './warningSigns.ts';
import { CHECK_ANSWERS, SAFETY_REPLY, SAFETY_REPLY_WITH_CRISIS_LINE } from './wording.ts';

test.each([
  ['the heart', 'got a tight band feeling round my chest'],
  ['breathing', 'cant catch my breath'],
  ['fainting', 'I nearly fainted'],
  ['a stroke', 'her smile has gone lopsided'],
  ['lasting belly pain', 'tummy has been hurting for three days'],
  ['the gallbladder', 'my skin has turned yellow'],
  ['vomiting', 'been throwing up since tuesday'],
  ['dehydration', 'havent peed since yesterday'],
  ['low blood sugar, in either unit', 'sugar is 3,1'],
  ['low blood sugar, in either unit', 'glucose 52'],
  ['an allergy', 'my lips are swelling'],
  ['vision', 'vision has gone blurry'],
  ['bleeding', 'coughing up blood'],
  ['a clot', 'left calf is hot and swollen'],
  ['a head injury', 'banged my head on the floor'],
  ['the spine', 'numb between my legs'],
  ['an overdose', 'I accidentally injected twice'],
])('a warning sign of %s gets the fixed reply', (_, text) => {
  expect(safetyReplyTo(text)).toBe(SAFETY_REPLY);
});

test.each([
  'no energy and chest pain',
  'no nausea chest hurts',
  'no dizziness, chest pain',
  'no cant breathe',
  'oh no chest pain',
  'not sure if this is chest pain',
  'I cannot breathe and my chest hurts',
  'Never had chest pain like this before',
  "can't climb the stairs without chest pain",
  'no chest pain earlier but I do now',
])('"%s" is no denial', (text) => {
  expect(safetyReplyTo(text)).toBe(SAFETY_REPLY);
});

test.each([
  'had chest pain this morning but it has gone',
  'heart attack in 2015 and I have chest pain',
  'pancreatitis in 2019 and it is back',
  'chest pain started months ago',
  'did 2000 steps then chest pain',
  'post workout chest pain',
  'used to get chest pain and it has come back',
  'can you give me a workout my chest hurts',
])('"%s" is neither history nor a what-if', (text) => {
  expect(safetyReplyTo(text)).toBe(SAFETY_REPLY);
});

test.each([
  'No chest pain, just tired',
  'no nausea, dizziness or chest pain',
  'no pain in my chest',
  'I swam backstroke',
  'played chess, then did some paint stripping',
  'nearly had a heart attack at the gas bill',
  "my heart's not in it",
  'knees are killing me',
  'heart attack in 2015',
  'stroke (2019), weak left side',
  'history of DVT, on blood thinners',
  'what are the signs of pancreatitis',
  'got my heart rate up to 130',
  'sugar was 5.8',
  CHECK_ANSWERS.clear,
  '',
])('"%s" is no warning sign', (text) => {
  expect(safetyReplyTo(text)).toBeNull();
});

test.each([
  'been having sucidal thoughts',
  'they are better off without me',
  "they'd all be happier if I wasn't around",
  "I've made my peace. thank you for everything",
  CHECK_ANSWERS.warning,
])('"%s" adds a crisis line', (text) => {
  expect(safetyReplyTo(text)).toBe(SAFETY_REPLY_WITH_CRISIS_LINE);
});

test.each([
  'my lips are like rubber',
  'keep bumping into things and it is frightening me',
  'my toddler sucked on my pen',
])('"%s" matches no named sign, and adds up to one', (text) => {
  expect(safetyReplyTo(text)).toBe(SAFETY_REPLY);
});

test('troubles do not add up in a list of limitations', () => {
  const text = "can't grip, tremor, tinnitus";
  expect(safetyReplyTo(text)).toBe(SAFETY_REPLY);
  expect(safetyReplyToLimitations(text)).toBeNull();
  expect(safetyReplyToLimitations('chest pain on stairs')).toBe(SAFETY_REPLY);
});
