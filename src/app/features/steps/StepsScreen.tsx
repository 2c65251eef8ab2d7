import { useAtomValue } from 'jotai';
import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactNode, useMemo } from 'react';
import { type ScreenProps, useAppNavigation } from '#app/navigation/routes.ts';
import { usePagedEntries } from '#app/state/entries/usePagedEntries.ts';
import { todayAtom } from '#app/state/time.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { EntryRow } from '#app/ui/tracking/EntryRow.tsx';
import { LogScreen } from '#app/ui/tracking/LogScreen.tsx';
import { isGoalMet, type StepTotal, stepTotals } from '#core/steps/stepTotals.ts';
import { formatDay } from '#core/time/format.ts';
import { dotted } from '#core/words.ts';
import { ConnectBanner } from './ConnectBanner.tsx';
import { copy } from './copy.ts';
import { StepsOverview } from './StepsOverview.tsx';
import { useManualRemoval } from './useManualRemoval.ts';

function DayRow({ total }: { total: StepTotal }): ReactNode {
  const navigation = useAppNavigation();
  const today = useAtomValue(todayAtom);
  const remove = useManualRemoval();
  const isManual = total.source === 'manual';
  const detail = dotted(
    formatDay(total.date, today),
    isGoalMet(total) && copy.goalMet,
    isManual && copy.byHand,
  );
  return (
    <EntryRow
      label={copy.steps(total.steps)}
      detail={detail}
      onEdit={() => navigation.navigate('AddSteps', { date: total.date })}
      onDelete={isManual ? () => remove(total) : undefined}
    />
  );
}

export function StepsScreen({ navigation }: ScreenProps<'Steps'>): ReactNode {
  const { entries: readings, hasMore, loadMore } = usePagedEntries('stepDay');
  const days = useMemo(() => {
    if (!readings) return undefined;
    // The oldest day may have more readings on the next page.
    const wholeDays = stepTotals(readings).slice(hasMore ? 1 : 0);
    return wholeDays.map((total) => ({ id: total.date, total })).reverse();
  }, [readings, hasMore]);

  return (
    <LogScreen
      title={copy.title}
      listTitle={copy.days}
      entries={days}
      renderEntry={({ total }) => <DayRow total={total} />}
      onEndReached={loadMore}
      empty={<EmptyState icon={Footprints} tone="steps" {...copy.empty} />}
      footer={<Button label={copy.enter} onPress={() => navigation.navigate('AddSteps')} />}
    >
      <ConnectBanner />
      {Boolean(days?.length) && (
        <Card>
          <StepsOverview />
        </Card>
      )}
    </LogScreen>
  );
}
