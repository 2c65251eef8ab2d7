import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { Button } from '#app/ui/Button.tsx';
import { LineChart } from '#app/ui/charts/LineChart.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { Figure } from '#app/ui/tracking/Figure.tsx';
import type { Entry } from '#core/records/kinds.ts';
import { mayCountAtom } from './atoms.ts';
import { copy } from './copy.ts';

const MIN_SPAN = 4;

interface Props {
  /** Newest first. */
  counts: readonly Entry<'chairStand'>[];
}

function Counts({ counts }: Props): ReactNode {
  const [latest] = counts;
  const first = counts.at(-1);
  if (!latest || !first) return <Text color="inkSoft">{copy.stands.invitation}</Text>;

  const hasTrend = first.date < latest.date;
  const summary = hasTrend
    ? copy.stands.change(latest.count - first.count, first.date)
    : copy.stands.first(latest.date);
  return (
    <>
      <Stack gap="xxs">
        <Figure value={String(latest.count)} caption={copy.stands.caption(latest.count)} />
        <Text color="inkSoft">{summary}</Text>
      </Stack>
      {hasTrend && (
        <LineChart
          points={counts.map(({ date, count }) => ({ date, value: count })).reverse()}
          days={{ from: first.date, to: latest.date }}
          summary={summary}
          describe={({ value }) => copy.stands.count(value)}
          minSpan={MIN_SPAN}
        />
      )}
    </>
  );
}

export function ChairStandOverview({ counts }: Props): ReactNode {
  const navigation = useAppNavigation();
  const mayCount = useAtomValue(mayCountAtom);
  return (
    <>
      <Counts counts={counts} />
      <Button
        label={mayCount ? copy.stands.open : copy.stands.list}
        variant="tinted"
        onPress={() => navigation.navigate('ChairStand')}
      />
    </>
  );
}
