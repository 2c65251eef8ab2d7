import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon.tsx';
import { Fill } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { useTheme } from '../theme.tsx';
import { space } from '../tokens.ts';
import { Touchable } from '../Touchable.tsx';
import { MovePoster, THUMBNAIL_SIZE } from './MovePoster.tsx';

interface Props {
  exerciseId: string;
  label: string;
  detail: string;
  onPress: () => void;
  /** A control at the row's end, in place of the arrow. */
  children?: ReactNode;
}

/** A row that leads with a move's picture. With large text the words go under the picture. */
export function MoveRow({ exerciseId, label, detail, onPress, children }: Props): ReactNode {
  const { isStacked } = useTheme();
  return (
    <View style={[styles.row, styles.tight]}>
      <Touchable
        label={`${label}, ${detail}`}
        onPress={onPress}
        style={[styles.link, !isStacked && styles.row]}
      >
        <MovePoster exerciseId={exerciseId} size={THUMBNAIL_SIZE} />
        <Fill>
          <Text variant="button">{label}</Text>
          <Text variant="caption" color="inkSoft">
            {detail}
          </Text>
        </Fill>
        {!children && !isStacked && <Icon glyph={ChevronRight} color="outline" />}
      </Touchable>
      {children && <View style={isStacked && styles.besidePicture}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tight: { gap: space.xs },
  link: { flex: 1, gap: space.xs, paddingVertical: space.sm },
  besidePicture: { position: 'absolute', top: space.xl, right: 0 },
});
