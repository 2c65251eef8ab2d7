import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../layout.tsx';
import { useGutter } from '../theme.tsx';

interface Props<T> {
  entries: readonly T[];
  renderEntry: (entry: T) => ReactNode;
}

/** A few `EntryRow`s inside a card, reaching its edges, where their buttons slide in. */
export function RecentEntries<T extends { id: string }>({
  entries,
  renderEntry,
}: Props<T>): ReactNode {
  const { paddingHorizontal } = useGutter();
  return (
    <View style={{ marginHorizontal: -paddingHorizontal }}>
      <Divider />
      {entries.map((entry) => (
        <Fragment key={entry.id}>
          {renderEntry(entry)}
          <Divider />
        </Fragment>
      ))}
    </View>
  );
}
