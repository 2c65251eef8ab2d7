import { useAtomValue } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { profileAtom } from '#app/state/profile.ts';
import { Button } from '#app/ui/Button.tsx';
import { Chip } from '#app/ui/Chip.tsx';
import { Divider, Row, Stack } from '#app/ui/layout.tsx';
import { ScreenFrame, ScreenTitle } from '#app/ui/Screen.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { Text } from '#app/ui/Text.tsx';
import { TextField } from '#app/ui/TextField.tsx';
import { useGutter, useTheme } from '#app/ui/theme.tsx';
import { describeMove } from '#app/ui/workout/describe.ts';
import { MoveRow } from '#app/ui/workout/MoveRow.tsx';
import { searchMoves } from '#core/catalog/searchMoves.ts';
import { constraintsFor } from '#core/plan/constraints.ts';
import { dotted } from '#core/words.ts';
import { copy } from './copy.ts';
import { countFilters, NO_FILTERS, passesFilters } from './filters.ts';
import { FilterSheet } from './FilterSheet.tsx';
import { namesHiding } from './namesHiding.ts';

/** How many screens of rows are kept drawn. */
const WINDOW_SIZE = 5;

export function MovesScreen({ navigation }: ScreenProps<'Moves'>): ReactNode {
  const { isStacked } = useTheme();
  const gutter = useGutter();
  const profile = useAtomValue(profileAtom);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setIsFiltering] = useState(false);

  const moves = useMemo(() => {
    const constraints = constraintsFor(profile, {});
    return searchMoves(query).filter((exercise) => passesFilters(exercise, filters, constraints));
  }, [query, filters, profile]);

  function showAll() {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  const header = (
    <Stack gap="sm">
      <ScreenTitle title={copy.title} />
      <TextField
        label={copy.search}
        isLabelHidden
        placeholder={isStacked ? copy.search : copy.searchExample}
        value={query}
        onChange={setQuery}
        inputMode="search"
        autoCorrect={false}
      />
      <Row justify="space-between" wraps>
        <Text variant="caption" color="inkSoft" isLive>
          {copy.count(moves.length)}
        </Text>
        <Chip label={copy.filters(countFilters(filters))} onPress={() => setIsFiltering(true)} />
      </Row>
    </Stack>
  );
  const empty = (
    <EmptyState icon={SearchX} title={copy.empty.title} message={copy.empty.message}>
      <Button label={copy.empty.clear} variant="tinted" onPress={showAll} />
    </EmptyState>
  );

  return (
    <ScreenFrame>
      <FlatList
        data={moves}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        windowSize={WINDOW_SIZE}
        contentContainerStyle={gutter}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <MoveRow
            exerciseId={item.id}
            label={item.name}
            detail={dotted(
              describeMove(item),
              namesHiding(item, profile).length > 0 && copy.hidden,
            )}
            onPress={() => navigation.navigate('Move', { exerciseId: item.id })}
          />
        )}
      />
      {isFiltering && (
        <FilterSheet
          filters={filters}
          matchCount={moves.length}
          onChange={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </ScreenFrame>
  );
}
