import { useAtom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { profileAtom } from '#app/state/profile.ts';
import { todayAtom } from '#app/state/time.ts';
import { Stack } from '#app/ui/layout.tsx';
import { Loading } from '#app/ui/states.tsx';
import { AmountChart } from '#app/ui/tracking/AmountChart.tsx';
import { Figure } from '#app/ui/tracking/Figure.tsx';
import { SpanPicker } from '#app/ui/tracking/SpanPicker.tsx';
import { MIN_AXIS_KG } from '#core/charts/axes.ts';
import { CHART_SPANS } from '#core/charts/span.ts';
import type { Entry } from '#core/records/kinds.ts';
import { formatDay } from '#core/time/format.ts';
import { formatAmount } from '#core/units/formatAmount.ts';
import { seriesAtom, spanAtom } from './atoms.ts';
import { copy } from './copy.ts';

// The chart and its picker watch their own atoms, so a new span draws the chart once.
function Chart(): ReactNode {
  const series = useAtomValue(seriesAtom);
  const today = useAtomValue(todayAtom);
  const { weightUnit, goalWeightKg } = useAtomValue(profileAtom);
  if (!series) return <Loading />;
  return (
    <AmountChart
      name={copy.title}
      series={series}
      unit={weightUnit}
      minSpan={MIN_AXIS_KG}
      goal={goalWeightKg ?? undefined}
      today={today}
    />
  );
}

function Period(): ReactNode {
  const [span, setSpan] = useAtom(spanAtom);
  return <SpanPicker label={copy.period} spans={CHART_SPANS} value={span} onChange={setSpan} />;
}

export function WeightOverview({ latest }: { latest: Entry<'weight'> }): ReactNode {
  const today = useAtomValue(todayAtom);
  const { weightUnit } = useAtomValue(profileAtom);
  return (
    <>
      <Stack gap="xxs">
        <Figure
          value={formatAmount(latest.kg, weightUnit)}
          caption={formatDay(latest.date, today)}
        />
        <Chart />
      </Stack>
      <Period />
    </>
  );
}
