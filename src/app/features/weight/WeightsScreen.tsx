import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { usePagedEntries } from '#app/state/entries/usePagedEntries.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { LogScreen } from '#app/ui/tracking/LogScreen.tsx';
import { copy } from './copy.ts';
import { WeightFacts } from './WeightFacts.tsx';
import { WeightOverview } from './WeightOverview.tsx';
import { WeightRow } from './WeightRow.tsx';

export function WeightsScreen({ navigation }: ScreenProps<'Weights'>): ReactNode {
  const { entries, loadMore } = usePagedEntries('weight');
  const latest = entries?.[0];
  return (
    <LogScreen
      title={copy.title}
      listTitle={copy.entries}
      entries={entries}
      renderEntry={(entry) => <WeightRow entry={entry} />}
      onEndReached={loadMore}
      empty={<EmptyState icon={ChartLine} {...copy.empty} />}
      footer={
        <Button label={copy.add} icon={Plus} onPress={() => navigation.navigate('AddWeight')} />
      }
    >
      {latest && (
        <>
          <Card>
            <WeightOverview latest={latest} />
          </Card>
          <WeightFacts latest={latest} />
        </>
      )}
    </LogScreen>
  );
}
