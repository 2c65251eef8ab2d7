import { useAtomValue } from 'jotai';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { Button, IconButton } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { EmptyState, Loading } from '#app/ui/states.tsx';
import { RecentEntries } from '#app/ui/tracking/RecentEntries.tsx';
import { recentWeightsAtom } from './atoms.ts';
import { copy } from './copy.ts';
import { WeightOverview } from './WeightOverview.tsx';
import { WeightRow } from './WeightRow.tsx';

export function WeightCard(): ReactNode {
  const navigation = useAppNavigation();
  const recent = useAtomValue(recentWeightsAtom);
  const latest = recent?.[0];
  const add = () => navigation.navigate('AddWeight');

  return (
    <Card
      title={copy.title}
      icon={ChartLine}
      accessory={
        latest && <IconButton label={copy.add} icon={Plus} variant="filled" onPress={add} />
      }
    >
      {!recent && <Loading />}
      {recent && !latest && (
        <EmptyState icon={ChartLine} {...copy.empty}>
          <Button label={copy.add} icon={Plus} onPress={add} />
        </EmptyState>
      )}
      {latest && (
        <>
          <WeightOverview latest={latest} />
          <RecentEntries entries={recent} renderEntry={(entry) => <WeightRow entry={entry} />} />
          <Button
            label={copy.all}
            variant="tinted"
            onPress={() => navigation.navigate('Weights')}
          />
        </>
      )}
    </Card>
  );
}
