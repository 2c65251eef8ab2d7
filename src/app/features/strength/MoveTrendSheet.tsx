import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { profileAtom } from '#app/state/profile.ts';
import { Card } from '#app/ui/Card.tsx';
import { LineChart } from '#app/ui/charts/LineChart.tsx';
import { Sheet } from '#app/ui/Sheet.tsx';
import { Text } from '#app/ui/Text.tsx';
import { dumbbellUnitOf } from '#core/session/dumbbells.ts';
import type { Effort, StrengthTrend } from '#core/training/strengthTrends.ts';
import { amountIn } from '#core/units/formatAmount.ts';
import { copy } from './copy.ts';
import { describeEffort } from './describeEffort.ts';

const MIN_SPAN = { load: 2, reps: 4, seconds: 10 };

interface Props {
  trend: StrengthTrend;
  onClose: () => void;
}

export function MoveTrendSheet({ trend, onClose }: Props): ReactNode {
  const { weightUnit } = useAtomValue(profileAtom);
  const { exercise, first, latest, efforts } = trend;
  const describe = (effort: Effort) => describeEffort(exercise, effort, weightUnit);
  const summary = copy.moves.since(describe(first), first.date, describe(latest), latest.date);

  // Reps start again with each heavier dumbbell, so once the weight changes it is what is drawn.
  const loads = efforts.flatMap((effort) =>
    effort.loadKg
      ? [{ ...effort, value: amountIn(effort.loadKg, dumbbellUnitOf(weightUnit)) }]
      : [],
  );
  const axis = new Set(loads.map(({ value }) => value)).size > 1 ? 'load' : exercise.measure;
  const points =
    axis === 'load' ? loads : efforts.map((effort) => ({ ...effort, value: effort.amount }));

  return (
    <Sheet title={exercise.name} onClose={onClose}>
      <Text>{summary}</Text>
      <Card title={copy.moves.axes[axis]}>
        <LineChart
          points={points}
          days={{ from: first.date, to: latest.date }}
          summary={summary}
          describe={describe}
          minSpan={MIN_SPAN[axis]}
        />
      </Card>
      <Text variant="caption" color="inkSoft">
        {copy.moves.note}
      </Text>
    </Sheet>
  );
}
