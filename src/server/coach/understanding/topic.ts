import { covers, has, inSameClause, marksOf, tagsOf, valuesOf } from '#core/language/marks.ts';
import { isQuestion } from './medical.ts';
import type { CoachMark, CoachReading, Message } from './message.ts';
import {
  QUESTION_WORDS,
  type AppTopic,
  type RecordTopic,
  type TrainingTerm,
} from './vocabulary/questions.ts';
import { SMALL_TALK_WORDS, type SmallTalk } from './vocabulary/smallTalk.ts';

/** What a message that asks for no workout is about. */
export type Topic =
  /** `names` are exercise ids and catalog tags, the most exact first. */
  | { about: 'move'; names: string[] }
  | { about: 'plan' }
  | { about: 'record'; which: RecordTopic }
  | { about: 'app'; which: AppTopic }
  | { about: 'training'; which: TrainingTerm }
  | { about: 'smallTalk'; which: SmallTalk }
  | { about: 'remark' | 'somethingElse' };

export interface Question {
  topic: Topic;
  marks: CoachMark[];
}

const length = ({ start, end }: CoachMark) => end - start;
const longestFirst = (marks: CoachMark[]) =>
  marks.sort((one, other) => length(other) - length(one));

function moveQuestion(reading: CoachReading): Question | null {
  const asking = marksOf(reading, 'aboutMove');
  const moves = longestFirst([
    ...marksOf(reading, 'move', 'absentMove'),
    // "One-leg stand" is that move before it is short for the supported one.
    ...marksOf(reading, 'exercise', 'place').sort(
      (one, other) => one.value.length - other.value.length,
    ),
  ]);
  const isAboutThem = asking.some(
    (mark) =>
      moves.some((move) => inSameClause(reading, mark, move)) || !has(reading, 'ask', 'workout'),
  );
  if (moves.length === 0 || !isAboutThem) return null;

  const names = moves.map(({ value }) => value);
  return { topic: { about: 'move', names }, marks: [...asking, ...moves] };
}

function topicOf(mark: CoachMark): Topic {
  const [record] = valuesOf([mark], tagsOf(QUESTION_WORDS.record));
  const [app] = valuesOf([mark], tagsOf(QUESTION_WORDS.appTopic));
  const [term] = valuesOf([mark], tagsOf(QUESTION_WORDS.trainingTerm));

  if (mark.tag === 'record' && record) return { about: 'record', which: record };
  if (mark.tag === 'appTopic' && app) return { about: 'app', which: app };
  return term ? { about: 'training', which: term } : { about: 'plan' };
}

/** A question that the coach can answer from the catalog, the member's records or the app itself. */
export function readQuestion(message: Message): Question | null {
  const { meant } = message;
  const aboutMove = has(meant, 'aboutPlan') ? null : moveQuestion(meant);
  if (aboutMove) return aboutMove;

  // "Hit my step goal" is news, and "love this app" is thanks.
  const isChat = marksOf(meant, 'smallTalk').some(({ value }) => ['win', 'thanks'].includes(value));
  if (isChat && !isQuestion(message)) return null;

  // "10 minutes for my streak" only mentions the streak.
  const isInRequest = (mark: CoachMark) =>
    mark.tag !== 'aboutPlan' &&
    !has(meant, 'openQuestion') &&
    marksOf(meant, 'minutes', 'move', 'focus', 'effort', 'chair').some(
      (wish) => inSameClause(meant, wish, mark) && !covers(mark, wish),
    );
  const marks = longestFirst(
    marksOf(meant, 'record', 'appTopic', 'trainingTerm', 'aboutPlan').filter(
      (mark) => !isInRequest(mark),
    ),
  );
  const isVague = ({ tag, value }: CoachMark) => tag === 'aboutPlan' || value === 'overview';
  const best = marks.find((mark) => !isVague(mark)) ?? marks[0];
  return best ? { topic: topicOf(best), marks } : null;
}

/** "My legs feel stronger" and "no workout today" use the words of a request without making one. */
export function newsIn({ meant }: Message): CoachMark[] {
  const asking = marksOf(meant, 'wanting', 'ask', 'verdict', 'extra', 'another');
  return marksOf(meant, 'smallTalk', 'offTopic').filter(
    (news) =>
      ['offTopic', 'win', 'finished', 'resting', 'logged', 'discouraged'].includes(news.value) &&
      !asking.some((mark) => !covers(news, mark) && inSameClause(meant, mark, news)),
  );
}

export function readSmallTalk({ meant }: Message): Topic | null {
  const kinds = tagsOf(SMALL_TALK_WORDS.smallTalk);
  const said = valuesOf(marksOf(meant, 'smallTalk'), kinds);
  const which = kinds.find((kind) => said.includes(kind));
  return which ? { about: 'smallTalk', which } : null;
}
