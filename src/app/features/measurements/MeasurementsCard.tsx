import { useAtom, useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { Button, IconButton } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { EmptyState, Loading } from '#app/ui/states.tsx';
import { RecentEntries } from '#app/ui/tracking/RecentEntries.tsx';
import { latestMeasurementsAtom, partAtom } from './atoms.ts';
import { copy } from './copy.ts';
import { MeasurementOverview } from './MeasurementOverview.tsx';
import { MeasurementRow } from './MeasurementRow.tsx';
import { PartPicker } from './PartPicker.tsx';

export function MeasurementsCard(): ReactNode {
  const navigation = useAppNavigation();
  const measured = useAtomValue(latestMeasurementsAtom);
  const [part, setPart] = useAtom(partAtom);
  const add = () => navigation.navigate('AddMeasurement', { kind: part });

  if (!measured?.length) {
    return (
      <Card title={copy.title} icon={Ruler}>
        {measured ? (
          <EmptyState icon={Ruler} {...copy.empty}>
            <Button label={copy.add} icon={Plus} variant="tinted" onPress={add} />
          </EmptyState>
        ) : (
          <Loading />
        )}
      </Card>
    );
  }

  const latest = measured.find(({ kind }) => kind === part);
  return (
    <Card
      title={copy.title}
      icon={Ruler}
      accessory={<IconButton label={copy.add} icon={Plus} variant="tinted" onPress={add} />}
    >
      <PartPicker value={part} onChange={setPart} />
      {latest ? (
        <>
          <MeasurementOverview latest={latest} />
          <RecentEntries
            entries={[latest]}
            renderEntry={(entry) => <MeasurementRow entry={entry} />}
          />
          <Button
            label={copy.all}
            variant="tinted"
            onPress={() => navigation.navigate('Measurements')}
          />
        </>
      ) : (
        <EmptyState icon={Ruler} title={copy.emptyPart(part)} message={copy.whereToMeasure[part]} />
      )}
    </Card>
  );
}
