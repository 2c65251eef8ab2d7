import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';
import { space } from './tokens.ts';

/** Room for the field's edge and a line of error or hint below it. */
const MARGIN = space.xxxl;

interface Scroller extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  ref: RefObject<ScrollView | null>;
}

/** Props for a ScrollView. The keyboard shortens it, and iOS leaves a lower field out of sight. */
export function useFocusedFieldInView(): Scroller {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);

  const followKeyboard = useCallback(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // React Native's types leave out that no field may have the focus.
      const field = TextInput.State.currentlyFocusedInput() as TextInput | null;
      ref.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
        field?.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
          const hidden = fieldTop + fieldHeight + MARGIN - (top + height);
          if (hidden > 0) ref.current?.scrollTo({ y: offset.current + hidden });
        });
      });
    });
    return () => subscription.remove();
  }, []);
  useFocusEffect(followKeyboard);

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
  };
}
