import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type Glyph, Icon } from '../Icon.tsx';
import { LinkRow } from '../rows.tsx';
import { Text } from '../Text.tsx';
import { useGutter, useTheme } from '../theme.tsx';
import { space, type Tone } from '../tokens.ts';
import { Touchable } from '../Touchable.tsx';
import { copy } from './copy.ts';
import { useSwipe } from './useSwipe.ts';

const ACTION_WIDTH = 76;

interface ActionProps {
  label: string;
  icon: Glyph;
  tone: Tone;
  onPress: () => void;
}

function Action({ label, icon, tone, onPress }: ActionProps): ReactNode {
  const { colors, isStacked } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon glyph={icon} color={tone} />
      {!isStacked && (
        <Text variant="caption" color={tone}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

interface Props {
  label: string;
  detail: string;
  onEdit: () => void;
  onDelete?: () => void;
}

/**
 * One logged entry, as wide as its card. A tap edits it. A swipe draws Edit and Delete in over its
 * end, which leaves in view what they would act on.
 */
export function EntryRow({ label, detail, onEdit, onDelete }: Props): ReactNode {
  const { colors } = useTheme();
  const gutter = useGutter();
  const width = ACTION_WIDTH * (onDelete ? 2 : 1);
  const { gesture, offset, isClosed, close } = useSwipe(width);

  const closingFor = (action: () => void) => () => {
    close();
    action();
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={[styles.row, gutter, { backgroundColor: colors.card }]}>
        <LinkRow label={label} detail={detail} onPress={isClosed ? onEdit : () => undefined} />
        {!isClosed && (
          <>
            <View
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={close}
            />
            <Animated.View
              style={[styles.actions, { right: -width, transform: [{ translateX: offset }] }]}
            >
              <Action label={copy.edit} icon={Pencil} tone="brand" onPress={closingFor(onEdit)} />
              {onDelete && (
                <Action
                  label={copy.delete}
                  icon={Trash}
                  tone="danger"
                  onPress={closingFor(onDelete)}
                />
              )}
            </Animated.View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  actions: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
});
