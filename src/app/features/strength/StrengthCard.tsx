import { useAtomValue } from 'jotai';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import { type ReactNode, useState } from 'react';
import { Card } from '#app/ui/Card.tsx';
import { optionsOf, Segments } from '#app/ui/choices.tsx';
import { Loading } from '#app/ui/states.tsx';
import { chairStandsAtom, mayCountAtom, trendsAtom } from './atoms.ts';
import { ChairStandOverview } from './ChairStandOverview.tsx';
import { copy } from './copy.ts';
import { MoveTrends } from './MoveTrends.tsx';

const VIEWS = ['moves', 'stands'] as const;

export function StrengthCard(): ReactNode {
  const trends = useAtomValue(trendsAtom);
  const counts = useAtomValue(chairStandsAtom) ?? [];
  const hasStands = useAtomValue(mayCountAtom) || counts.length > 0;
  const [view, setView] = useState<(typeof VIEWS)[number]>('moves');
  const moves = trends ? <MoveTrends trends={trends} /> : <Loading />;

  return (
    <Card title={copy.title} icon={BicepsFlexed}>
      {hasStands && (
        <Segments
          label={copy.views.label}
          isLabelHidden
          options={optionsOf(VIEWS, copy.views)}
          value={view}
          onChange={setView}
        />
      )}
      {hasStands && view === 'stands' ? <ChairStandOverview counts={counts} /> : moves}
    </Card>
  );
}
