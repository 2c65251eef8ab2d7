import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ScreenFrame, ScreenTitle } from '../Screen.tsx';
import { Loading } from '../states.tsx';
import { Text } from '../Text.tsx';
import { useGutter, useTheme } from '../theme.tsx';
import { radius, space } from '../tokens.ts';

/** The header takes most of the first screenful, and more rows follow as the screen slides in. */
const FIRST_ROWS = 2;
const SCREENFULS_KEPT = 5;

interface Props<T> {
  title: string;
  listTitle: string;
  /** Newest first. Undefined while loading. */
  entries: readonly T[] | undefined;
  renderEntry: (entry: T) => ReactNode;
  onEndReached: () => void;
  empty: ReactElement;
  footer: ReactNode;
  /** What stands above the list. */
  children: ReactNode;
}

/** A screen that ends in a tracker's whole log, drawn as one long card. */
export function LogScreen<T extends { id: string }>({
  title,
  listTitle,
  entries,
  renderEntry,
  onEndReached,
  empty,
  footer,
  children,
}: Props<T>): ReactNode {
  const { colors } = useTheme();
  const gutter = useGutter();
  const count = entries?.length ?? 0;

  return (
    <ScreenFrame footer={footer}>
      <FlatList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.cell,
              index === 0 && styles.first,
              index === count - 1 && styles.last,
              { borderColor: colors.sunken },
            ]}
          >
            {renderEntry(item)}
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={title} />
            {children}
            {count > 0 && <Text variant="cardTitle">{listTitle}</Text>}
          </View>
        }
        ListEmptyComponent={entries ? empty : <Loading />}
        onEndReached={onEndReached}
        initialNumToRender={FIRST_ROWS}
        windowSize={SCREENFULS_KEPT}
        contentContainerStyle={{ ...gutter, paddingBottom: space.xl }}
        tabIndex={0}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.xs },
  cell: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
