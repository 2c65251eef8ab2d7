import { useAtomValue } from 'jotai';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { readReplyInPlaceOfPlan } from '#app/data/coach/chat.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { isEntitledAtom } from '#app/state/account/access.ts';
import { checkInAtom } from '#app/state/coach/checkIn.ts';
import { awaitedQuestionsAtom, coachSetbackAtom } from '#app/state/coach/questions.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { profileAtom } from '#app/state/profile.ts';
import { todayAtom } from '#app/state/time.ts';
import { Button } from '#app/ui/Button.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { awaitsClearance } from '#core/plan/preferences.ts';
import { ClearanceStep } from './ClearanceStep.tsx';
import { Setback, Waiting } from './CoachStatus.tsx';
import { copy } from './copy.ts';

const replyAtom = liveAtom(['chatMessage'], (records, get) =>
  readReplyInPlaceOfPlan(records, get(todayAtom)),
);

function ReplyInPlaceOfPlan(): ReactNode {
  const navigation = useAppNavigation();
  const reply = useAtomValue(replyAtom);
  if (!reply) return null;

  return (
    <Notice icon={MessageCircle} message={reply.kind === 'check' ? copy.hasQuestion : reply.text}>
      <Button
        label={copy.openChat}
        variant="outlined"
        onPress={() => navigation.navigate('Tabs', { screen: 'Coach' })}
      />
    </Notice>
  );
}

/** For a screen whose check-in asks for a plan without opening the chat: why none has come. */
export function PlanRequestStatus(): ReactNode {
  const isEntitled = useAtomValue(isEntitledAtom);
  const isWaiting = useAtomValue(awaitedQuestionsAtom).includes(null);
  const setback = useAtomValue(coachSetbackAtom);
  const profile = useAtomValue(profileAtom);
  const checkIn = useAtomValue(checkInAtom);

  if (!isEntitled) return null;
  if (awaitsClearance(profile)) return checkIn && <ClearanceStep />;
  if (isWaiting) return <Waiting />;
  return setback?.question === null ? <Setback {...setback} /> : <ReplyInPlaceOfPlan />;
}
