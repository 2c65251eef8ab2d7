import { useAtom } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { usePagedEntries } from '#app/state/entries/usePagedEntries.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { LogScreen } from '#app/ui/tracking/LogScreen.tsx';
import { partAtom } from './atoms.ts';
import { copy } from './copy.ts';
import { MeasurementOverview } from './MeasurementOverview.tsx';
import { MeasurementRow } from './MeasurementRow.tsx';
import { PartPicker } from './PartPicker.tsx';

export function MeasurementsScreen({ navigation }: ScreenProps<'Measurements'>): ReactNode {
  const [part, setPart] = useAtom(partAtom);
  const { entries, loadMore } = usePagedEntries('measurement', { facet: part });
  const latest = entries?.[0];
  return (
    <LogScreen
      title={copy.title}
      listTitle={copy.entries}
      entries={entries}
      renderEntry={(entry) => <MeasurementRow entry={entry} />}
      onEndReached={loadMore}
      empty={
        <EmptyState icon={Ruler} title={copy.emptyPart(part)} message={copy.whereToMeasure[part]} />
      }
      footer={
        <Button
          label={copy.add}
          icon={Plus}
          onPress={() => navigation.navigate('AddMeasurement', { kind: part })}
        />
      }
    >
      <PartPicker value={part} onChange={setPart} />
      {latest && (
        <Card>
          <MeasurementOverview latest={latest} />
        </Card>
      )}
    </LogScreen>
  );
}
