import { useAtomValue } from 'jotai';
import { type ReactNode, useRef } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { awaitedQuestionsAtom, coachSetbackAtom } from '#app/state/coach/questions.ts';
import { unsentMessagesAtom } from '#app/state/coach/unsentMessages.ts';
import { todayAtom } from '#app/state/time.ts';
import { Button } from '#app/ui/Button.tsx';
import { SCREEN_SCROLLING, ScreenTitle } from '#app/ui/Screen.tsx';
import { useGutter } from '#app/ui/theme.tsx';
import { space } from '#app/ui/tokens.ts';
import { formatDay } from '#core/time/format.ts';
import { CoachStatus } from './CoachStatus.tsx';
import { copy } from './copy.ts';
import { MessageView } from './MessageView.tsx';
import { NextStep } from './NextStep.tsx';
import { UnsentMessage } from './UnsentMessage.tsx';
import type { Message, Thread } from './useThread.ts';

interface Props {
  thread: Thread;
  /** Follows the last message. */
  children: ReactNode;
}

export function Conversation({
  thread: { messages, hasEarlier, showEarlier },
  children,
}: Props): ReactNode {
  const gutter = useGutter();
  const today = useAtomValue(todayAtom);
  const outgoing = useAtomValue(unsentMessagesAtom) ?? [];
  const awaited = useAtomValue(awaitedQuestionsAtom);
  const setback = useAtomValue(coachSetbackAtom);
  const scroller = useRef<ScrollView>(null);
  const shown = useRef({ id: '', y: 0 });

  const unsent = outgoing.filter(({ id }) => !messages.some((message) => message.id === id));
  // After a flight west, a message sent an hour ago can carry tomorrow's date.
  const isFromToday = ({ date }: Message) => date >= today;
  // A message left unsent earlier must not keep a later reply from being seen and answered.
  const justAsked = awaited.at(-1) ?? setback?.question;
  const sending = unsent.find(({ id }) => id === justAsked?.id);
  const newest = sending ?? messages.at(-1);
  const hasTalkedToday = sending !== undefined || messages.some(isFromToday);
  const isEndNewest = !hasTalkedToday || setback?.question === null;

  // Going to the newest message's top, not the thread's end, keeps a long reply's start in view.
  const scrollToNewest = () =>
    scroller.current?.scrollTo({ y: shown.current.y - space.xxxl, animated: false });

  function show(id: string, y: number) {
    const isNew = id !== shown.current.id;
    shown.current = { id, y };
    if (isNew) scrollToNewest();
  }

  function place(id: string, y: number) {
    if (id === newest?.id && !isEndNewest) show(id, y);
  }

  function placeEnd({ y, height }: LayoutRectangle) {
    // Earlier messages move it without changing its height, and must not cause a scroll.
    if (isEndNewest) show(`end ${Math.round(height)}`, y);
  }

  return (
    <ScrollView
      ref={scroller}
      {...SCREEN_SCROLLING}
      onLayout={scrollToNewest}
      contentContainerStyle={[styles.content, gutter]}
    >
      <ScreenTitle title={copy.title} />
      {hasEarlier && <Button label={copy.earlier} variant="plain" onPress={showEarlier} />}
      {messages.map((message, index) => (
        <View
          key={message.id}
          onLayout={({ nativeEvent }) => place(message.id, nativeEvent.layout.y)}
        >
          <MessageView
            message={message}
            dayName={
              message.date === messages[index - 1]?.date ? null : formatDay(message.date, today)
            }
            isOpen={message === newest && isFromToday(message)}
          />
        </View>
      ))}
      {unsent.map((message) => (
        <View
          key={message.id}
          onLayout={({ nativeEvent }) => place(message.id, nativeEvent.layout.y)}
        >
          <UnsentMessage message={message} />
        </View>
      ))}
      <View style={styles.end} onLayout={({ nativeEvent }) => placeEnd(nativeEvent.layout)}>
        <CoachStatus />
        <NextStep hasTalkedToday={hasTalkedToday} />
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingBottom: space.md },
  end: { gap: space.sm },
});
