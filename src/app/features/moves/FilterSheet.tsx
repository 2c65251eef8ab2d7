import type { ReactNode } from 'react';
import { Button } from '#app/ui/Button.tsx';
import { AnyOf, optionsOf } from '#app/ui/choices.tsx';
import { RowGroup, SwitchRow } from '#app/ui/rows.tsx';
import { Sheet } from '#app/ui/Sheet.tsx';
import { FOCUSES, GEAR, LEVELS, POSITIONS } from '#core/catalog/exercise.ts';
import { EQUIPMENT_NAMES, FOCUS_NAMES, LEVEL_NAMES, POSITION_NAMES } from '#core/catalog/names.ts';
import { copy } from './copy.ts';
import type { Filters } from './filters.ts';

const OPTIONS = {
  positions: optionsOf(POSITIONS, POSITION_NAMES),
  focuses: optionsOf(FOCUSES, FOCUS_NAMES),
  levels: optionsOf(LEVELS, LEVEL_NAMES),
  gear: optionsOf(['none', ...GEAR], { ...EQUIPMENT_NAMES, none: copy.filter.noGear }),
};

interface Props {
  filters: Filters;
  matchCount: number;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, matchCount, onChange, onClose }: Props): ReactNode {
  const change = (changes: Partial<Filters>) => onChange({ ...filters, ...changes });
  const words = copy.filter;
  return (
    <Sheet title={words.title} onClose={onClose}>
      <RowGroup>
        <SwitchRow
          label={words.suited}
          detail={words.suitedDetail}
          isOn={filters.isSuitedOnly}
          onChange={(isSuitedOnly) => change({ isSuitedOnly })}
        />
      </RowGroup>
      <AnyOf
        label={words.positions}
        options={OPTIONS.positions}
        values={filters.positions}
        onChange={(positions) => change({ positions })}
      />
      <AnyOf
        label={words.focuses}
        options={OPTIONS.focuses}
        values={filters.focuses}
        onChange={(focuses) => change({ focuses })}
      />
      <AnyOf
        label={words.levels}
        options={OPTIONS.levels}
        values={filters.levels}
        onChange={(levels) => change({ levels })}
      />
      <AnyOf
        label={words.gear}
        options={OPTIONS.gear}
        values={filters.gear}
        onChange={(gear) => change({ gear })}
      />
      <Button label={words.show(matchCount)} onPress={onClose} />
    </Sheet>
  );
}
