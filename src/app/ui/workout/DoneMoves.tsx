import type { ReactNode } from 'react';
import { plannedMoves } from '#core/plan/plannedMoves.ts';
import type { Completion } from '#core/records/kinds/plan.ts';
import type { WeightUnit } from '#core/units/units.ts';
import { dotted } from '#core/words.ts';
import { InfoRow, RowGroup } from '../rows.tsx';
import { copy, PHASE_NAMES } from './copy.ts';
import { describeSet } from './describe.ts';
import { MoveRow } from './MoveRow.tsx';

interface Props {
  items: Completion['moves'];
  weightUnit: WeightUnit;
  onOpen: (exerciseId: string) => void;
}

/** What was really done of a workout. */
export function DoneMoves({ items, weightUnit, onOpen }: Props): ReactNode {
  const moves = plannedMoves(items);
  return (
    <RowGroup title={copy.done.title}>
      {moves.length === 0 && <InfoRow label={copy.done.nothing} />}
      {moves.map((move) => {
        const { exerciseId, phase, sets } = move.item;
        const part = phase === 'main' ? copy.done.sets(sets) : PHASE_NAMES[phase];
        return (
          <MoveRow
            key={`${phase}/${exerciseId}`}
            exerciseId={exerciseId}
            label={move.exercise.name}
            detail={dotted(part, describeSet(move, weightUnit))}
            onPress={() => onOpen(exerciseId)}
          />
        );
      })}
    </RowGroup>
  );
}
