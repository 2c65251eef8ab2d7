import { type ReactNode, useId } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { watchForStrayTaps } from './strayTaps.ts';
import { opacity, size } from './tokens.ts';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const isStray = watchForStrayTaps();

/** The base of every control: named, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, role = 'button', onPress, style, ...rest }: Props): ReactNode {
  const controlId = useId();

  function press({ timeStamp, nativeEvent }: GestureResponderEvent) {
    const { pageX: x, pageY: y } = nativeEvent;
    const count = 'detail' in nativeEvent ? Number(nativeEvent.detail) : undefined;
    if (!isStray({ controlId, atMs: timeStamp, x, y, count })) onPress();
  }

  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
