import { clausesOf, has, isBeside, overlaps, type Span } from '#core/language/marks.ts';
import { isNumber } from '#core/language/words.ts';
import { complaintsIn } from './complaints.ts';
import { DOUBT_ALLOWED, groundOf } from './grounds.ts';
import { WISHES } from './harmless.ts';
import { ordinaryTroubles } from './lowDay.ts';
import { isKnownWord, type CoachMark, type Message } from './message.ts';
import { hasPurpose } from './purpose.ts';
import { holds, isAboutOneself, statementsOf } from './statements.ts';
import { doubtIn, isName, meaningsIn, straysIn } from './strays.ts';
import type { CoachTag } from './vocabulary/index.ts';
import { MOOD_TAGS } from './worries.ts';

/** Words of a message that nothing harmless accounts for. Any of them stops a plan, and small talk. */
export interface Leftover {
  /** A worrying word, or a statement that is not on the allow-list. */
  cause: 'body' | 'mood' | 'unread';
  span: Span;
}

/** These are wishes or feelings whatever stands beside them. */
const SELF_EVIDENT: readonly CoachTag[] = [
  'energy',
  'ailing',
  'offColour',
  'refusal',
  'refusedAfter',
  'care',
  'wholeBody',
  'trainIt',
  'joint',
  'jointTrouble',
];

const MAX_WORDS_IN_A_QUIP = 4;
const DOUBT_WITHOUT_A_PURPOSE = 1.75;

const MAX_UNKNOWN_SHARE = 0.3;
/** One letter that stands for nothing, or a run with no vowel. */
const STRAY_KEYS = /^([^kxyn\W\d]|[b-df-hj-np-tvwz]{5,})$/i;

/** True when some clause states a wish or a feeling with little else beside it. */
export function hasPlainWish(message: Message): boolean {
  const { meant } = message;
  const troubles = ordinaryTroubles(message);

  return clausesOf(meant).some((clause) => {
    const holdsWish =
      isBeside(meant, clause, ...WISHES) || troubles.some((trouble) => overlaps(trouble, clause));
    return (
      holdsWish &&
      (isBeside(meant, clause, ...SELF_EVIDENT) ||
        straysIn(message, clause).length <=
          (isBeside(meant, clause, 'everyday', 'move', 'smallTalk') ? 0 : 1))
    );
  });
}

function isRecognised(message: Message, statement: Span): boolean {
  const ground = groundOf(message, statement);
  return ground !== null && doubtIn(message, statement) <= DOUBT_ALLOWED[ground];
}

function isBeyondDoubt(message: Message, statement: Span): boolean {
  const isUnplaced =
    statement.end - statement.start > MAX_WORDS_IN_A_QUIP &&
    isAboutOneself(message.found, statement) &&
    !meaningsIn(message).some((meaning) => overlaps(meaning, statement));
  return (
    !isUnplaced &&
    complaintsIn(message, statement).length === 0 &&
    !holds(message.found, statement, 'oneSide') &&
    doubtIn(message, statement) <= DOUBT_WITHOUT_A_PURPOSE
  );
}

/** Someone who writes to a coach and neither asks nor chats may be telling it that something is wrong. */
function unrecognisedStatement(message: Message): Span | undefined {
  const statements = statementsOf(message.found);
  const isPurposeful = hasPurpose(message);
  return statements.find(
    (one) => !isRecognised(message, one) || !(isPurposeful || isBeyondDoubt(message, one)),
  );
}

/** Another language, or keys pressed at random. */
export function isUnreadable({ meant }: Message): boolean {
  // Unknown words beside a wish are judged with their statements.
  if (has(meant, 'effort', 'brief', 'energy', 'focus')) return false;

  const { words, typed } = meant;
  const unknown = words.filter((word) => !isKnownWord(word.text) && !isName(word, typed));
  const isMostlyUnknown = unknown.length > 1 && unknown.length > words.length * MAX_UNKNOWN_SHARE;
  return (
    isMostlyUnknown ||
    words.every(
      (word) =>
        unknown.includes(word) ||
        (unknown.length > 0 && isNumber(word.text)) ||
        STRAY_KEYS.test(typed.slice(word.from, word.to)),
    )
  );
}

export function findLeftover(message: Message, worries: readonly CoachMark[]): Leftover | null {
  const mood = worries.find(({ tag }) => MOOD_TAGS.includes(tag));
  if (mood) return { cause: 'mood', span: mood };
  if (worries[0]) return { cause: 'body', span: worries[0] };

  const statement = unrecognisedStatement(message);
  return statement ? { cause: 'unread', span: statement } : null;
}
