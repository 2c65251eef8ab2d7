import { atom, useAtom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { readStepTotals } from '#app/data/tracking/steps.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { profileAtom } from '#app/state/profile.ts';
import { todayAtom } from '#app/state/time.ts';
import { BarChart } from '#app/ui/charts/BarChart.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { Loading } from '#app/ui/states.tsx';
import { Text } from '#app/ui/Text.tsx';
import { Figure } from '#app/ui/tracking/Figure.tsx';
import { SpanPicker } from '#app/ui/tracking/SpanPicker.tsx';
import { DAY_SPANS, type DaySpan } from '#core/charts/span.ts';
import { stepSummary } from '#core/steps/stepSummary.ts';
import { isGoalMet } from '#core/steps/stepTotals.ts';
import { lastDays } from '#core/time/day.ts';
import { formatDay } from '#core/time/format.ts';
import { dotted } from '#core/words.ts';
import { copy } from './copy.ts';

const spanAtom = atom<DaySpan>(7);

const seriesAtom = liveAtom(['stepDay'], async (records, get) => {
  const span = get(spanAtom);
  const days = lastDays(span, get(todayAtom));
  return { span, days, totals: await readStepTotals(records, days) };
});

function Chart(): ReactNode {
  const series = useAtomValue(seriesAtom);
  const { stepGoal } = useAtomValue(profileAtom);
  if (!series) return <Loading />;

  const { span, days, totals } = series;
  if (totals.length === 0) return <Text color="inkSoft">{copy.nothingIn(span)}</Text>;

  const summary = stepSummary(totals, days.to);
  const sentence = copy.daysMet(summary, span);
  return (
    <Stack gap="xxs">
      <Figure value={copy.steps(summary.average)} caption={copy.average} />
      <Text>{sentence}</Text>
      <BarChart
        tone="steps"
        points={totals.map((total) => ({
          date: total.date,
          value: total.steps,
          isChecked: isGoalMet(total),
        }))}
        days={days}
        goal={{ value: stepGoal, label: copy.goal(stepGoal) }}
        summary={copy.spokenChart(summary, sentence)}
        describe={({ date, value }) => dotted(copy.steps(value), formatDay(date, days.to))}
      />
    </Stack>
  );
}

function Period(): ReactNode {
  const [span, setSpan] = useAtom(spanAtom);
  return <SpanPicker label={copy.period} spans={DAY_SPANS} value={span} onChange={setSpan} />;
}

export function StepsOverview(): ReactNode {
  return (
    <>
      <Chart />
      <Period />
    </>
  );
}
