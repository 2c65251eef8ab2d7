import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame, ScreenTitle, useGutter } from '../Screen.tsx';
import { Loading } from '../states.tsx';
import { Text } from '../Text.tsx';
import { useTheme } from '../theme.tsx';
import { radius, space } from '../tokens.ts';

const SPARE_ROWS_HEIGHT = 400;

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
  const [hasScrolled, setHasScrolled] = useState(false);
  const count = entries?.length ?? 0;

  // The list starts with its entries, so that it lays out once, and then stays through a reload.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (entries && !hasLoaded) setHasLoaded(true);
  if (!hasLoaded)
    return (
      <ScreenFrame footer={footer}>
        <Loading />
      </ScreenFrame>
    );

  return (
    <ScreenFrame footer={footer}>
      <FlashList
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
        // Opening draws only the rows in view. Spare ones are kept ready once scrolling starts.
        drawDistance={hasScrolled ? SPARE_ROWS_HEIGHT : 0}
        onScroll={() => setHasScrolled(true)}
        // A new entry belongs in view at the top, rather than above what is showing.
        maintainVisibleContentPosition={{ disabled: true }}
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
