import type { CoachReply, CoachRequest } from '#core/api/coach.ts';
import { CATALOG } from '#core/catalog/catalog.ts';
import type { Exercise } from '#core/catalog/exercise.ts';
import { MUSCLE_NAMES } from '#core/catalog/names.ts';
import { replyOf } from '#core/coach/replyOf.ts';
import { distinct } from '#core/lists.ts';
import { constraintsFor, isAllowed } from '#core/plan/constraints.ts';
import { mainMoves, plannedMoves } from '#core/plan/plannedMoves.ts';
import { listed } from '#core/words.ts';
import type { Topic } from '../understanding/topic.ts';
import { RECORD_ANSWERS } from './recordAnswers.ts';
import { sentences, vary } from './reply.ts';
import { jointWords } from './sayBack.ts';
import {
  APP_ANSWERS,
  INVITATION,
  OFF_TOPIC_ANSWERS,
  REMARK_ANSWERS,
  SMALL_TALK_ANSWERS,
  TRAINING_ANSWERS,
} from './stockAnswers.ts';

const INVITATION_ANSWERS = ["Today's workout", 'Something gentle'];
const HOW_PLANS_ARE_MADE =
  'Each plan comes from your check-in, your last week of workouts and steps, your ratings and your limits.';

/** The version in the member's own plan comes first: "a squat" is the one that they are about to do. */
function findMove(names: readonly string[], { current }: CoachRequest): Exercise | undefined {
  const items = current?.workout.items ?? [];
  const planned = plannedMoves(items).map(({ exercise }) => exercise);
  const [name = ''] = names;

  const place = name === 'last' ? -1 : Number(name) - 1;
  if (!Number.isNaN(place)) return mainMoves(items).at(place)?.exercise;

  return (
    planned.find(({ id, tags }) => id === name || tags.includes(name)) ??
    names.map((id) => CATALOG.find((exercise) => exercise.id === id)).find(Boolean) ??
    CATALOG.find(({ tags }) => tags.includes(name))
  );
}

function explainMove(names: readonly string[], request: CoachRequest): string {
  const move = findMove(names, request);
  if (!move) return 'That is not one of my moves, so you will not meet it in a plan.';

  const muscles = listed(move.muscles.map((muscle) => MUSCLE_NAMES[muscle].toLowerCase()));
  const isOffered = isAllowed(
    move,
    constraintsFor(request.preferences, request.current?.wishes ?? {}),
  );
  return sentences(
    `${move.name}:`,
    ...move.steps,
    muscles !== '' && `Muscles worked: ${muscles}.`,
    !isOffered && 'With your limits and equipment, I leave it out of your plans.',
  );
}

function explainPlan({ current, preferences }: CoachRequest): string {
  if (!current) return `${HOW_PLANS_ARE_MADE} ${INVITATION}`;

  const joints = distinct(constraintsFor(preferences, current.wishes).protect);
  return sentences(
    current.reason,
    joints.length > 0 && `It leaves out moves that load your ${jointWords(joints)}.`,
    HOW_PLANS_ARE_MADE,
  );
}

function answer(topic: Topic, request: CoachRequest): string {
  switch (topic.about) {
    case 'move':
      return explainMove(topic.names, request);
    case 'plan':
      return explainPlan(request);
    case 'record':
      return RECORD_ANSWERS[topic.which](request);
    case 'app':
      return APP_ANSWERS[topic.which];
    case 'training':
      return TRAINING_ANSWERS[topic.which];
    case 'smallTalk':
      return vary(SMALL_TALK_ANSWERS[topic.which], request);
    case 'remark':
      return vary(REMARK_ANSWERS, request);
    case 'somethingElse':
      return vary(OFF_TOPIC_ANSWERS, request);
  }
}

export function say(text: string): CoachReply {
  return replyOf('talk', text, { answers: text.endsWith(INVITATION) ? INVITATION_ANSWERS : [] });
}

export function talkReply(topic: Topic, request: CoachRequest): CoachReply {
  return say(answer(topic, request));
}
