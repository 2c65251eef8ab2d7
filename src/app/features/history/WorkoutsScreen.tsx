import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { usePagedEntries } from '#app/state/entries/usePagedEntries.ts';
import { Divider } from '#app/ui/layout.tsx';
import { ScreenFrame, ScreenTitle } from '#app/ui/Screen.tsx';
import { Loading } from '#app/ui/states.tsx';
import { useGutter } from '#app/ui/theme.tsx';
import { copy } from './copy.ts';
import { NoWorkouts } from './NoWorkouts.tsx';
import { WorkoutRow } from './WorkoutRow.tsx';

export function WorkoutsScreen(): ReactNode {
  const gutter = useGutter();
  const { entries, loadMore } = usePagedEntries('plan', { facet: 'completed' });
  return (
    <ScreenFrame>
      <FlatList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WorkoutRow plan={item} />}
        contentContainerStyle={gutter}
        ListHeaderComponent={<ScreenTitle title={copy.title} />}
        ListEmptyComponent={entries ? NoWorkouts : Loading}
        ItemSeparatorComponent={Divider}
        onEndReached={loadMore}
      />
    </ScreenFrame>
  );
}
