import { inSameSentence, isBeside, marksOf, wordsOf } from '#core/language/marks.ts';
import { oncePer } from '#core/language/oncePer.ts';
import { wordSet } from '#core/language/wordSet.ts';
import { standingOf } from '#core/safety/standing.ts';
import { isFeltNow } from './effort.ts';
import type { CoachMark, Message } from './message.ts';

const MUSCLE_ACHES = wordSet('sore soreness achy achey aching aches');

export function isAlarming(message: Message, mark: CoachMark): boolean {
  const { found } = message;
  return marksOf(found, 'extreme', 'severe', 'sudden').some(
    (word) =>
      inSameSentence(found, word, mark) &&
      !marksOf(found, 'effort', 'verdict').some(({ end }) => end === word.end),
  );
}

function isSmall(message: Message, mark: CoachMark): boolean {
  const [{ text } = { text: '' }] = wordsOf(message.found, mark);

  switch (mark.tag) {
    case 'head':
      return text.startsWith('headache');
    case 'belly':
      return isBeside(message.found, mark, 'pain') && isBeside(message.found, mark, 'mild');
    case 'pain':
      return (
        MUSCLE_ACHES.has(text) && !isBeside(message.found, mark, 'joint', 'jointTrouble', 'oneLimb')
      );
    case 'heartburn':
      // The heart passes itself off as heartburn more often than as anything else.
      return !isBeside(message.found, mark, 'bodyPart', 'simile', 'onEffort');
    default:
      return true;
  }
}

/** Queasiness, a slight headache, sore muscles: reasons for a gentler plan, not for a question. */
export const ordinaryTroubles = oncePer((message: Message): readonly CoachMark[] => {
  const { found } = message;
  const tags = ['nausea', 'bloated', 'constipated', 'heartburn', 'offColour'] as const;

  return marksOf(found, ...tags, 'head', 'belly', 'pain').filter(
    (mark) =>
      isSmall(message, mark) &&
      standingOf(found, mark) === 'reported' &&
      isFeltNow(message, mark) &&
      !isAlarming(message, mark) &&
      (mark.tag === 'pain' || !isBeside(message.found, mark, 'strong', 'complaintGrows')),
  );
});
