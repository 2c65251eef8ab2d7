import type { ReactNode } from 'react';
import { CAUTIONS, JOINTS } from '#core/catalog/exercise.ts';
import { CAUTION_NAMES, JOINT_NAMES } from '#core/catalog/names.ts';
import { CLEARANCE_REASONS, type Limits } from '#core/limits/limits.ts';
import { union } from '#core/lists.ts';
import { capitalised } from '#core/words.ts';
import { AnyOf, optionsOf } from '../choices.tsx';
import { copy } from './copy.ts';

const JOINT_OPTIONS = optionsOf(JOINTS, JOINT_NAMES);
const POSITION_OPTIONS = optionsOf(
  ['seated', 'standing', 'no_floor', 'lowImpact'],
  copy.positionNames,
);
const CAUTION_OPTIONS = optionsOf(CAUTIONS, CAUTION_NAMES);
const CLEARANCE_OPTIONS = optionsOf(CLEARANCE_REASONS, copy.clearanceNames);

interface Props {
  limits: Limits;
  /** The moves that the text named, which stay on offer after their chip is turned off. */
  namedMoves: readonly string[];
  onChange: (change: Partial<Limits>) => void;
}

export function LimitChips({ limits, namedMoves, onChange }: Props): ReactNode {
  const moves = union(namedMoves, limits.without);
  const pace = limits.lowImpact ? ('lowImpact' as const) : null;
  return (
    <>
      <AnyOf
        label={copy.joints}
        options={JOINT_OPTIONS}
        values={limits.protect}
        onChange={(protect) => onChange({ protect })}
      />
      <AnyOf
        label={copy.position}
        options={POSITION_OPTIONS}
        values={[limits.position, pace].filter((chip) => chip !== null)}
        onChange={(chips) =>
          onChange({
            position: chips.findLast((chip) => chip !== 'lowImpact') ?? null,
            lowImpact: chips.includes('lowImpact'),
          })
        }
      />
      {moves.length > 0 && (
        <AnyOf
          label={copy.without}
          options={moves.map((value) => ({ value, label: capitalised(value) }))}
          values={limits.without}
          onChange={(without) => onChange({ without })}
        />
      )}
      <AnyOf
        label={copy.cautions}
        options={CAUTION_OPTIONS}
        values={limits.cautions}
        onChange={(cautions) => onChange({ cautions })}
      />
      <AnyOf
        label={copy.clearance}
        options={CLEARANCE_OPTIONS}
        values={limits.needsClearance}
        onChange={(needsClearance) => onChange({ needsClearance })}
      />
    </>
  );
}
