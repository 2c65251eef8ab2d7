import { useAtomValue } from 'jotai';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactNode, useState } from 'react';
import { profileAtom } from '#app/state/profile.ts';
import { Button } from '#app/ui/Button.tsx';
import { Stack } from '#app/ui/layout.tsx';
import { EmptyState } from '#app/ui/states.tsx';
import { MoveRow } from '#app/ui/workout/MoveRow.tsx';
import type { StrengthTrend } from '#core/training/strengthTrends.ts';
import { copy } from './copy.ts';
import { describeEffort } from './describeEffort.ts';
import { MoveTrendSheet } from './MoveTrendSheet.tsx';

const FIRST_SHOWN = 3;

export function MoveTrends({ trends }: { trends: readonly StrengthTrend[] }): ReactNode {
  const { weightUnit } = useAtomValue(profileAtom);
  const [showsAll, setShowsAll] = useState(false);
  const [opened, setOpened] = useState<StrengthTrend | null>(null);
  const detailOf = ({ exercise, latest, first }: StrengthTrend) =>
    copy.moves.detail(
      describeEffort(exercise, latest, weightUnit),
      describeEffort(exercise, first, weightUnit),
    );

  if (trends.length === 0) return <EmptyState icon={Dumbbell} {...copy.empty} />;
  return (
    <>
      <Stack gap="none">
        {(showsAll ? trends : trends.slice(0, FIRST_SHOWN)).map((trend) => (
          <MoveRow
            key={trend.exercise.id}
            exerciseId={trend.exercise.id}
            label={trend.exercise.name}
            detail={detailOf(trend)}
            onPress={() => setOpened(trend)}
          />
        ))}
      </Stack>
      {trends.length > FIRST_SHOWN && (
        <Button
          label={showsAll ? copy.moves.fewer : copy.moves.all(trends.length)}
          variant="tinted"
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      {opened && <MoveTrendSheet trend={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
