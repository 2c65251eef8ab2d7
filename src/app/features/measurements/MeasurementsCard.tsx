import { useAtom, useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { Button, IconButton } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { EmptyState, Loading } from '#app/ui/states.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { RecentEntries } from '#app/ui/tracking/RecentEntries.tsx';
import { latestMeasurementsAtom, partAtom } from './atoms.ts';
import { copy } from './copy.ts';
import { MeasurementOverview } from './MeasurementOverview.tsx';
import { MeasurementRow } from './MeasurementRow.tsx';
import { PartPicker } from './PartPicker.tsx';

export function MeasurementsCard(): ReactNode {
  const navigation = useAppNavigation();
  const { isStacked } = useTheme();
  const measured = useAtomValue(latestMeasurementsAtom);
  const [part, setPart] = useAtom(partAtom);
  const add = () => navigation.navigate('AddMeasurement', { kind: part });
  const labels = isStacked ? copy.brief : copy;
  const addButton = (
    <Button label={labels.add} spokenLabel={copy.add} icon={Plus} variant="tinted" onPress={add} />
  );

  if (!measured?.length) {
    return (
      <Card title={copy.title} icon={Ruler}>
        {measured ? (
          <EmptyState icon={Ruler} {...copy.empty}>
            {addButton}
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
      accessory={
        !isStacked && <IconButton label={copy.add} icon={Plus} variant="tinted" onPress={add} />
      }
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
            label={labels.all}
            spokenLabel={copy.all}
            variant="tinted"
            onPress={() => navigation.navigate('Measurements')}
          />
        </>
      ) : (
        <EmptyState icon={Ruler} title={copy.emptyPart(part)} message={copy.whereToMeasure[part]} />
      )}
      {isStacked && addButton}
    </Card>
  );
}
