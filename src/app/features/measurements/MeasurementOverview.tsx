import { useAtom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { profileAtom } from '#app/state/profile.ts';
import { todayAtom } from '#app/state/time.ts';
import { Stack } from '#app/ui/layout.tsx';
import { Loading } from '#app/ui/states.tsx';
import { AmountChart } from '#app/ui/tracking/AmountChart.tsx';
import { Figure } from '#app/ui/tracking/Figure.tsx';
import { SpanPicker } from '#app/ui/tracking/SpanPicker.tsx';
import { MIN_AXIS_CM } from '#core/charts/axes.ts';
import { CHART_SPANS } from '#core/charts/span.ts';
import type { Entry } from '#core/records/kinds.ts';
import { formatDay } from '#core/time/format.ts';
import { formatAmount } from '#core/units/formatAmount.ts';
import { LENGTH_UNIT_OF } from '#core/units/units.ts';
import { capitalised } from '#core/words.ts';
import { seriesAtom, spanAtom } from './atoms.ts';
import { copy } from './copy.ts';

function Period(): ReactNode {
  const [span, setSpan] = useAtom(spanAtom);
  return <SpanPicker label={copy.period} spans={CHART_SPANS} value={span} onChange={setSpan} />;
}

export function MeasurementOverview({ latest }: { latest: Entry<'measurement'> }): ReactNode {
  const series = useAtomValue(seriesAtom);
  const today = useAtomValue(todayAtom);
  const unit = LENGTH_UNIT_OF[useAtomValue(profileAtom).units];
  return (
    <>
      <Stack gap="xxs">
        <Figure value={formatAmount(latest.cm, unit)} caption={formatDay(latest.date, today)} />
        {series ? (
          <AmountChart
            name={capitalised(series.part)}
            series={series}
            unit={unit}
            minSpan={MIN_AXIS_CM}
            today={today}
          />
        ) : (
          <Loading />
        )}
      </Stack>
      <Period />
    </>
  );
}
