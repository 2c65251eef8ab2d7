import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { profileAtom } from '#app/state/profile.ts';
import { Card } from '#app/ui/Card.tsx';
import { Row } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import type { Entry } from '#core/records/kinds.ts';
import { formatFullDate } from '#core/time/format.ts';
import { formatAmount, formatChange, formatDifference } from '#core/units/formatAmount.ts';
import { bodyMassIndex } from '#core/weight/bodyMassIndex.ts';
import { kgToGoal } from '#core/weight/kgToGoal.ts';
import { firstWeightAtom } from './atoms.ts';
import { copy } from './copy.ts';

function Fact({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <Row gap="xxs" justify="space-between" wraps stacks>
      <Text variant="caption" color="inkSoft">
        {name}
      </Text>
      <Text variant="button">{value}</Text>
    </Row>
  );
}

/** The whole history in a few numbers, with neither praise nor blame. */
export function WeightFacts({ latest }: { latest: Entry<'weight'> }): ReactNode {
  const first = useAtomValue(firstWeightAtom);
  const { weightUnit: unit, goalWeightKg, heightCm } = useAtomValue(profileAtom);
  if (!first) return null;

  const { facts } = copy;
  return (
    <Card>
      <Fact name={facts.first(formatFullDate(first.date))} value={formatAmount(first.kg, unit)} />
      {first.id !== latest.id && (
        <Fact name={facts.change} value={formatChange(latest.kg - first.kg, unit)} />
      )}
      {goalWeightKg !== null && (
        <Fact
          name={facts.goal(formatDifference(kgToGoal(first.kg, latest.kg, goalWeightKg), unit))}
          value={formatAmount(goalWeightKg, unit)}
        />
      )}
      {heightCm !== null && (
        <Fact name={facts.bodyMassIndex} value={bodyMassIndex(latest.kg, heightCm).toFixed(1)} />
      )}
    </Card>
  );
}
