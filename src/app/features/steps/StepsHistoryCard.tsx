import { useAtomValue } from 'jotai';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { copy } from './copy.ts';
import { StepsOverview } from './StepsOverview.tsx';

const isEmptyAtom = liveAtom(
  ['stepDay'],
  async (records) => (await records.earliest('stepDay')) === null,
);

export function StepsHistoryCard(): ReactNode {
  const navigation = useAppNavigation();
  const isEmpty = useAtomValue(isEmptyAtom);
  return (
    <Card title={copy.title} icon={Footprints} tone="steps">
      {isEmpty ? <EmptyState icon={Footprints} tone="steps" {...copy.empty} /> : <StepsOverview />}
      <Button
        label={isEmpty ? copy.setUp : copy.history}
        variant="tinted"
        tone="steps"
        onPress={() => navigation.navigate('Steps')}
      />
    </Card>
  );
}
