import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { GEAR } from '#core/catalog/exercise.ts';
import { EQUIPMENT_NAMES } from '#core/catalog/names.ts';
import { distinct } from '#core/lists.ts';
import { ACTIVITY_LEVELS, SESSION_LENGTHS } from '#core/plan/preferences.ts';
import { AnyOf, optionsOf, Segments } from '../choices.tsx';
import { Tiles } from '../Tiles.tsx';
import { copy } from './copy.ts';
import { DumbbellsField } from './DumbbellsField.tsx';
import type { ProfileFieldsProps } from './profileDraft.ts';

const ACTIVITY_OPTIONS = optionsOf(ACTIVITY_LEVELS, copy.activityNames);
const ACTIVITY_ICONS = { new: Sprout, some: Footprints, regular: Dumbbell };
const GEAR_OPTIONS = optionsOf(GEAR, EQUIPMENT_NAMES);

export function WorkoutFields({ control }: ProfileFieldsProps): ReactNode {
  const weightUnit = useWatch({ control, name: 'weightUnit' });
  const { field: minutes } = useController({ control, name: 'sessionMinutes' });
  const { field: activity } = useController({ control, name: 'activityLevel' });
  const { field: gear } = useController({ control, name: 'gear' });
  const { field: dumbbells } = useController({ control, name: 'dumbbellsKg' });
  // The coach can save a length that is not one of the usual three.
  const lengths = distinct([...SESSION_LENGTHS, minutes.value]).sort((a, b) => a - b);

  return (
    <>
      <Segments
        label={copy.sessionLength}
        options={lengths.map((value) => ({ value, label: copy.minutes(value) }))}
        value={minutes.value}
        onChange={minutes.onChange}
      />
      <Tiles
        label={copy.activity}
        options={ACTIVITY_OPTIONS}
        icons={ACTIVITY_ICONS}
        value={activity.value}
        onChange={activity.onChange}
      />
      <AnyOf
        label={copy.gear}
        hint={copy.gearHint}
        options={GEAR_OPTIONS}
        values={gear.value}
        onChange={gear.onChange}
      />
      {gear.value.includes('dumbbells') && (
        <DumbbellsField
          weightsKg={dumbbells.value}
          weightUnit={weightUnit}
          onChange={dumbbells.onChange}
        />
      )}
    </>
  );
}
